import { formatTimeOfDay } from './time-of-day';

/** Both times are HH:mm. An `end` before `start` is on the next day. */
export interface TimeOfDayRange {
  start: string;
  end: string;
}

export const ALL_DAY: TimeOfDayRange = { start: '00:00', end: '24:00' };

export function isAllDay({ start, end }: TimeOfDayRange): boolean {
  return start === ALL_DAY.start && end === ALL_DAY.end;
}

export function isOvernight({ start, end }: TimeOfDayRange): boolean {
  return end < start && end !== ALL_DAY.start;
}

/** Returns "All day" or "6:00 PM to 8:00 AM". */
export function formatTimeRange(range: TimeOfDayRange): string {
  return isAllDay(range)
    ? 'All day'
    : `${formatTimeOfDay(range.start)} to ${formatTimeOfDay(range.end)}`;
}
