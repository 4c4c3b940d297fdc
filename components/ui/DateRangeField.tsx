import { useState } from 'react';

import { formatDateRange } from '@/lib/time/calendar-dates';

import { Button } from './Button';
import { DateRangePicker, type DateRangePickerProps } from './DateRangePicker';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface DateRangeFieldProps extends FieldProps, DateRangePickerProps {
  isDisabled?: boolean;
}

/** A field that opens a DateRangePicker in a sheet. */
export function DateRangeField({
  value,
  onChange,
  today,
  minDate,
  maxDate,
  ...fieldProps
}: DateRangeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(value);

  function openPicker() {
    setDraft(value);
    setIsOpen(true);
  }

  function commitDraft() {
    if (draft) onChange(draft);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        placeholder="Choose dates"
        valueText={value && formatDateRange(value)}
        onPress={openPicker}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        subtitle="Tap one day, or the first day and then the last."
        footer={<Button label="Done" isDisabled={draft === null} onPress={commitDraft} />}
      >
        <DateRangePicker
          value={draft}
          onChange={setDraft}
          today={today}
          minDate={minDate}
          maxDate={maxDate}
        />
      </Sheet>
    </>
  );
}
