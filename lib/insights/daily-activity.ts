import { EVENT_TYPES, type EventType } from '@/lib/alerts/event-types';
import { formatCount } from '@/lib/format-count';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { formatCalendarDate } from '@/lib/time/calendar-dates';

import type { DayActivity, Insights } from './insights-types';

/** From the bottom of a bar to its top. */
export const STACKED_TYPES: EventType[] = ['vehicle', 'person', 'loitering', 'intrusion'];

export function countEvents(days: DayActivity[], types = STACKED_TYPES): number {
  return days
    .flatMap(({ counts }) => types.map((type) => counts[type]))
    .reduce((sum, count) => sum + count, 0);
}

export function formatDay({ date }: DayActivity): string {
  return formatCalendarDate(date, 'EEE, MMM d');
}

function findBusiestDay(days: DayActivity[]): DayActivity {
  return days.reduce((busiest, day) =>
    countEvents([day]) >= countEvents([busiest]) ? day : busiest,
  );
}

/** Returns "12 events. Vehicles 8, People 4". */
function describeCounts(days: DayActivity[]): string {
  const typeCounts = STACKED_TYPES.filter((type) => countEvents(days, [type]) > 0).map(
    (type) => `${EVENT_TYPES[type].pluralLabel} ${countEvents(days, [type])}`,
  );
  return `${formatCount(countEvents(days), 'event')}. ${typeCounts.join(', ')}`.trim();
}

/** The daily chart as text, for screen readers. */
export function summarizeDays(days: DayActivity[]): string {
  return `Last ${days.length} days: ${describeCounts(days)}. Busiest day: ${formatDay(findBusiestDay(days))}.`;
}

/** Returns null if the site is too new to have a previous period. */
export function describeChange(
  insights: Insights,
): { label: string; icon: IconName; tone: Tone } | null {
  const { eventCount, previousEventCount, isPreviousPeriodComplete, days } = insights;
  if (!isPreviousPeriodComplete) return null;

  const period = days.length === 7 ? 'last week' : `prior ${days.length} days`;
  const difference = Math.abs(eventCount - previousEventCount);
  const percentage = Math.round((100 * difference) / previousEventCount);
  if (difference === 0 || percentage === 0)
    return { label: `Same as ${period}`, icon: 'trendFlat', tone: 'neutral' };

  const amount = previousEventCount === 0 ? String(difference) : `${percentage}%`;
  return eventCount > previousEventCount
    ? { label: `Up ${amount} on ${period}`, icon: 'trendUp', tone: 'warning' }
    : { label: `Down ${amount} on ${period}`, icon: 'trendDown', tone: 'success' };
}
