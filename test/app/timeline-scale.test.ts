import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { arrangeTileRows } from '@/lib/video/camera-grid';
import { createClipRange, isValidClipRange } from '@/lib/video/clip-range';
import {
  getZoomLevel,
  getZoomLevelIndex,
  listTicks,
  MAX_MS_PER_POINT,
  MIN_MS_PER_POINT,
} from '@/lib/video/timeline-scale';

function listLabels(from: string, to: string, intervalMs: number, timeZone: string) {
  const page = { from: Date.parse(from), to: Date.parse(to) };
  const level = { labelIntervalMs: intervalMs, tickIntervalMs: intervalMs };
  return listTicks(page, level, timeZone).map(({ label }) => label);
}

test('the repeated hour has its labels twice', () => {
  const labels = listLabels(
    '2026-11-01T06:00Z',
    '2026-11-01T08:01Z',
    30 * MINUTE_MS,
    'America/Chicago',
  );

  expect(labels).toEqual(['1:00', '1:30', '1:00', '1:30', '2:00']);
});

test('labels stay on round site hours across a skipped hour', () => {
  const labels = listLabels(
    '2027-03-14T06:00Z',
    '2027-03-15T06:00Z',
    6 * HOUR_MS,
    'America/Chicago',
  );

  expect(labels).toEqual(['Mar 14', '6 AM', '12 PM', '6 PM', 'Mar 15']);
});

test('labels are on round site hours in a half-hour zone', () => {
  const labels = listLabels(
    '2027-03-16T07:30Z',
    '2027-03-16T07:31Z',
    HOUR_MS,
    'Australia/Adelaide',
  );

  expect(labels).toEqual(['6 PM']);
});

test('zoom reaches from minutes to days', () => {
  const intervals = [MIN_MS_PER_POINT, MAX_MS_PER_POINT].map(
    (scale) => getZoomLevel(getZoomLevelIndex(scale)).labelIntervalMs,
  );

  expect(intervals).toEqual([MINUTE_MS, 24 * HOUR_MS]);
});

test('a clip range that would reach into the future ends now', () => {
  expect(createClipRange(9 * HOUR_MS + MINUTE_MS, HOUR_MS, 10 * HOUR_MS)).toEqual({
    from: 9 * HOUR_MS,
    to: 10 * HOUR_MS,
  });
});

test('a clip range is at most an hour', () => {
  expect(
    [HOUR_MS, HOUR_MS + 1].map((to) => isValidClipRange({ from: 0, to }, 2 * HOUR_MS)),
  ).toEqual([true, false]);
});

test('the camera grid has no half-empty row', () => {
  expect(arrangeTileRows([1, 2, 3, 4, 5])).toEqual([[1], [2, 3], [4, 5]]);
  expect(arrangeTileRows([1, 2, 3, 4])).toEqual([[1], [2], [3, 4]]);
});
