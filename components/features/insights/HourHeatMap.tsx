import { StyleSheet, View } from 'react-native';

import type { ChartSelection } from '@/hooks/insights/useChartSelection';
import { useThemeColors } from '@/hooks/useThemeColors';
import { formatHour, type HourCell, summarizeHourCells } from '@/lib/insights/hourly-activity';
import { applyOpacity } from '@/lib/theme/colors';
import { MONDAY_FIRST_WEEKDAYS, WEEKDAY_NAMES } from '@/lib/time/calendar-dates';

import { AxisLabel } from './AxisLabel';
import { ChartTouchArea } from './ChartTouchArea';

const LABELED_HOURS = [0, 6, 12, 18];
/** Keeps an hour with one event distinct from an hour with none. */
const MIN_CELL_OPACITY = 0.18;

interface HourHeatMapProps {
  cells: HourCell[];
  selection: ChartSelection;
}

export function HourHeatMap({ cells, selection }: HourHeatMapProps) {
  const colors = useThemeColors();

  function getCellColor(eventCount: number) {
    if (eventCount === 0) return applyOpacity(colors.neutral, 0.1);
    return applyOpacity(
      colors.info,
      MIN_CELL_OPACITY + ((1 - MIN_CELL_OPACITY) * eventCount) / selection.maxCount,
    );
  }

  return (
    <View accessible role="img" aria-label={summarizeHourCells(cells)}>
      <View aria-hidden className="flex-row">
        <View className="w-4 justify-around">
          {MONDAY_FIRST_WEEKDAYS.map((weekday) => (
            <AxisLabel key={weekday} label={WEEKDAY_NAMES[weekday].charAt(0)} />
          ))}
        </View>
        <View className="flex-1">
          {MONDAY_FIRST_WEEKDAYS.map((weekday) => (
            <View key={weekday} className="h-5 flex-row">
              {cells
                .filter((cell) => cell.weekday === weekday)
                .map((cell) => (
                  <View
                    key={cell.hour}
                    style={[styles.cell, { backgroundColor: getCellColor(cell.eventCount) }]}
                  >
                    {cell === cells[selection.index] && (
                      <View className="absolute -inset-0.5 rounded-[5px] border-2 border-foreground" />
                    )}
                  </View>
                ))}
            </View>
          ))}
          <ChartTouchArea
            testID="heat-map"
            selection={selection}
            rowCount={MONDAY_FIRST_WEEKDAYS.length}
          />
        </View>
      </View>
      <View aria-hidden className="flex-row pl-4 pt-1">
        {LABELED_HOURS.map((hour) => (
          <AxisLabel key={hour} label={formatHour(hour)} className="flex-1" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, margin: 1, borderRadius: 3 },
});
