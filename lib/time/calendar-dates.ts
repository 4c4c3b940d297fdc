// A calendar date is a yyyy-MM-dd string. It has no time zone and compares in date order.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const CALENDAR_DATE_PATTERN = 'yyyy-MM-dd';

/** Indexed by weekday number. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export const MONDAY_FIRST_WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;

const MONTH_GRID_WEEK_COUNT = 6;

/** Both dates are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Formats `date` with a date-fns `pattern`. */
export function formatCalendarDate(date: string, pattern = 'MMM d'): string {
  return format(parseISO(date), pattern);
}

/** Formats a range as "Mar 26 to Mar 29", or one day as "Mar 19". */
export function formatDateRange({ from, to }: DateRange): string {
  return from === to
    ? formatCalendarDate(from)
    : `${formatCalendarDate(from)} to ${formatCalendarDate(to)}`;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), CALENDAR_DATE_PATTERN);
}

export function addCalendarMonths(date: string, monthCount: number): string {
  return format(addMonths(parseISO(date), monthCount), CALENDAR_DATE_PATTERN);
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Lists six Sunday-first weeks, with null for each day outside the month of `monthStart`. */
export function listMonthWeeks(monthStart: string): (string | null)[][] {
  const firstWeekday = parseISO(monthStart).getDay();
  return Array.from({ length: MONTH_GRID_WEEK_COUNT }, (_, weekIndex) =>
    WEEKDAY_NAMES.map((_name, weekday) => {
      const date = addCalendarDays(monthStart, weekIndex * 7 + weekday - firstWeekday);
      return getMonthStart(date) === monthStart ? date : null;
    }),
  );
}
