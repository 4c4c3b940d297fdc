import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useOpenCountedEvents } from '@/hooks/insights/useOpenCountedEvents';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { formatCount } from '@/lib/format-count';
import {
  formatHourCell,
  rankHourCells,
  summarizeHourCells,
  type HourCell,
} from '@/lib/insights/hourly-activity';
import type { Insights } from '@/lib/insights/insights-types';
import { formatZoneAbbreviation } from '@/lib/time/site-time';

import { HourHeatMap } from './HourHeatMap';

export function BusiestHoursCard({ insights }: { insights: Insights }) {
  const { timeZone } = useCurrentSite();
  const openEvents = useOpenCountedEvents(insights);
  const rankedCells = rankHourCells(insights.hourlyCounts);
  const [peak] = rankedCells;
  if (!peak) return null;

  function openCell(cell: HourCell) {
    openEvents(formatHourCell(cell), { weekday: cell.weekday, hour: cell.hour });
  }

  return (
    <Card className="pb-1">
      <View className="mb-2 flex-row flex-wrap items-baseline justify-between">
        <Text role="heading" variant="heading">
          Busiest hours
        </Text>
        <Text variant="caption" color="muted">
          {formatZoneAbbreviation(insights.to, timeZone)}
        </Text>
      </View>
      <HourHeatMap
        hourlyCounts={insights.hourlyCounts}
        maxCount={peak.eventCount}
        summary={summarizeHourCells(rankedCells)}
        onPressCell={openCell}
      />
      <Pressable
        onPress={() => openCell(peak)}
        className="mt-2 min-h-11 flex-row items-center gap-1 border-t border-border pt-1"
      >
        <Text className="flex-1 font-medium">Peak: {formatHourCell(peak)}</Text>
        <Text color="muted">{formatCount(peak.eventCount, 'event')}</Text>
        <Icon name="chevronRight" size={18} color="muted" />
      </Pressable>
    </Card>
  );
}
