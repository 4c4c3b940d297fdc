import { useState } from 'react';

import { formatCalendarDate } from '@/lib/time/calendar-dates';

import { Calendar, type CalendarLimits } from './Calendar';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface DateFieldProps extends FieldProps, CalendarLimits {
  /** yyyy-MM-dd. */
  value: string;
  onChange: (value: string) => void;
  isDisabled?: boolean;
}

/** A field that opens a Calendar in a sheet. */
export function DateField({
  value,
  onChange,
  today,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar"
        valueText={formatCalendarDate(value, 'EEE, MMM d, yyyy')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={fieldProps.label}>
        <Calendar
          today={today}
          minDate={minDate}
          maxDate={maxDate}
          selection={{ from: value, to: value }}
          onSelectDate={(date) => {
            onChange(date);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
