import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TimeField } from '@/components/ui/TimeField';
import {
  ALL_DAY_HOURS,
  BUSINESS_DAY_NAMES,
  BUSINESS_DAYS,
  DEFAULT_OPENING_HOURS,
  isOpenAllDay,
  isOvernight,
  type BusinessDay,
  type OpeningHours,
} from '@/lib/sites/business-hours';
import { WeekdayField } from '@/components/ui/WeekdayField';

const DAY_OPTIONS = BUSINESS_DAYS.map((value) => ({ value, name: BUSINESS_DAY_NAMES[value] }));

const MODE_OPTIONS = [
  { value: 'range', label: 'Open' },
  { value: 'allDay', label: '24 hours' },
  { value: 'closed', label: 'Closed' },
] as const;

function getMode(hours: OpeningHours | null): (typeof MODE_OPTIONS)[number]['value'] {
  if (hours === null) return 'closed';
  return isOpenAllDay(hours) ? 'allDay' : 'range';
}

interface OpeningHoursFormProps {
  initialDay: BusinessDay;
  initialHours: OpeningHours | null;
  onSubmit: (days: BusinessDay[], hours: OpeningHours | null) => void;
}

/** Sets the same opening hours for one or more days. */
export function OpeningHoursForm({ initialDay, initialHours, onSubmit }: OpeningHoursFormProps) {
  const [days, setDays] = useState([initialDay]);
  const [mode, setMode] = useState(getMode(initialHours));
  const [range, setRange] = useState(
    initialHours && mode === 'range' ? initialHours : DEFAULT_OPENING_HOURS,
  );

  const rangeError =
    mode === 'range' && range.open === range.close ? 'Choose a different time.' : undefined;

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
        <View className="flex-row gap-3">
          <TimeField
            label="Opens"
            className="flex-1"
            value={range.open}
            onChange={(open) => setRange({ ...range, open })}
          />
          <TimeField
            label="Closes"
            className="flex-1"
            hint={isOvernight(range) ? 'The next day' : undefined}
            error={rangeError}
            value={range.close}
            onChange={(close) => setRange({ ...range, close })}
          />
        </View>
      )}
      <Button
        label="Set hours"
        isDisabled={days.length === 0 || rangeError !== undefined}
        onPress={() => onSubmit(days, { range, allDay: ALL_DAY_HOURS, closed: null }[mode])}
      />
    </>
  );
}
