import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { TimePicker } from '@/components/ui/TimePicker';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import { MINUTE_MS } from '@/lib/time/durations';
import {
  formatInTimeZone,
  formatSiteTimeWithZone,
  getSiteDate,
  listSiteInstants,
  parseSiteDateTime,
} from '@/lib/time/site-time';
import { RETENTION_DAYS, RETENTION_MS } from '@/lib/video/time-range';

interface JumpToTimeSheetProps {
  /** The selected time, in epoch milliseconds. Null closes the sheet. */
  time: number | null;
  onChange: (time: number | null) => void;
  onConfirm: (time: number) => void;
}

export function JumpToTimeSheet({ time, onChange, onConfirm }: JumpToTimeSheetProps) {
  function confirmTime() {
    if (time !== null) onConfirm(time);
    onChange(null);
  }

  return (
    <Sheet
      isOpen={time !== null}
      onClose={() => onChange(null)}
      title="Jump to"
      subtitle={`Any time in the last ${RETENTION_DAYS} days`}
      footer={<Button icon="play" label="Watch" onPress={confirmTime} />}
    >
      {time !== null && <DateTimeFields time={time} onChange={onChange} />}
    </Sheet>
  );
}

function DateTimeFields({ time, onChange }: { time: number; onChange: (time: number) => void }) {
  const { timeZone } = useCurrentSite();
  const now = useNow(MINUTE_MS);
  const today = getSiteDate(now, timeZone);
  const date = getSiteDate(time, timeZone);
  const timeOfDay = formatInTimeZone(time, timeZone, 'HH:mm');
  const instants = listSiteInstants(date, timeOfDay, timeZone);
  return (
    <>
      <DateField
        label="Date"
        value={date}
        today={today}
        minDate={getSiteDate(now - RETENTION_MS, timeZone)}
        maxDate={today}
        onChange={(newDate) => onChange(parseSiteDateTime(newDate, timeOfDay, timeZone))}
      />
      <TimePicker
        value={timeOfDay}
        minuteStep={1}
        onChange={(newTime) => onChange(parseSiteDateTime(date, newTime, timeZone))}
      />
      {instants.length > 1 && (
        <Field label="Clocks went back, so this time came twice">
          <SegmentedControl
            label="Repeated time"
            options={instants.map((value) => ({
              value,
              label: formatSiteTimeWithZone(value, timeZone),
            }))}
            value={time - (time % MINUTE_MS)}
            onChange={onChange}
          />
        </Field>
      )}
    </>
  );
}
