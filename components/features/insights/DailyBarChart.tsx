import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import type { ChartSelection } from '@/hooks/insights/useChartSelection';
import { useThemeColors } from '@/hooks/useThemeColors';
import { EVENT_TYPES } from '@/lib/alerts/event-types';
import { STACKED_TYPES } from '@/lib/insights/daily-activity';
import type { DayActivity } from '@/lib/insights/insights-types';
import { formatCalendarDate } from '@/lib/time/calendar-dates';

import { AxisLabel } from './AxisLabel';
import { ChartTouchArea } from './ChartTouchArea';

const CHART_HEIGHT = 112;
/** The share of a day's column that its bar fills. */
const BAR_WIDTH_RATIO = 0.7;

function DayAxis({ days }: { days: DayActivity[] }) {
  if (days.length <= 7) {
    return days.map(({ date }) => (
      <AxisLabel
        key={date}
        label={formatCalendarDate(date, 'EEE')}
        className="flex-1 text-center"
      />
    ));
  }
  const lastIndex = days.length - 1;
  return days
    .filter((_, index) => [0, Math.round(lastIndex / 2), lastIndex].includes(index))
    .map(({ date }) => <AxisLabel key={date} label={formatCalendarDate(date)} />);
}

interface DailyBarChartProps {
  days: DayActivity[];
  selection: ChartSelection;
}

export function DailyBarChart({ days, selection }: DailyBarChartProps) {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const columnWidth = width / days.length;
  const spacing = columnWidth * (1 - BAR_WIDTH_RATIO);
  const isWeek = days.length <= 7;

  const stackData = days.map(({ counts }) => ({
    stacks: STACKED_TYPES.map((type) => ({
      value: counts[type],
      color: colors[EVENT_TYPES[type].tone],
      borderRadius: isWeek ? 3 : 0,
      marginBottom: isWeek && counts[type] > 0 ? 1 : 0,
    })),
  }));

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View
        className="absolute -top-1.5 items-center rounded-t-md bg-neutral/20"
        style={{
          left: selection.index * columnWidth,
          width: columnWidth,
          height: CHART_HEIGHT + 6,
        }}
      >
        <View className="-mt-1 h-2 w-2 rounded-full bg-foreground" />
      </View>
      <View
        aria-hidden
        className="overflow-hidden border-b border-border"
        // BarChart pads two nested views with `initialSpacing`, which moves the bars twice.
        style={{ height: CHART_HEIGHT + 1, paddingLeft: spacing / 2 }}
      >
        {width > 0 && (
          <BarChart
            stackData={stackData}
            maxValue={selection.maxCount}
            width={width}
            height={CHART_HEIGHT}
            barWidth={columnWidth * BAR_WIDTH_RATIO}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View aria-hidden className="flex-row justify-between pt-1">
        <DayAxis days={days} />
      </View>
      <ChartTouchArea testID="daily-chart" selection={selection} />
    </View>
  );
}
