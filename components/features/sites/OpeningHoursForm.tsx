import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TimeRangeFields } from '@/components/ui/TimeRangeFields';
import { WeekdayField } from '@/components/ui/WeekdayField';
import {
  BUSINESS_DAY_NAMES,
  BUSINESS_DAYS,
  DEFAULT_OPENING_RANGE,
  type BusinessDay,
} from '@/lib/sites/business-hours';
import { ALL_DAY, isAllDay, isOvernight, type TimeOfDayRange } from '@/lib/time/time-of-day-range';

const DAY_OPTIONS = BUSINESS_DAYS.map((value) => ({ value, name: BUSINESS_DAY_NAMES[value] }));

const MODE_OPTIONS = [
  { value: 'range', label: 'Open' },
  { value: 'allDay', label: '24 hours' },
  { value: 'closed', label: 'Closed' },
] as const;

function getMode(range: TimeOfDayRange | null): (typeof MODE_OPTIONS)[number]['value'] {
  if (range === null) return 'closed';
  return isAllDay(range) ? 'allDay' : 'range';
}

interface OpeningHoursFormProps {
  initialDay: BusinessDay;
  initialRange: TimeOfDayRange | null;
  onSubmit: (days: BusinessDay[], range: TimeOfDayRange | null) => void;
}

/** Sets the same opening hours for one or more days. */
export function OpeningHoursForm({ initialDay, initialRange, onSubmit }: OpeningHoursFormProps) {
  const [days, setDays] = useState([initialDay]);
  const [mode, setMode] = useState(getMode(initialRange));
  const [range, setRange] = useState(
    initialRange && mode === 'range' ? initialRange : DEFAULT_OPENING_RANGE,
  );

  const rangeError =
    mode === 'range' && range.start === range.end ? 'Choose a different time.' : undefined;

  return (
    <>
      <WeekdayField options={DAY_OPTIONS} value={days} onChange={setDays} />
      <SegmentedControl
        label="Open or closed"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {mode === 'range' && (
        <TimeRangeFields
          value={range}
          startLabel="Opens"
          endLabel="Closes"
          endHint={isOvernight(range) ? 'The next day' : undefined}
          endError={rangeError}
          onChange={setRange}
        />
      )}
      <Button
        label="Set hours"
        isDisabled={days.length === 0 || rangeError !== undefined}
        onPress={() => onSubmit(days, { range, allDay: ALL_DAY, closed: null }[mode])}
      />
    </>
  );
}
