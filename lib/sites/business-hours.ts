import type { Schemas } from '@/lib/api/types';
import { formatTimeRange, isAllDay, type TimeOfDayRange } from '@/lib/time/time-of-day-range';

export type BusinessHours = Schemas['BusinessHours'];
export type BusinessDay = keyof BusinessHours;

export const BUSINESS_DAY_NAMES: Record<BusinessDay, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export const BUSINESS_DAYS = Object.keys(BUSINESS_DAY_NAMES) as BusinessDay[];

export const DEFAULT_OPENING_RANGE: TimeOfDayRange = { start: '08:00', end: '18:00' };

/** Null means closed. */
export function getOpeningRange(
  businessHours: BusinessHours,
  day: BusinessDay,
): TimeOfDayRange | null {
  const hours = businessHours[day];
  return hours ? { start: hours.open, end: hours.close } : null;
}

/** Returns `businessHours` with `range` on each of `days`. Null means closed. */
export function setOpeningRange(
  businessHours: BusinessHours,
  days: readonly BusinessDay[],
  range: TimeOfDayRange | null,
): BusinessHours {
  const hours = range && { open: range.start, close: range.end };
  return { ...businessHours, ...Object.fromEntries(days.map((day) => [day, hours])) };
}

export const DEFAULT_BUSINESS_HOURS = setOpeningRange(
  {},
  ['mon', 'tue', 'wed', 'thu', 'fri'],
  DEFAULT_OPENING_RANGE,
);

export function formatOpeningRange(range: TimeOfDayRange | null): string {
  if (!range) return 'Closed';
  return isAllDay(range) ? 'Open 24 hours' : formatTimeRange(range);
}
