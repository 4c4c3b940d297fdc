// Every conversion between an instant and a site's wall time is in this module.
import { TZDate, tzOffset } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { addCalendarDays, CALENDAR_DATE_PATTERN, formatCalendarDate } from './calendar-dates';
import { DAY_MS, MINUTE_MS } from './durations';
import { parseTimeOfDay } from './time-of-day';

/** An RFC 3339 string, milliseconds since the epoch, or a Date. */
export type Instant = string | number | Date;

const zoneNameFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats `instant` in `timeZone` with a date-fns `pattern`. */
export function formatInTimeZone(instant: Instant, timeZone: string, pattern: string): string {
  return format(new TZDate(new Date(instant).getTime(), timeZone), pattern);
}

/** Returns the abbreviation in effect at `instant`, such as "CDT" or "GMT+10:30". */
export function formatZoneAbbreviation(instant: Instant, timeZone: string): string {
  const zoneNameFormat =
    zoneNameFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en', { timeZone, hour: 'numeric', timeZoneName: 'short' });
  zoneNameFormats.set(timeZone, zoneNameFormat);
  const parts = zoneNameFormat.formatToParts(new Date(instant));
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

/** Returns "2:14 AM". */
export function formatSiteTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'h:mm a');
}

/** Returns "2:14:07 AM". */
export function formatSiteTimeWithSeconds(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'h:mm:ss a');
}

/** Returns "2:14 AM CDT". */
export function formatSiteTimeWithZone(instant: Instant, timeZone: string): string {
  return `${formatSiteTime(instant, timeZone)} ${formatZoneAbbreviation(instant, timeZone)}`;
}

/** Returns the calendar date (yyyy-MM-dd) of `instant` in `timeZone`. */
export function getSiteDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, CALENDAR_DATE_PATTERN);
}

/** Returns "Today", "Yesterday", "Tomorrow", "Mon, Mar 15", or "Mar 15, 2026" in another year. */
export function formatSiteDay(
  instant: Instant,
  timeZone: string,
  now: Instant = Date.now(),
): string {
  const date = getSiteDate(instant, timeZone);
  const today = getSiteDate(now, timeZone);
  if (date === today) return 'Today';
  if (date === addCalendarDays(today, -1)) return 'Yesterday';
  if (date === addCalendarDays(today, 1)) return 'Tomorrow';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatCalendarDate(date, isSameYear ? 'EEE, MMM d' : 'MMM d, yyyy');
}

/** Returns "Today, 2:14 AM CDT". */
export function formatSiteDateTime(
  instant: Instant,
  timeZone: string,
  now: Instant = Date.now(),
): string {
  return `${formatSiteDay(instant, timeZone, now)}, ${formatSiteTimeWithZone(instant, timeZone)}`;
}

/** Converts a wall `date` (yyyy-MM-dd) and `time` (HH:mm) in `timeZone` to epoch milliseconds. */
export function parseSiteDateTime(date: string, time: string, timeZone: string): number {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const totalMinutes = parseTimeOfDay(time);
  return new TZDate(
    year,
    month - 1,
    day,
    Math.floor(totalMinutes / 60),
    totalMinutes % 60,
    timeZone,
  ).getTime();
}

/** Returns the start of `date` (yyyy-MM-dd) in `timeZone`, in epoch milliseconds. */
export function getSiteDayStart(date: string, timeZone: string): number {
  return parseSiteDateTime(date, '00:00', timeZone);
}

/** Returns the wall time minus UTC at `time`, in milliseconds. */
export function getUtcOffsetMs(time: number, timeZone: string): number {
  return tzOffset(timeZone, new Date(time)) * MINUTE_MS;
}

/** Lists the instants of a wall time: two if the clocks repeat it, and none if they skip it. */
export function listSiteInstants(date: string, time: string, timeZone: string): number[] {
  const wallTime = Date.parse(`${date}T${time}:00Z`);
  const offsets = new Set(
    [-DAY_MS, DAY_MS].map((shift) => getUtcOffsetMs(wallTime + shift, timeZone)),
  );
  return [...offsets]
    .filter((offset) => getUtcOffsetMs(wallTime - offset, timeZone) === offset)
    .map((offset) => wallTime - offset);
}
