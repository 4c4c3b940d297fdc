import type { Schemas } from '@/lib/api/types';
import { MONDAY_FIRST_WEEKDAYS, WEEKDAY_NAMES } from '@/lib/time/calendar-dates';
import { ALL_DAY, isAllDay, isOvernight, type TimeOfDayRange } from '@/lib/time/time-of-day-range';

export type WeeklySlot = Schemas['WeeklySlot'];

/** The same hours on several days: what the owner edits in place of single slots. */
export interface WeeklyPeriod extends TimeOfDayRange {
  weekdays: number[];
}

export function expandPeriods(periods: readonly WeeklyPeriod[]): WeeklySlot[] {
  return periods.flatMap(({ weekdays, start, end }) =>
    weekdays.map((weekday) => ({ weekday, start, end })),
  );
}

export const ALWAYS_ARMED_SLOTS = WEEKDAY_NAMES.map((_, weekday) => ({ weekday, ...ALL_DAY }));

/** Compares two weeks whose slots are in the server's order. */
export function isSameWeek(first: readonly WeeklySlot[], second: readonly WeeklySlot[]): boolean {
  const serializeSlot = ({ weekday, start, end }: WeeklySlot) => `${weekday} ${start} ${end}`;
  return first.map(serializeSlot).join() === second.map(serializeSlot).join();
}

/** Lists the pairs of slots that meet at midnight. */
function listNights(slots: readonly WeeklySlot[]) {
  return slots.flatMap((evening) => {
    const nextWeekday = (evening.weekday + 1) % WEEKDAY_NAMES.length;
    const morning = slots.find(
      ({ weekday, start }) => weekday === nextWeekday && start === ALL_DAY.start,
    );
    return evening.end === ALL_DAY.end && morning ? [{ evening, morning }] : [];
  });
}

/**
 * Undoes the server's split at midnight. A night that runs into or out of an all-day slot takes the
 * hours of the week's other nights, so that "every night, and all of Sunday" stays two periods.
 */
function joinOvernightSlots(slots: readonly WeeklySlot[]): WeeklySlot[] {
  const nights = listNights(slots);
  const nightRanges = nights
    .map(({ evening, morning }) => ({ start: evening.start, end: morning.end }))
    .filter(isOvernight);

  const unjoinedSlots = new Set(slots);
  const overnightSlots: WeeklySlot[] = [];
  for (const { evening, morning } of nights) {
    if (isAllDay(evening) && isAllDay(morning)) continue;
    const range = nightRanges.find(
      ({ start, end }) =>
        (start === evening.start || isAllDay(evening)) &&
        (end === morning.end || isAllDay(morning)),
    );
    if (!range) continue;
    overnightSlots.push({ weekday: evening.weekday, ...range });
    if (!isAllDay(evening)) unjoinedSlots.delete(evening);
    if (!isAllDay(morning)) unjoinedSlots.delete(morning);
  }
  return [...overnightSlots, ...unjoinedSlots];
}

/** Returns periods that arm exactly the same times as the server's `slots`. */
export function groupSlots(slots: readonly WeeklySlot[]): WeeklyPeriod[] {
  const periods: WeeklyPeriod[] = [];
  for (const { weekday, start, end } of joinOvernightSlots(slots)) {
    const period = periods.find((other) => other.start === start && other.end === end);
    if (period) period.weekdays.push(weekday);
    else periods.push({ weekdays: [weekday], start, end });
  }
  return periods;
}

/** Returns "Every day", "Sunday", "Mon to Fri" or "Mon, Wed, Sat". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const sortedWeekdays = MONDAY_FIRST_WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  const names = sortedWeekdays.map((weekday) => WEEKDAY_NAMES[weekday]);
  if (names.length === WEEKDAY_NAMES.length) return 'Every day';
  if (names.length === 1) return names.join();
  const shortNames = names.map((name) => name.slice(0, 3));
  const isConsecutive = MONDAY_FIRST_WEEKDAYS.join().includes(sortedWeekdays.join());
  return isConsecutive && names.length > 2
    ? `${shortNames[0]} to ${shortNames.at(-1)}`
    : shortNames.join(', ');
}
