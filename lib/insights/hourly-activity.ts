import { formatCount } from '@/lib/format-count';
import { WEEKDAY_NAMES } from '@/lib/time/calendar-dates';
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

/** Lists the cells that have events, busiest first. */
export function rankHourCells(hourlyCounts: number[][]): HourCell[] {
  return hourlyCounts
    .flatMap((counts, weekday) => counts.map((eventCount, hour) => ({ weekday, hour, eventCount })))
    .filter(({ eventCount }) => eventCount > 0)
    .sort((first, second) => second.eventCount - first.eventCount);
}

/** The heat map as text, for screen readers. */
export function summarizeHourCells(rankedCells: HourCell[]): string {
  const cells = rankedCells
    .slice(0, SUMMARIZED_CELL_COUNT)
    .map((cell) => `${formatHourCell(cell)}, ${formatCount(cell.eventCount, 'event')}`);
  return `Events by weekday and hour. Busiest: ${cells.join('; ')}.`;
}
