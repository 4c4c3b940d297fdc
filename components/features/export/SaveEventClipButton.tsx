import { useState } from 'react';
import { View } from 'react-native';

import { EventSnapshot } from '@/components/features/video/EventSnapshot';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { EVENT_TYPES } from '@/lib/alerts/event-types';
import type { SiteEvent } from '@/lib/api/types';
import { formatSiteDateTime } from '@/lib/time/site-time';

import { ExportSheet } from './ExportSheet';

/** A header button, shown to owners while the event has a clip. */
export function SaveEventClipButton({ event }: { event: SiteEvent }) {
  const { timeZone } = useCurrentSite();
  const { isOwner } = usePermissions();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOwner || event.clipKey === null || event.clipExpired) return null;

  return (
    <>
      <IconButton icon="share" label="Save clip" onPress={() => setIsOpen(true)} />
      <ExportSheet
        source={isOpen ? { eventId: event.id } : null}
        cameraName={event.cameraName}
        onClose={() => setIsOpen(false)}
      >
        <View className="aspect-video overflow-hidden rounded-xl bg-black">
          <EventSnapshot event={event} />
        </View>
        <View className="gap-0.5">
          <Text variant="heading">{EVENT_TYPES[event.type].label}</Text>
          <Text color="muted">{formatSiteDateTime(event.startedAt, timeZone)}</Text>
          {event.endedAt === null && (
            <Text color="warning">
              This event is still going on, so the clip isn’t complete yet.
            </Text>
          )}
        </View>
      </ExportSheet>
    </>
  );
}
