import type { paths } from '@/lib/api/schema';
import type { Schemas, SiteEvent } from '@/lib/api/types';
import { formatInTimeZone } from '@/lib/time/site-time';

export type EventListParameters = NonNullable<
  paths['/sites/{siteId}/events']['get']['parameters']['query']
>;

export type EventFilter = Omit<EventListParameters, 'cursor' | 'since' | 'limit'>;

const SCOPE_PREDICATES: Record<Schemas['EventScope'], (event: SiteEvent) => boolean> = {
  alerts: (event) => event.isListed,
  all: () => true,
  not_rejected: (event) => event.aiVerdict !== 'rejected',
  rejected: (event) => event.aiVerdict === 'rejected',
  unread: (event) => event.isUnread,
};

/** Applies a list's filter to an event from the socket or from `since`, which are unfiltered. */
export function matchesFilter(event: SiteEvent, filter: EventFilter, timeZone: string): boolean {
  const { scope = 'alerts', type, cameraId, from, to, weekday, hour } = filter;
  const startedAt = Date.parse(event.startedAt);
  const readSiteTimeField = (pattern: string) =>
    Number(formatInTimeZone(startedAt, timeZone, pattern));
  return (
    SCOPE_PREDICATES[scope](event) &&
    (type === undefined || event.type === type) &&
    (cameraId === undefined || event.cameraId === cameraId) &&
    (from === undefined || startedAt >= Date.parse(from)) &&
    (to === undefined || startedAt < Date.parse(to)) &&
    // The pattern `i` is the ISO weekday, in which Sunday is 7.
    (weekday === undefined || readSiteTimeField('i') % 7 === weekday) &&
    (hour === undefined || readSiteTimeField('H') === hour)
  );
}
