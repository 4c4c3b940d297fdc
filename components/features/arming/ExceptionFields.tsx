import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { DateRangeField } from '@/components/ui/DateRangeField';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeRangeFields } from '@/components/ui/TimeRangeFields';
import type { ExceptionForm } from '@/hooks/arming/useExceptionForm';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import { getArmedAppearance } from '@/lib/arming/arming-text';
import { formatCalendarDate } from '@/lib/time/calendar-dates';
import { MINUTE_MS } from '@/lib/time/durations';
import { getSiteDate } from '@/lib/time/site-time';
import { getEndDate } from '@/lib/validation/arming-exception';

const STATE_LABEL = 'Keep the site';
const STATE_OPTIONS = [
  { value: 'armed', ...getArmedAppearance(true) },
  { value: 'disarmed', ...getArmedAppearance(false), tone: 'warning' },
] as const;

export function ExceptionFields({ form }: { form: ExceptionForm }) {
  const { values, errors, updateValues } = form;
  const today = getSiteDate(useNow(MINUTE_MS), useCurrentSite().timeZone);
  const formatDayHint = (date: string) =>
    date ? formatCalendarDate(date, 'EEE, MMM d') : undefined;

  return (
    <>
      <Field
        label={STATE_LABEL}
        hint={
          values.armed
            ? 'Alerts are sent, whatever the weekly schedule says.'
            : 'No alerts are sent. Cameras keep recording.'
        }
      >
        <ChoiceTiles
          label={STATE_LABEL}
          options={STATE_OPTIONS}
          value={values.armed ? 'armed' : 'disarmed'}
          onChange={(state) =>
            updateValues({ armed: state === 'armed', isBusinessClosed: state === 'armed' })
          }
        />
      </Field>
      <FormTextField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder={values.armed ? 'Thanksgiving' : 'Night inventory'}
        returnKeyType="done"
      />
      <DateRangeField
        label="Days"
        today={today}
        minDate={today}
        value={values.from ? { from: values.from, to: values.to } : null}
        error={(errors.from ?? errors.to)?.message}
        onChange={updateValues}
      />
      <SwitchRow
        variant="plain"
        title="All day"
        value={values.isAllDay}
        onChange={(isAllDay) => updateValues({ isAllDay })}
      />
      {!values.isAllDay && (
        <TimeRangeFields
          value={{ start: values.startTime, end: values.endTime }}
          startHint={formatDayHint(values.from)}
          endHint={formatDayHint(getEndDate(values))}
          endError={errors.endTime?.message}
          onChange={({ start, end }) => updateValues({ startTime: start, endTime: end })}
        />
      )}
      {values.armed && (
        <SwitchRow
          variant="plain"
          title="Business is closed"
          subtitle="Counts as after hours, so any person is an intrusion."
          value={values.isBusinessClosed}
          onChange={(isBusinessClosed) => updateValues({ isBusinessClosed })}
        />
      )}
    </>
  );
}
