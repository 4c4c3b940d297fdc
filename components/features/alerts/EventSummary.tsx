import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { AI_VERDICTS } from '@/lib/alerts/event-status';
import { EVENT_TYPES } from '@/lib/alerts/event-types';
import type { Site, SiteEvent } from '@/lib/api/types';
import { formatSiteDateTime } from '@/lib/time/site-time';

/** The type, time and verdict of an event, and the AI note. */
export function EventSummary({ event, site }: { event: SiteEvent; site: Site }) {
  return (
    <>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" variant="title">
            {EVENT_TYPES[event.type].label}
          </Text>
          <Badge {...AI_VERDICTS[event.aiVerdict]} className="self-center" />
        </View>
        <Text color="muted">
          {formatSiteDateTime(event.startedAt, site.timeZone)} · {site.name}
        </Text>
      </View>
      {event.aiNote !== '' && <Banner icon="ai" message={event.aiNote} className="items-start" />}
    </>
  );
}
