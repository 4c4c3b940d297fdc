const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;
const JITTER_RATIO = 0.25;

/** Doubles from 1 s to 30 s with `failureCount`. `randomValue` (0 to 1) varies it by up to 25%. */
export function getReconnectDelay(failureCount: number, randomValue: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
  return delayMs * (1 + JITTER_RATIO * (2 * randomValue - 1));
}
