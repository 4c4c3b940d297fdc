import { HOUR_MS, SECOND_MS } from '@/lib/time/durations';

import { RETENTION_MS, type TimeRange } from './time-range';

const MIN_CLIP_DURATION_MS = 10 * SECOND_MS;
export const MAX_CLIP_DURATION_MS = HOUR_MS;

/** Returns `durationMs` from `from`, moved back as far as it would otherwise reach past `now`. */
export function createClipRange(from: number, durationMs: number, now: number): TimeRange {
  const to = Math.floor(Math.min(from + durationMs, now) / SECOND_MS) * SECOND_MS;
  return { from: to - durationMs, to };
}

export function isValidClipRange({ from, to }: TimeRange, now: number): boolean {
  const durationMs = to - from;
  return (
    from >= now - RETENTION_MS &&
    to <= now &&
    durationMs >= MIN_CLIP_DURATION_MS &&
    durationMs <= MAX_CLIP_DURATION_MS
  );
}
