import type { StackScreenProps } from '@react-navigation/stack';
import { ScrollView } from 'react-native';

import { AlertDetailSkeleton } from '@/components/features/alerts/AlertDetailSkeleton';
import { EventSummary } from '@/components/features/alerts/EventSummary';
import { EventTimeline } from '@/components/features/alerts/EventTimeline';
import { SaveEventClipButton } from '@/components/features/export/SaveEventClipButton';
import { EventClipPlayer } from '@/components/features/video/EventClipPlayer';
import { EventVideoLinks } from '@/components/features/video/EventVideoLinks';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useEvent } from '@/hooks/alerts/useEvent';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useFullScreen } from '@/hooks/video/useFullScreen';
import type { RootStackParams } from '@/lib/navigation/params';

export function ClipPlaybackScreen({
  route,
  navigation,
}: StackScreenProps<RootStackParams, 'ClipPlayback'>) {
  const { eventId, at, isFullScreenOnly } = route.params;
  const site = useCurrentSite();
  const bottomInset = useBottomInset();
  const eventQuery = useEvent(eventId);
  const { isFullScreen, toggleFullScreen } = useFullScreen(
    isFullScreenOnly ? 'landscape' : 'sensor',
  );
  const fullScreen = isFullScreenOnly
    ? { isFullScreen: true, toggleFullScreen: navigation.goBack }
    : { isFullScreen, toggleFullScreen };
  const loadedEvent = eventQuery.data;
  const header = (
    <DetailHeader
      title={loadedEvent?.cameraName ?? 'Clip'}
      trailing={loadedEvent && <SaveEventClipButton event={loadedEvent} />}
    />
  );

  return (
    <Screen
      isScrollable={!loadedEvent}
      contentClassName="px-0"
      header={fullScreen.isFullScreen && loadedEvent ? undefined : header}
    >
      <QueryState
        query={eventQuery}
        skeleton={<AlertDetailSkeleton />}
        errorTitle="This clip didn’t load"
      >
        {(event) => (
          <>
            <EventClipPlayer
              key={event.id}
              event={event}
              initialTime={at ? Date.parse(at) : undefined}
              fullScreen={fullScreen}
            />
            {!fullScreen.isFullScreen && (
              <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={{ gap: 12, padding: 16, paddingBottom: bottomInset + 16 }}
              >
                <EventSummary event={event} site={site} />
                <EventTimeline event={event} timeZone={site.timeZone} />
                <EventVideoLinks event={event} />
                <ListRow
                  icon="bell"
                  title="Alert details"
                  onPress={() => navigation.navigate('AlertDetail', { eventId })}
                />
              </ScrollView>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
