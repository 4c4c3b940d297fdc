import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import type { WeeklySlot } from '@/lib/arming/weekly-periods';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { MONDAY_FIRST_WEEKDAYS, WEEKDAY_NAMES } from '@/lib/time/calendar-dates';
import { MINUTE_MS } from '@/lib/time/durations';
import { formatInTimeZone } from '@/lib/time/site-time';
import { parseTimeOfDay } from '@/lib/time/time-of-day';
import { formatTimeRange } from '@/lib/time/time-of-day-range';

const MINUTES_PER_DAY = 24 * 60;
const LABEL_WIDTH = 44;
const GRID_LINE_TIMES = ['06:00', '12:00', '18:00'];
/** These widths center each inner label on its grid line. */
const AXIS_LABELS = [
  { text: '12 AM', className: 'w-[17%] text-left' },
  { text: '6 AM', className: 'w-[16%] text-center' },
  { text: '12 PM', className: 'w-[34%] text-center' },
  { text: '6 PM', className: 'w-[16%] text-center' },
  { text: '12 AM', className: 'w-[17%] text-right' },
];

function getPercentOfDay(time: string): number {
  return (parseTimeOfDay(time) / MINUTES_PER_DAY) * 100;
}

function DayBar({ slots, currentTime }: { slots: WeeklySlot[]; currentTime: string | null }) {
  return (
    <View className="h-[22px] flex-1 overflow-hidden rounded-md bg-muted">
      {GRID_LINE_TIMES.map((time) => (
        <View
          key={time}
          className="absolute h-full w-px bg-neutral/20"
          style={{ left: `${getPercentOfDay(time)}%` }}
        />
      ))}
      {slots.map(({ start, end }) => (
        <View
          key={start}
          className="absolute h-full min-w-0.5 rounded-md bg-success"
          style={{ left: `${getPercentOfDay(start)}%`, right: `${100 - getPercentOfDay(end)}%` }}
        />
      ))}
      {currentTime !== null && (
        <View
          className="absolute -ml-px h-full w-0.5 bg-foreground"
          style={{ left: `${getPercentOfDay(currentTime)}%` }}
        />
      )}
    </View>
  );
}

/** The armed hours of each day, with a mark at the site's current time. */
export function WeekBars({ slots }: { slots: WeeklySlot[] }) {
  const { timeZone } = useCurrentSite();
  const now = useNow(MINUTE_MS);
  const todayName = formatInTimeZone(now, timeZone, 'EEEE');
  const labelWidth =
    LABEL_WIDTH * Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);

  return (
    <View className="gap-2.5">
      {MONDAY_FIRST_WEEKDAYS.map((weekday) => {
        const name = WEEKDAY_NAMES[weekday];
        const isToday = name === todayName;
        const daySlots = slots.filter((slot) => slot.weekday === weekday);
        const hours = daySlots.map(formatTimeRange).join(' and ');
        return (
          <View
            key={weekday}
            accessible
            role="img"
            aria-label={hours ? `${name}, armed: ${hours}` : `${name}, not armed`}
            className="flex-row items-center"
          >
            <Text
              variant={isToday ? 'label' : 'body'}
              color={isToday ? 'default' : 'muted'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={{ width: labelWidth }}
            >
              {name.slice(0, 3)}
            </Text>
            <DayBar
              slots={daySlots}
              currentTime={isToday ? formatInTimeZone(now, timeZone, 'HH:mm') : null}
            />
          </View>
        );
      })}
      <View aria-hidden className="flex-row" style={{ marginLeft: labelWidth }}>
        {AXIS_LABELS.map(({ text, className }, index) => (
          <Text
            key={index}
            color="muted"
            maxFontSizeMultiplier={1}
            className={`text-[10px] leading-4 ${className}`}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}
