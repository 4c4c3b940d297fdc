import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useChartSelection } from '@/hooks/insights/useChartSelection';
import { useOpenCountedEvents } from '@/hooks/insights/useOpenCountedEvents';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { EVENT_TYPES } from '@/lib/alerts/event-types';
import { formatCount, formatNumber } from '@/lib/format-count';
import {
  countEvents,
  describeChange,
  formatDay,
  STACKED_TYPES,
  summarizeDays,
} from '@/lib/insights/daily-activity';
import type { DayActivity, Insights } from '@/lib/insights/insights-types';
import { mergeClasses } from '@/lib/theme/merge-classes';
import { TONE_CLASSES } from '@/lib/theme/tones';

import { ChartSelectionRow } from './ChartSelectionRow';
import { DailyBarChart } from './DailyBarChart';

export function DailyEventsCard({ insights }: { insights: Insights }) {
  const { days, eventCount } = insights;
  const openEvents = useOpenCountedEvents(insights);
  const hasLargeText = useHasLargeText();
  const change = describeChange(insights);

  function openDay(day: DayActivity) {
    openEvents(
      formatDay(day),
      { from: day.from, to: day.to },
      formatCount(countEvents([day]), 'event'),
    );
  }

  const selection = useChartSelection({
    items: days,
    countItemEvents: (day) => countEvents([day]),
    formatItem: formatDay,
    onOpen: openDay,
  });

  return (
    <Card className="pb-3">
      <View className="mb-4 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View
          accessible
          role="heading"
          aria-label={summarizeDays(days)}
          className="flex-row items-baseline gap-1.5"
        >
          <Text variant="metric">{formatNumber(eventCount)}</Text>
          <Text color="muted">{eventCount === 1 ? 'event' : 'events'}</Text>
        </View>
        {change && <Badge {...change} className="self-center" />}
      </View>
      <DailyBarChart days={days} selection={selection} />
      <View className="flex-row flex-wrap justify-between gap-x-1">
        {STACKED_TYPES.map((type) => {
          const { pluralLabel, tone } = EVENT_TYPES[type];
          const typeCount = countEvents(days, [type]);
          return (
            <Pressable
              key={type}
              aria-label={`${pluralLabel}: ${formatCount(typeCount, 'event')}`}
              onPress={() => openEvents(pluralLabel, { type })}
              className={mergeClasses(
                'min-h-14 min-w-11 justify-center py-2',
                hasLargeText && 'w-[48%]',
              )}
            >
              <View className="flex-row items-center gap-1">
                <View className={mergeClasses('h-2 w-2 rounded-full', TONE_CLASSES[tone].fill)} />
                <Text variant="label">{formatNumber(typeCount)}</Text>
              </View>
              <Text variant="caption" color="muted">
                {pluralLabel}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <ChartSelectionRow selection={selection} unit="day" />
    </Card>
  );
}
