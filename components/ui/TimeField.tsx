import { useState } from 'react';

import { formatTimeOfDay } from '@/lib/time/time-of-day';

import { Button } from './Button';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { TimePicker, type TimePickerProps } from './TimePicker';

interface TimeFieldProps extends FieldProps, TimePickerProps {
  isDisabled?: boolean;
}

/** A field that opens a TimePicker in a sheet. */
export function TimeField({ value, onChange, minuteStep, ...fieldProps }: TimeFieldProps) {
  const [draft, setDraft] = useState<string | null>(null);

  function commitDraft() {
    if (draft !== null) onChange(draft);
    setDraft(null);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={formatTimeOfDay(value)}
        onPress={() => setDraft(value)}
      />
      <Sheet
        isOpen={draft !== null}
        onClose={() => setDraft(null)}
        title={fieldProps.label}
        isScrollable={false}
        footer={<Button label="Done" onPress={commitDraft} />}
      >
        <TimePicker value={draft ?? value} onChange={setDraft} minuteStep={minuteStep} />
      </Sheet>
    </>
  );
}
