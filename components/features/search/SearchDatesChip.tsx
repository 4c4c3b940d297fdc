import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateRangePicker } from '@/components/ui/DateRangePicker';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import { addCalendarDays, formatDateRange, type DateRange } from '@/lib/time/calendar-dates';
import { MINUTE_MS } from '@/lib/time/durations';
import { getSiteDate } from '@/lib/time/site-time';
import { RETENTION_DAYS } from '@/lib/video/time-range';

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: '7 days', dayCount: 7 },
  { label: '30 days', dayCount: 30 },
];

interface SearchDatesChipProps {
  /** The dates of the next question. */
  dates: DateRange | null;
  onChangeDates: (dates: DateRange | null) => void;
  /** Repeats the latest search for other dates. Absent if there is none to repeat. */
  onRepeatSearch?: (dates: DateRange) => void;
}

export function SearchDatesChip({ dates, onChangeDates, onRepeatSearch }: SearchDatesChipProps) {
  const today = getSiteDate(useNow(MINUTE_MS), useCurrentSite().timeZone);
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<DateRange>({ from: today, to: today });

  function commitDraft(onCommit: (dates: DateRange) => void) {
    setIsOpen(false);
    onCommit(draft);
  }

  return (
    <>
      {dates ? (
        <Chip
          isSelected
          icon="close"
          label={formatDateRange(dates)}
          accessibilityLabel={`Remove dates, ${formatDateRange(dates)}`}
          onPress={() => onChangeDates(null)}
        />
      ) : (
        <Chip icon="calendar" label="Dates" onPress={() => setIsOpen(true)} />
      )}
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Dates to search"
        subtitle="Tap one day, or the first day and then the last."
        footer={
          <>
            {onRepeatSearch && (
              <Button
                label={`Search ${formatDateRange(draft)}`}
                onPress={() => commitDraft(onRepeatSearch)}
              />
            )}
            <Button
              label="Use for my next question"
              variant={onRepeatSearch ? 'outline' : 'primary'}
              onPress={() => commitDraft(onChangeDates)}
            />
          </>
        }
      >
        <View className="-mb-3 flex-row flex-wrap gap-x-2">
          {PRESETS.map(({ label, dayCount }) => {
            const from = addCalendarDays(today, 1 - dayCount);
            const isSelected = draft.from === from && draft.to === today;
            return (
              <Chip
                key={label}
                role="radio"
                label={label}
                isSelected={isSelected}
                onPress={() => setDraft({ from, to: today })}
              />
            );
          })}
        </View>
        <DateRangePicker
          value={draft}
          onChange={setDraft}
          today={today}
          minDate={addCalendarDays(today, -RETENTION_DAYS)}
          maxDate={today}
        />
      </Sheet>
    </>
  );
}
