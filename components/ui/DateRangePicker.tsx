import { useState } from 'react';

import type { DateRange } from '@/lib/time/calendar-dates';

import { Calendar, type CalendarLimits } from './Calendar';

export interface DateRangePickerProps extends CalendarLimits {
  value: DateRange | null;
  onChange: (value: DateRange) => void;
}

/** A Calendar on which one press selects a day, and the next extends it in either direction. */
export function DateRangePicker({ value, onChange, ...limits }: DateRangePickerProps) {
  const [anchorDate, setAnchorDate] = useState<string | null>(null);

  function selectDate(date: string) {
    const otherDate = anchorDate ?? date;
    onChange(date < otherDate ? { from: date, to: otherDate } : { from: otherDate, to: date });
    setAnchorDate(anchorDate === null ? date : null);
  }

  return <Calendar {...limits} selection={value} onSelectDate={selectDate} />;
}
