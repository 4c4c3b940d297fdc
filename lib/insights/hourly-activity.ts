import { formatCount } from '@/lib/format-count';
import { MONDAY_FIRST_WEEKDAYS, WEEKDAY_NAMES } from '@/lib/time/calendar-dates';
import { formatTimeOfDay, serializeTimeOfDay } from '@/lib/time/time-of-day';

const SUMMARIZED_CELL_COUNT = 3;

export interface HourCell {
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
  eventCount: number;
}

/** Returns "6 PM". */
export function formatHour(hour: number): string {
  return formatTimeOfDay(serializeTimeOfDay(hour * 60)).replace(':00', '');
}

/** Returns "Friday, 5 PM to 6 PM". */
export function formatHourCell({ weekday, hour }: HourCell): string {
  return `${WEEKDAY_NAMES[weekday]}, ${formatHour(hour)} to ${formatHour(hour + 1)}`;
}

/** Returns "Fri, 5 PM to 6 PM". */
export function formatShortHourCell(cell: HourCell): string {
  return formatHourCell(cell).replace(/^(\w{3})\w+/, '$1');
}

/** Lists every hour of the week, from Monday's first. */
export function listHourCells(hourlyCounts: number[][]): HourCell[] {
  return MONDAY_FIRST_WEEKDAYS.flatMap((weekday) =>
    (hourlyCounts[weekday] ?? []).map((eventCount, hour) => ({ weekday, hour, eventCount })),
  );
}

/** The heat map as text, for screen readers. */
export function summarizeHourCells(cells: HourCell[]): string {
  const busiestCells = cells
    .filter(({ eventCount }) => eventCount > 0)
    .sort((first, second) => second.eventCount - first.eventCount)
    .slice(0, SUMMARIZED_CELL_COUNT)
    .map((cell) => `${formatHourCell(cell)}, ${formatCount(cell.eventCount, 'event')}`);
  return `Events by weekday and hour. Busiest: ${busiestCells.join('; ')}.`;
}
