import { Pressable, View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { formatHour, type HourCell } from '@/lib/insights/hourly-activity';
import { applyOpacity } from '@/lib/theme/colors';
import { MONDAY_FIRST_WEEKDAYS, WEEKDAY_NAMES } from '@/lib/time/calendar-dates';

import { AxisLabel } from './AxisLabel';

const LABELED_HOURS = [0, 6, 12, 18];
/** Keeps an hour with one event distinct from an hour with none. */
const MIN_CELL_OPACITY = 0.18;

interface HourHeatMapProps {
  hourlyCounts: number[][];
  maxCount: number;
  /** Read by screen readers instead of the 168 cells. */
  summary: string;
  onPressCell: (cell: HourCell) => void;
}

export function HourHeatMap({ hourlyCounts, maxCount, summary, onPressCell }: HourHeatMapProps) {
  const colors = useThemeColors();

  function getCellColor(eventCount: number) {
    if (eventCount === 0) return applyOpacity(colors.neutral, 0.1);
    return applyOpacity(
      colors.info,
      MIN_CELL_OPACITY + ((1 - MIN_CELL_OPACITY) * eventCount) / maxCount,
    );
  }

  return (
    <View accessible role="img" aria-label={summary}>
      {MONDAY_FIRST_WEEKDAYS.map((weekday) => (
        <View key={weekday} aria-hidden className="flex-row items-center">
          <AxisLabel label={WEEKDAY_NAMES[weekday].charAt(0)} className="w-4" />
          {hourlyCounts[weekday]?.map((eventCount, hour) => (
            <Pressable
              key={hour}
              testID={`hour-cell-${weekday}-${hour}`}
              tabIndex={-1}
              onPress={() => onPressCell({ weekday, hour, eventCount })}
              className="h-[18px] flex-1 p-px active:opacity-40"
            >
              <View
                className="flex-1 rounded-[3px]"
                style={{ backgroundColor: getCellColor(eventCount) }}
              />
            </Pressable>
          ))}
        </View>
      ))}
      <View aria-hidden className="flex-row pl-4 pt-1">
        {LABELED_HOURS.map((hour) => (
          <AxisLabel key={hour} label={formatHour(hour)} className="flex-1" />
        ))}
      </View>
    </View>
  );
}
