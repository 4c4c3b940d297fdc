import { useState } from 'react';
import { FlatList, View } from 'react-native';

import { EventThumbnail } from '@/components/features/alerts/EventThumbnail';
import { Banner } from '@/components/ui/Banner';
import { CompactText } from '@/components/ui/CompactText';
import { Pressable } from '@/components/ui/Pressable';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useEventList, type EventListState } from '@/hooks/alerts/useEventList';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { CameraPlayback } from '@/hooks/video/useCameraPlayback';
import { usePlayheadTime } from '@/hooks/video/usePlayheadTime';
import { EVENT_TYPES } from '@/lib/alerts/event-types';
import type { SiteEvent } from '@/lib/api/types';
import { addCalendarDays } from '@/lib/time/calendar-dates';
import { MINUTE_MS } from '@/lib/time/durations';
import {
  formatSiteDay,
  formatSiteTime,
  formatSiteTimeWithZone,
  getSiteDate,
  getSiteDayStart,
} from '@/lib/time/site-time';
import { serializeRange } from '@/lib/video/time-range';

/** Midnight falls on a quarter of a UTC hour in every time zone. */
const DAY_BOUNDARY_STEP_MS = 15 * MINUTE_MS;

interface ActivityStripProps {
  cameraId: string;
  playback: CameraPlayback;
  onOpenEvent: (event: SiteEvent) => void;
}

/** The camera's events on the day of the playhead, newest first. */
export function ActivityStrip({ cameraId, playback, onOpenEvent }: ActivityStripProps) {
  const { timeZone } = useCurrentSite();
  const playheadDate = getSiteDate(usePlayheadTime(playback, DAY_BOUNDARY_STEP_MS), timeZone);
  // Days that are only dragged past are not loaded.
  const [date, setDate] = useState(playheadDate);
  if (date !== playheadDate && !playback.isScrubbing) setDate(playheadDate);
  const day = {
    from: getSiteDayStart(date, timeZone),
    to: getSiteDayStart(addCalendarDays(date, 1), timeZone),
  };
  const list = useEventList({ cameraId, ...serializeRange(day) });

  return (
    <View className="gap-2">
      <SectionLabel label={`Activity ${formatSiteDay(day.from, timeZone)}`} className="px-4" />
      {list.events?.length ? (
        <FlatList
          key={date}
          horizontal
          data={list.events}
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-4"
          onEndReached={list.loadMore}
          renderItem={({ item }) => <ActivityCard event={item} onPress={() => onOpenEvent(item)} />}
        />
      ) : (
        <View className="overflow-hidden px-4">
          <ActivityPlaceholder list={list} />
        </View>
      )}
    </View>
  );
}

function ActivityPlaceholder({ list: { events, error, reloadList } }: { list: EventListState }) {
  if (events)
    return (
      <Banner tone="neutral" icon="checkCircle" message="No people or vehicles on this day." />
    );
  if (error) {
    return (
      <Banner
        tone="neutral"
        icon="error"
        message="Activity didn’t load."
        action={{ label: 'Try again', onPress: reloadList }}
      />
    );
  }
  return (
    <SkeletonGroup className="flex-row gap-2">
      {[1, 2, 3, 4].map((key) => (
        <Skeleton key={key} className="h-[70px] w-28 rounded-xl" />
      ))}
    </SkeletonGroup>
  );
}

function ActivityCard({ event, onPress }: { event: SiteEvent; onPress: () => void }) {
  const { timeZone } = useCurrentSite();
  const { label, tone } = EVENT_TYPES[event.type];
  return (
    <Pressable
      aria-label={`${label}, ${formatSiteTimeWithZone(event.startedAt, timeZone)}`}
      onPress={onPress}
      className="w-28 gap-1"
    >
      <EventThumbnail event={event} className="aspect-[8/5]" />
      <CompactText>
        <Text variant="caption" color="muted" isTabular>
          <Text variant="caption" color={tone} className="font-semibold">
            {label}
          </Text>{' '}
          {formatSiteTime(event.startedAt, timeZone)}
        </Text>
      </CompactText>
    </Pressable>
  );
}
