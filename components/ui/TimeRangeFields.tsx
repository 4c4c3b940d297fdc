import { View } from 'react-native';

import type { TimeOfDayRange } from '@/lib/time/time-of-day-range';

import { TimeField } from './TimeField';

interface TimeRangeFieldsProps {
  value: TimeOfDayRange;
  onChange: (value: TimeOfDayRange) => void;
  startLabel?: string;
  endLabel?: string;
  startHint?: string;
  endHint?: string;
  endError?: string;
}

export function TimeRangeFields({
  value,
  onChange,
  startLabel = 'From',
  endLabel = 'Until',
  startHint,
  endHint,
  endError,
}: TimeRangeFieldsProps) {
  return (
    <View className="flex-row gap-3">
      <TimeField
        label={startLabel}
        className="flex-1"
        hint={startHint}
        value={value.start}
        onChange={(start) => onChange({ start, end: value.end })}
      />
      <TimeField
        label={endLabel}
        className="flex-1"
        hint={endHint}
        error={endError}
        value={value.end}
        onChange={(end) => onChange({ start: value.start, end })}
      />
    </View>
  );
}
