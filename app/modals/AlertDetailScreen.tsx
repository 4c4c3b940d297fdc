import type { StackScreenProps } from '@react-navigation/stack';
import { View } from 'react-native';

import { AlertDetailSkeleton } from '@/components/features/alerts/AlertDetailSkeleton';
import { EventActions } from '@/components/features/alerts/EventActions';
import { EventSummary } from '@/components/features/alerts/EventSummary';
import { EventTimeline } from '@/components/features/alerts/EventTimeline';
import { RequestHelpButton } from '@/components/features/dispatch/RequestHelpButton';
import { SaveEventClipButton } from '@/components/features/export/SaveEventClipButton';
import { EventMonitoringSection } from '@/components/features/monitoring/EventMonitoringSection';
import { EventClipPlayer } from '@/components/features/video/EventClipPlayer';
import { EventVideoLinks } from '@/components/features/video/EventVideoLinks';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useEvent } from '@/hooks/alerts/useEvent';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { RootStackParams } from '@/lib/navigation/params';

export function AlertDetailScreen({ route }: StackScreenProps<RootStackParams, 'AlertDetail'>) {
  const site = useCurrentSite();
  const eventQuery = useEvent(route.params.eventId);
  const loadedEvent = eventQuery.data;
  return (
    <Screen
      header={
        <DetailHeader
          title={loadedEvent?.cameraName ?? 'Alert'}
          trailing={loadedEvent && <SaveEventClipButton event={loadedEvent} />}
        />
      }
      footer={
        loadedEvent && (
          <>
            <EventActions event={loadedEvent} />
            <RequestHelpButton
              camera={{ id: loadedEvent.cameraId, name: loadedEvent.cameraName }}
              eventId={loadedEvent.id}
            />
          </>
        )
      }
      contentClassName="px-0"
    >
      <QueryState
        query={eventQuery}
        skeleton={<AlertDetailSkeleton />}
        errorTitle="This alert didn’t load"
      >
        {(event) => (
          <>
            <EventClipPlayer key={event.id} event={event} />
            <View className="gap-3 px-4">
              <EventSummary event={event} site={site} />
              <EventTimeline event={event} timeZone={site.timeZone} />
              <EventMonitoringSection event={event} />
              <EventVideoLinks event={event} />
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
