import type { TimeOfDayRange } from '@/lib/time/time-of-day-range';

import { AdaptiveRow } from './AdaptiveRow';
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
    <AdaptiveRow className="items-start">
      <TimeField
        label={startLabel}
        className="w-full shrink"
        hint={startHint}
        value={value.start}
        onChange={(start) => onChange({ start, end: value.end })}
      />
      <TimeField
        label={endLabel}
        className="w-full shrink"
        hint={endHint}
        error={endError}
        value={value.end}
        onChange={(end) => onChange({ start: value.start, end })}
      />
    </AdaptiveRow>
  );
}
