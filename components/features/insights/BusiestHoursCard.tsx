import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useChartSelection } from '@/hooks/insights/useChartSelection';
import { useOpenCountedEvents } from '@/hooks/insights/useOpenCountedEvents';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { formatHourCell, formatShortHourCell, listHourCells } from '@/lib/insights/hourly-activity';
import type { Insights } from '@/lib/insights/insights-types';
import { formatZoneAbbreviation } from '@/lib/time/site-time';

import { ChartSelectionRow } from './ChartSelectionRow';
import { HourHeatMap } from './HourHeatMap';

export function BusiestHoursCard({ insights }: { insights: Insights }) {
  const { timeZone } = useCurrentSite();
  const openEvents = useOpenCountedEvents(insights);
  const cells = listHourCells(insights.hourlyCounts);
  const selection = useChartSelection({
    items: cells,
    countItemEvents: ({ eventCount }) => eventCount,
    formatItem: formatShortHourCell,
    onOpen: (cell) => openEvents(formatHourCell(cell), { weekday: cell.weekday, hour: cell.hour }),
  });

  return (
    <Card className="gap-2 pb-3">
      <View className="flex-row flex-wrap items-baseline justify-between">
        <Text role="heading" variant="heading">
          Busiest hours
        </Text>
        <Text variant="caption" color="muted">
          {formatZoneAbbreviation(insights.to, timeZone)}
        </Text>
      </View>
      <HourHeatMap cells={cells} selection={selection} />
      <ChartSelectionRow selection={selection} unit="hour" />
    </Card>
  );
}
