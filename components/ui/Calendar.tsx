import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { playHaptic } from '@/lib/haptics';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { mergeClasses } from '@/lib/theme/merge-classes';
import {
  addCalendarMonths,
  formatCalendarDate,
  getMonthStart,
  listMonthWeeks,
  WEEKDAY_NAMES,
  type DateRange,
} from '@/lib/time/calendar-dates';

import { IconButton } from './IconButton';
import { Text } from './Text';

/** Dates are yyyy-MM-dd, and the limits are inclusive. */
export interface CalendarLimits {
  /** The current date in the relevant time zone. */
  today: string;
  minDate?: string;
  maxDate?: string;
}

interface CalendarProps extends CalendarLimits {
  /** For a single date, `from` equals `to`. */
  selection: DateRange | null;
  onSelectDate: (date: string) => void;
}

function CalendarDay({
  date,
  selection,
  onSelectDate,
  today,
  minDate = date,
  maxDate = date,
}: CalendarProps & { date: string }) {
  const isDisabled = date < minDate || date > maxDate;
  const isSelected = selection !== null && date >= selection.from && date <= selection.to;
  const isEndpoint = date === selection?.from || date === selection?.to;
  const unselectedColor = date === today ? 'info' : 'default';
  return (
    <Pressable
      role="button"
      aria-label={formatCalendarDate(date, 'EEEE, MMMM d, yyyy')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onSelectDate(date);
      }}
      className={mergeClasses(
        'h-11 flex-1 items-center justify-center bg-card active:opacity-60',
        isSelected && 'bg-muted',
        isEndpoint && 'bg-primary',
        date === selection?.from && 'rounded-l-xl',
        date === selection?.to && 'rounded-r-xl',
        isDisabled && 'opacity-30',
      )}
    >
      <Text
        isTabular
        variant={isEndpoint || date === today ? 'heading' : 'bodyLarge'}
        color={isEndpoint ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatCalendarDate(date, 'd')}
      </Text>
    </Pressable>
  );
}

/** A month grid with buttons for the previous and the next month. */
export function Calendar(props: CalendarProps) {
  const { selection, today, minDate, maxDate } = props;
  const [monthStart, setMonthStart] = useState(getMonthStart(selection?.from ?? today));
  const nextMonthStart = addCalendarMonths(monthStart, 1);
  return (
    // The negative margin makes a day 44 points wide in a sheet of 320.
    <View className="-mx-3.5 gap-0.5">
      <View className="flex-row items-center">
        <IconButton
          icon="chevronLeft"
          label="Previous month"
          isDisabled={minDate !== undefined && monthStart <= minDate}
          onPress={() => setMonthStart(addCalendarMonths(monthStart, -1))}
        />
        <Text
          variant="heading"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          className="flex-1 text-center"
        >
          {formatCalendarDate(monthStart, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevronRight"
          label="Next month"
          isDisabled={maxDate !== undefined && nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden className="flex-row py-1">
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="flex-1 text-center font-medium"
          >
            {name.slice(0, 3)}
          </Text>
        ))}
      </View>
      {listMonthWeeks(monthStart).map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((date, weekday) =>
            date === null ? (
              <View key={weekday} className="h-11 flex-1" />
            ) : (
              <CalendarDay key={date} {...props} date={date} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
