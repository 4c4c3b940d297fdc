import type { Schemas } from '@/lib/api/types';
import { formatTimeOfDay } from '@/lib/time/time-of-day';

export type BusinessHours = Schemas['BusinessHours'];
export type OpeningHours = Schemas['OpeningHours'];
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

export const DEFAULT_OPENING_HOURS: OpeningHours = { open: '08:00', close: '18:00' };
export const ALL_DAY_HOURS: OpeningHours = { open: '00:00', close: '24:00' };

/** Returns `businessHours` with `hours` on each of `days`. Null means closed. */
export function setOpeningHours(
  businessHours: BusinessHours,
  days: readonly BusinessDay[],
  hours: OpeningHours | null,
): BusinessHours {
  return { ...businessHours, ...Object.fromEntries(days.map((day) => [day, hours])) };
}

export const DEFAULT_BUSINESS_HOURS = setOpeningHours(
  {},
  ['mon', 'tue', 'wed', 'thu', 'fri'],
  DEFAULT_OPENING_HOURS,
);

export function isOpenAllDay({ open, close }: OpeningHours): boolean {
  return open === ALL_DAY_HOURS.open && close === ALL_DAY_HOURS.close;
}

export function isOvernight({ open, close }: OpeningHours): boolean {
  return close < open && close !== '00:00';
}

export function formatOpeningHours(hours: OpeningHours | null | undefined): string {
  if (!hours) return 'Closed';
  if (isOpenAllDay(hours)) return 'Open 24 hours';
  return `${formatTimeOfDay(hours.open)} to ${formatTimeOfDay(hours.close)}`;
}
