import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  cancelAnimation,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useSharedValueState } from '@/hooks/useSharedValueState';
import { RETENTION_MS } from '@/lib/video/time-range';
import {
  DEFAULT_MS_PER_POINT,
  getPageIndex,
  getZoomLevel,
  getZoomLevelIndex,
  MAX_MS_PER_POINT,
  MIN_MS_PER_POINT,
} from '@/lib/video/timeline-scale';

import type { CameraPlayback } from './useCameraPlayback';
import { usePlayheadTime } from './usePlayheadTime';

const ZOOM_BUTTON_FACTOR = 3;
/** In points per second. A slower release stops where the finger left the screen. */
const MIN_INERTIA_VELOCITY = 150;
/** Unlike `withDecay`, a fixed duration has no long tail during which the video could not start. */
const INERTIA = { duration: 750, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out starts at three times its mean velocity. */
const INERTIA_SECONDS_AT_RELEASE_VELOCITY = INERTIA.duration / 1000 / 3;

function clampToRetention(time: number): number {
  'worklet';
  const now = Date.now();
  return clamp(time, now - RETENTION_MS, now);
}

function clampZoom(msPerPoint: number): number {
  'worklet';
  return clamp(msPerPoint, MIN_MS_PER_POINT, MAX_MS_PER_POINT);
}

/** Pans with inertia and pinches on the UI thread, within the last 90 days. */
export function useTimelineViewport(playback: CameraPlayback) {
  const { playhead, isPlayheadDragged, startScrubbing, seekTo } = playback;
  const msPerPoint = useSharedValue(DEFAULT_MS_PER_POINT);
  const levelIndex =
    useSharedValueState(useDerivedValue(() => getZoomLevelIndex(msPerPoint.get()))) ??
    getZoomLevelIndex(DEFAULT_MS_PER_POINT);
  // Any time within the page will do, and a finer step would render the screen more often.
  const pageIndex = getPageIndex(
    levelIndex,
    usePlayheadTime(playback, getZoomLevel(levelIndex).labelIntervalMs * 2),
  );

  const pan = Gesture.Pan()
    .withTestId('timeline-pan')
    .maxPointers(1)
    .activeOffsetX([-6, 6])
    .failOffsetY([-16, 16])
    // A touch stops the inertia of an earlier drag, even if it does not become a drag itself.
    .onBegin(() => cancelAnimation(playhead))
    .onStart(() => {
      isPlayheadDragged.set(true);
      scheduleOnRN(startScrubbing);
    })
    .onChange(({ changeX }) => {
      playhead.set(clampToRetention(playhead.get() - changeX * msPerPoint.get()));
    })
    .onFinalize(({ velocityX }, wasReleased) => {
      if (!isPlayheadDragged.get()) return;
      if (!wasReleased || Math.abs(velocityX) < MIN_INERTIA_VELOCITY) {
        scheduleOnRN(seekTo, playhead.get());
        return;
      }
      const distance = velocityX * INERTIA_SECONDS_AT_RELEASE_VELOCITY;
      const restTime = clampToRetention(playhead.get() - distance * msPerPoint.get());
      playhead.set(
        withTiming(restTime, INERTIA, (isFinished) => {
          if (isFinished) scheduleOnRN(seekTo, restTime);
        }),
      );
    });

  const pinch = Gesture.Pinch()
    .withTestId('timeline-pinch')
    .onChange(({ scaleChange }) => {
      msPerPoint.set(clampZoom(msPerPoint.get() / scaleChange));
    });

  const zoomBy = (factor: number) =>
    msPerPoint.set(withTiming(clampZoom(msPerPoint.get() / factor)));

  return {
    playhead,
    msPerPoint,
    levelIndex,
    /** The page under the playhead. */
    pageIndex,
    gesture: Gesture.Simultaneous(pan, pinch),
    zoomIn: () => zoomBy(ZOOM_BUTTON_FACTOR),
    zoomOut: () => zoomBy(1 / ZOOM_BUTTON_FACTOR),
  };
}

export type TimelineViewport = ReturnType<typeof useTimelineViewport>;
