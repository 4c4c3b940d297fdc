import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TimeRangeFields } from '@/components/ui/TimeRangeFields';
import { WeekdayField } from '@/components/ui/WeekdayField';
import type { WeeklyPeriod } from '@/lib/arming/weekly-periods';
import { MONDAY_FIRST_WEEKDAYS, WEEKDAY_NAMES } from '@/lib/time/calendar-dates';
import { ALL_DAY, isAllDay, isOvernight, type TimeOfDayRange } from '@/lib/time/time-of-day-range';

export const DEFAULT_RANGE: TimeOfDayRange = { start: '18:00', end: '08:00' };

const DAY_OPTIONS = MONDAY_FIRST_WEEKDAYS.map((value) => ({ value, name: WEEKDAY_NAMES[value] }));
const MODE_OPTIONS = [
  { value: 'range', label: 'Set hours' },
  { value: 'allDay', label: 'All day' },
] as const;

interface PeriodFormProps {
  initialPeriod: WeeklyPeriod;
  isSaving: boolean;
  onSave: (period: WeeklyPeriod) => void;
  onRemove?: () => void;
}

export function PeriodForm({ initialPeriod, isSaving, onSave, onRemove }: PeriodFormProps) {
  const [weekdays, setWeekdays] = useState(initialPeriod.weekdays);
  const [mode, setMode] = useState(isAllDay(initialPeriod) ? 'allDay' : 'range');
  const [range, setRange] = useState(isAllDay(initialPeriod) ? DEFAULT_RANGE : initialPeriod);
  const period = { ...(mode === 'allDay' ? ALL_DAY : range), weekdays };
  const isEmptyRange = period.start === period.end;

  return (
    <>
      <WeekdayField<number> options={DAY_OPTIONS} value={weekdays} onChange={setWeekdays} />
      <SegmentedControl label="Hours" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {mode === 'range' && (
        <TimeRangeFields
          value={range}
          endHint={isOvernight(range) ? 'The next day' : undefined}
          endError={isEmptyRange ? 'Choose a different time.' : undefined}
          onChange={setRange}
        />
      )}
      <View className="gap-2">
        <Button
          label="Save hours"
          isDisabled={weekdays.length === 0 || isEmptyRange}
          isLoading={isSaving}
          onPress={() => onSave(period)}
        />
        {onRemove && (
          <Button
            label="Remove these hours"
            variant="dangerOutline"
            isDisabled={isSaving}
            onPress={onRemove}
          />
        )}
      </View>
    </>
  );
}
