import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { ThumbnailRow } from '@/components/ui/ThumbnailRow';
import { getEventDurationMs, getEventStatus } from '@/lib/alerts/event-status';
import { EVENT_TYPES } from '@/lib/alerts/event-types';
import type { SiteEvent } from '@/lib/api/types';
import { formatClockDuration } from '@/lib/time/durations';
import { formatSiteTime } from '@/lib/time/site-time';

import { EventThumbnail, THUMBNAIL_CLASSES } from './EventThumbnail';

const DISMISS_ACTIONS = [{ name: 'dismiss', label: 'Dismiss' }];

interface EventCardProps {
  event: SiteEvent;
  timeZone: string;
  onPress: () => void;
  /** Offered to screen readers in place of the swipe. */
  onDismiss?: () => void;
}

export function EventCard({ event, timeZone, onPress, onDismiss }: EventCardProps) {
  const { label, icon, tone } = EVENT_TYPES[event.type];
  const status = getEventStatus(event);
  const time = formatSiteTime(event.startedAt, timeZone);
  const durationMs = getEventDurationMs(event);
  const description = `${label}, ${event.cameraName}, ${time}, ${status.label}`;
  const thumbnail = (
    <EventThumbnail event={event}>
      <Badge
        variant="overlay"
        label={durationMs === null ? 'Ongoing' : formatClockDuration(durationMs)}
        className="absolute bottom-1 right-1 rounded px-1 py-0"
      />
    </EventThumbnail>
  );
  return (
    <Card
      aria-label={event.isUnread ? `${description}, new` : description}
      accessibilityActions={onDismiss && DISMISS_ACTIONS}
      onAccessibilityAction={onDismiss}
      gradientTone={event.isUnread ? tone : undefined}
      onPress={onPress}
      className="p-2 pr-3"
    >
      <ThumbnailRow thumbnail={thumbnail}>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="flex-row items-center gap-1">
            <Icon name={icon} size={16} color={tone} />
            <Text variant="label" color={tone}>
              {label}
            </Text>
          </View>
          <Text variant="caption" color="muted" isTabular>
            {time}
          </Text>
        </View>
        <Text variant="heading" numberOfLines={2}>
          {event.cameraName}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Badge {...status} />
          {event.isUnread && (
            <Text variant="caption" color={tone} className="font-semibold">
              New
            </Text>
          )}
        </View>
      </ThumbnailRow>
    </Card>
  );
}

export function EventListSkeleton() {
  return (
    <SkeletonGroup className="px-4 pt-2.5">
      <Skeleton className="h-3.5 w-24" />
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="rounded-2xl border border-border p-2 pr-3">
          <ThumbnailRow thumbnail={<Skeleton className={THUMBNAIL_CLASSES} />} className="gap-2">
            <Skeleton className="h-3.5 w-2/5" />
            <Skeleton className="h-4 w-3/4" />
            <Skeleton className="h-5 w-1/3" />
          </ThumbnailRow>
        </View>
      ))}
    </SkeletonGroup>
  );
}
