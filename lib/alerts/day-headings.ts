import type { SiteEvent } from '@/lib/api/types';
import { getSiteDate, getSiteDayStart } from '@/lib/time/site-time';

export interface DayHeading {
  type: 'heading';
  /** The site's calendar date. */
  id: string;
  /** The time of the day's newest event. */
  startedAt: string;
  isFirst: boolean;
}

/** Puts a heading before each site day's events. `events` must be sorted newest first. */
export function insertDayHeadings(
  events: readonly SiteEvent[],
  timeZone: string,
): (SiteEvent | DayHeading)[] {
  const items: (SiteEvent | DayHeading)[] = [];
  // A time zone conversion is slow, so it is done per day and not per event.
  let dayStart = Infinity;
  for (const event of events) {
    if (Date.parse(event.startedAt) < dayStart) {
      const date = getSiteDate(event.startedAt, timeZone);
      dayStart = getSiteDayStart(date, timeZone);
      items.push({
        type: 'heading',
        id: date,
        startedAt: event.startedAt,
        isFirst: items.length === 0,
      });
    }
    items.push(event);
  }
  return items;
}
