import { View } from 'react-native';

import { TimeField } from '@/components/ui/TimeField';
import type { TimeRange } from '@/lib/arming/weekly-periods';

interface TimeRangeFieldsProps {
  value: TimeRange;
  onChange: (value: TimeRange) => void;
  startHint?: string;
  endHint?: string;
  endError?: string;
}

export function TimeRangeFields({
  value,
  onChange,
  startHint,
  endHint,
  endError,
}: TimeRangeFieldsProps) {
  return (
    <View className="flex-row gap-3">
      <TimeField
        label="From"
        className="flex-1"
        hint={startHint}
        value={value.start}
        onChange={(start) => onChange({ start, end: value.end })}
      />
      <TimeField
        label="Until"
        className="flex-1"
        hint={endHint}
        error={endError}
        value={value.end}
        onChange={(end) => onChange({ start: value.start, end })}
      />
    </View>
  );
}
