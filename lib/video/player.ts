import type { Camera } from '@/lib/api/types';
import { SECOND_MS } from '@/lib/time/durations';

/** How often a playing player reports its position. */
export const POSITION_INTERVAL_MS = 250;
/** The video shown before an event's start, in its clip and on the timeline. */
export const EVENT_LEAD_MS = 5 * SECOND_MS;
export const STEP_MS = 10 * SECOND_MS;

/** HLS players stay three segments behind, and the newest segment is on average half recorded. */
const LIVE_DELAY_SEGMENT_COUNT = 3.5;
const TYPICAL_KEYFRAME_INTERVAL_SECONDS = 2;

/** `loading` shows no frame, `buffering` a frozen one, and `ready` is playing or paused. */
export type PlayerStatus = 'loading' | 'buffering' | 'ready';

export interface PlayerHandle {
  /** Returns false until the source has loaded. */
  trySeekTo(positionMs: number): boolean;
}

export interface RecordingHandle {
  /** Returns false if `time`, in epoch milliseconds, is outside the loaded playlist. */
  trySeekTo(time: number): boolean;
}

/** Estimates how far the live picture is behind real time. */
export function getLiveDelayMs({ keyframeIntervalSeconds }: Camera): number {
  const segmentSeconds = Math.max(keyframeIntervalSeconds ?? TYPICAL_KEYFRAME_INTERVAL_SECONDS, 1);
  return Math.round(LIVE_DELAY_SEGMENT_COUNT * segmentSeconds) * SECOND_MS;
}
