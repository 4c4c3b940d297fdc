import { formatCount } from '@/lib/format-count';

import type { Instant } from './site-time';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats a clip length or a countdown as "0:24" or "1:42:10". Negative values give "0:00". */
export function formatClockDuration(durationMs: number): string {
  const totalSeconds = Math.max(Math.floor(durationMs / SECOND_MS), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Formats a duration in its largest whole unit, such as "24 seconds" or "3 hours". */
export function formatDuration(durationMs: number): string {
  if (durationMs >= DAY_MS) return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  if (durationMs >= HOUR_MS) return formatCount(Math.floor(durationMs / HOUR_MS), 'hour');
  if (durationMs >= MINUTE_MS) return formatCount(Math.floor(durationMs / MINUTE_MS), 'minute');
  return formatCount(Math.floor(durationMs / SECOND_MS), 'second');
}

/** Formats the length of an event, such as "24 seconds" or "1 minute 30 seconds". */
export function formatMinutesAndSeconds(durationMs: number): string {
  const remainderMs = durationMs % MINUTE_MS;
  const hasBothUnits = durationMs > MINUTE_MS && durationMs < HOUR_MS && remainderMs >= SECOND_MS;
  return (hasBothUnits ? [durationMs, remainderMs] : [durationMs]).map(formatDuration).join(' ');
}

/** Returns "just now" or "5 minutes ago". */
export function formatAge(instant: Instant, now: number): string {
  const ageMs = now - new Date(instant).getTime();
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}
