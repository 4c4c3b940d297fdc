// The timeline is drawn in pages, as a map is in tiles. A page has a fixed time range, so panning
// and pinching only move and stretch pages, and each page's data is fetched once.
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { formatInTimeZone, getUtcOffsetMs } from '@/lib/time/site-time';

import type { TimeRange } from './time-range';

interface ZoomLevel {
  labelIntervalMs: number;
  tickIntervalMs: number;
}

const COARSEST_LEVEL: ZoomLevel = { labelIntervalMs: DAY_MS, tickIntervalMs: 3 * HOUR_MS };
const ZOOM_LEVELS: readonly ZoomLevel[] = [
  { labelIntervalMs: MINUTE_MS, tickIntervalMs: 10 * SECOND_MS },
  { labelIntervalMs: 2 * MINUTE_MS, tickIntervalMs: 20 * SECOND_MS },
  { labelIntervalMs: 5 * MINUTE_MS, tickIntervalMs: MINUTE_MS },
  { labelIntervalMs: 10 * MINUTE_MS, tickIntervalMs: MINUTE_MS },
  { labelIntervalMs: 30 * MINUTE_MS, tickIntervalMs: 5 * MINUTE_MS },
  { labelIntervalMs: HOUR_MS, tickIntervalMs: 10 * MINUTE_MS },
  { labelIntervalMs: 3 * HOUR_MS, tickIntervalMs: 30 * MINUTE_MS },
  { labelIntervalMs: 6 * HOUR_MS, tickIntervalMs: HOUR_MS },
  { labelIntervalMs: 12 * HOUR_MS, tickIntervalMs: 2 * HOUR_MS },
  COARSEST_LEVEL,
];

export const MIN_LABEL_SPACING = 72;
const LABELS_PER_PAGE = 8;

export const MIN_MS_PER_POINT = MINUTE_MS / (2 * MIN_LABEL_SPACING);
export const MAX_MS_PER_POINT = DAY_MS / MIN_LABEL_SPACING;
export const DEFAULT_MS_PER_POINT = 7.5 * SECOND_MS;

/** Returns the index of the finest level whose labels do not overlap. */
export function getZoomLevelIndex(msPerPoint: number): number {
  'worklet';
  return ZOOM_LEVELS.findIndex((level) => level.labelIntervalMs / msPerPoint >= MIN_LABEL_SPACING);
}

export function getZoomLevel(levelIndex: number): ZoomLevel {
  return ZOOM_LEVELS[levelIndex] ?? COARSEST_LEVEL;
}

function getPageDuration(levelIndex: number): number {
  return getZoomLevel(levelIndex).labelIntervalMs * LABELS_PER_PAGE;
}

export function getPageIndex(levelIndex: number, time: number): number {
  return Math.floor(time / getPageDuration(levelIndex));
}

export function getPage(levelIndex: number, pageIndex: number): TimeRange {
  const durationMs = getPageDuration(levelIndex);
  return { from: pageIndex * durationMs, to: (pageIndex + 1) * durationMs };
}

/** Lists the pages that fill a timeline `width` points wide, wherever in its page the center is. */
export function listPageIndexes(centerPageIndex: number, width: number): number[] {
  const countPerSide = Math.ceil(width / (LABELS_PER_PAGE * MIN_LABEL_SPACING));
  return Array.from(
    { length: 2 * countPerSide + 1 },
    (_, index) => centerPageIndex - countPerSide + index,
  );
}

interface Tick {
  time: number;
  label: string | null;
}

/** Lists the ticks of `page` at round site times. An hour that the site repeats has its ticks twice. */
export function listTicks(page: TimeRange, level: ZoomLevel, timeZone: string): Tick[] {
  const offsets = new Set([page.from, page.to].map((time) => getUtcOffsetMs(time, timeZone)));
  const ticks: Tick[] = [];
  for (const offsetMs of offsets) {
    const firstTime =
      Math.ceil((page.from + offsetMs) / level.tickIntervalMs) * level.tickIntervalMs - offsetMs;
    for (let time = firstTime; time < page.to; time += level.tickIntervalMs) {
      if (offsets.size > 1 && getUtcOffsetMs(time, timeZone) !== offsetMs) continue;
      const pattern = getLabelPattern(time + offsetMs, level);
      ticks.push({ time, label: pattern && formatInTimeZone(time, timeZone, pattern) });
    }
  }
  return ticks;
}

function getLabelPattern(wallTime: number, { labelIntervalMs }: ZoomLevel): string | null {
  if (wallTime % labelIntervalMs !== 0) return null;
  if (wallTime % DAY_MS === 0) return 'MMM d';
  return labelIntervalMs < HOUR_MS ? 'h:mm' : 'h a';
}

/** Returns the position of `time` in `page` as a percentage. */
export function getPagePercent(time: number, page: TimeRange): number {
  return (100 * (time - page.from)) / (page.to - page.from);
}
