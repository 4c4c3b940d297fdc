import { DAY_MS } from '@/lib/time/durations';

export const RETENTION_DAYS = 90;
export const RETENTION_MS = RETENTION_DAYS * DAY_MS;

/** `[from, to)` in epoch milliseconds. */
export interface TimeRange {
  from: number;
  to: number;
}

export function serializeTime(time: number): string {
  return new Date(time).toISOString();
}

export function serializeRange({ from, to }: TimeRange) {
  return { from: serializeTime(from), to: serializeTime(to) };
}

/** Joins ranges that are less than `minGapMs` apart. `ranges` are sorted by `from`. */
export function mergeRanges(ranges: readonly TimeRange[], minGapMs: number): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { from, to } of ranges) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && from < lastRange.to + minGapMs) lastRange.to = Math.max(lastRange.to, to);
    else mergedRanges.push({ from, to });
  }
  return mergedRanges;
}
