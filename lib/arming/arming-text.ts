import type { ArmingException, ArmingSchedule, Site } from '@/lib/api/types';
import { formatCount } from '@/lib/format-count';
import { formatCalendarDate } from '@/lib/time/calendar-dates';
import { DAY_MS } from '@/lib/time/durations';
import { formatInTimeZone, formatZoneAbbreviation } from '@/lib/time/site-time';
import { formatTimeOfDay } from '@/lib/time/time-of-day';
import { ALL_DAY, formatTimeRange } from '@/lib/time/time-of-day-range';

import { ALWAYS_ARMED_SLOTS, isSameWeek } from './weekly-periods';

type ArmedState = Pick<Site, 'armed' | 'armedChangesAt'>;

const ARMED_APPEARANCE = { label: 'Armed', icon: 'armed', tone: 'success' } as const;
const DISARMED_APPEARANCE = { label: 'Disarmed', icon: 'disarmed', tone: 'neutral' } as const;

export function getArmedAppearance(isArmed: boolean) {
  return isArmed ? ARMED_APPEARANCE : DISARMED_APPEARANCE;
}

function getChangePatterns(remainingMs: number) {
  if (Math.abs(remainingMs) < DAY_MS) return { short: 'h:mm a', long: 'h:mm a' };
  if (Math.abs(remainingMs) < 6 * DAY_MS) return { short: 'EEE', long: 'EEE h:mm a' };
  return { short: 'MMM d', long: 'MMM d, h:mm a' };
}

/** A cached state whose change time has passed is described in the past tense, without color. */
export function describeArmedState(
  { armed, armedChangesAt }: ArmedState,
  timeZone: string,
  now: number,
) {
  const { label, icon, tone } = getArmedAppearance(armed);
  if (armedChangesAt === null) {
    return { icon, tone, summary: label, title: `${label} now`, detail: 'No change is scheduled' };
  }
  const remainingMs = Date.parse(armedChangesAt) - now;
  const patterns = getChangePatterns(remainingMs);
  const formatChange = (pattern: string) => formatInTimeZone(armedChangesAt, timeZone, pattern);
  const pastLabel = remainingMs < 0 ? `Was ${label.toLowerCase()}` : null;
  return {
    icon,
    tone: pastLabel ? DISARMED_APPEARANCE.tone : tone,
    summary: `${pastLabel ?? label} until ${formatChange(patterns.short).replace(':00', '')}`,
    title: pastLabel ?? `${label} now`,
    detail: `Until ${formatChange(patterns.long)} ${formatZoneAbbreviation(armedChangesAt, timeZone)}`,
  };
}

/** The exceptions that the owner added by date, without "Arm now" and "Disarm for". */
export function listDatedExceptions({ exceptions }: ArmingSchedule): ArmingException[] {
  return exceptions.filter(({ isOverride }) => !isOverride);
}

function summarizeWeek({ slots, afterHoursSlots }: ArmingSchedule): string {
  if (slots.length === 0) return 'No armed hours';
  if (isSameWeek(slots, ALWAYS_ARMED_SLOTS)) return 'Always armed';
  return isSameWeek(slots, afterHoursSlots) ? 'After hours' : 'Custom hours';
}

/** Returns "After hours · 2 exceptions". */
export function summarizeSchedule(schedule: ArmingSchedule): string {
  const exceptionCount = listDatedExceptions(schedule).length;
  const exceptionText = exceptionCount > 0 ? ` · ${formatCount(exceptionCount, 'exception')}` : '';
  return summarizeWeek(schedule) + exceptionText;
}

/** Returns "Mar 26 to Mar 29" or "Mar 19, 6:00 PM to 11:00 PM", with any year that is not that of `today`. */
export function formatExceptionPeriod(
  { from, to, startTime, endTime }: ArmingException,
  today: string,
): string {
  function formatBound(date: string, time: string | null = null) {
    const pattern = date.slice(0, 4) === today.slice(0, 4) ? 'MMM d' : 'MMM d, yyyy';
    return formatCalendarDate(date, pattern) + (time ? `, ${formatTimeOfDay(time)}` : '');
  }
  if (from !== to) return `${formatBound(from, startTime)} to ${formatBound(to, endTime)}`;
  if (!startTime && !endTime) return formatBound(from);
  const range = { start: startTime ?? ALL_DAY.start, end: endTime ?? ALL_DAY.end };
  return `${formatBound(from)}, ${formatTimeRange(range)}`;
}
