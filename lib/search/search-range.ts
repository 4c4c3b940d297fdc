import { addCalendarDays, formatDateRange, type DateRange } from '@/lib/time/calendar-dates';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import {
  formatSiteDay,
  formatSiteTime,
  formatSiteTimeWithZone,
  getSiteDate,
  getSiteDayStart,
} from '@/lib/time/site-time';
import { RETENTION_DAYS, serializeRange } from '@/lib/video/time-range';

import type { SearchInterpretation } from './search-types';

/** Converts whole days of site time to a search's `from` and `to`. */
export function serializeDateRange({ from, to }: DateRange, timeZone: string) {
  return serializeRange({
    from: getSiteDayStart(from, timeZone),
    to: getSiteDayStart(addCalendarDays(to, 1), timeZone),
  });
}

/** Returns "Yesterday", "Mar 8 to Mar 14", "Mon, Mar 15 to now" or "Today, 2:00 AM to 4:00 AM CDT". */
export function formatSearchRange(
  interpretation: SearchInterpretation,
  timeZone: string,
  askedAt: number,
  now: number,
): string {
  const { criteria, rangeLimit } = interpretation;
  if (criteria.from === null && criteria.to === null) return `Last ${RETENTION_DAYS} days`;
  if (rangeLimit === 'expired') return `Over ${RETENTION_DAYS} days ago`;
  if (rangeLimit === 'empty') return 'No time left to search';

  const from = Date.parse(interpretation.from);
  const to = Date.parse(interpretation.to);
  const dates = { from: getSiteDate(from, timeZone), to: getSiteDate(to - 1, timeZone) };
  const firstDay = formatSiteDay(from, timeZone, now);
  const endsWhenAsked = Math.abs(askedAt - to) < 2 * MINUTE_MS;
  const endsNow = endsWhenAsked && now - askedAt < 30 * MINUTE_MS;
  const endsAtMidnight = dates.to !== getSiteDate(to, timeZone);

  if (from === getSiteDayStart(dates.from, timeZone) && (endsAtMidnight || endsWhenAsked)) {
    if (dates.from === dates.to) return firstDay;
    return endsNow ? `${firstDay} to now` : formatDateRange(dates);
  }
  const start = `${firstDay}, ${formatSiteTime(from, timeZone)}`;
  if (endsNow) return `${start} to now`;
  const isShorterThanDay = to - from < DAY_MS;
  const lastDay = isShorterThanDay ? '' : `${formatSiteDay(to, timeZone, now)}, `;
  return `${start} to ${lastDay}${formatSiteTimeWithZone(to, timeZone)}`;
}
