import { useCallback, useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { Camera } from '@/lib/api/types';
import { SECOND_MS } from '@/lib/time/durations';
import { getLiveDelayMs, POSITION_INTERVAL_MS, type RecordingHandle } from '@/lib/video/player';
import { RETENTION_MS } from '@/lib/video/time-range';

/** A recording this close to the live picture would end at once, so live video replaces it. */
const LIVE_MARGIN_MS = 4 * SECOND_MS;

/** Whether a camera shows live or recorded video, and the time that it shows. */
export function useCameraPlayback(camera: Camera, initialTime: number | undefined) {
  const liveDelayMs = getLiveDelayMs(camera);
  const isScreenVisible = useIsScreenVisible();
  const [startTime] = useState(() =>
    Math.max(initialTime ?? Date.now() - liveDelayMs, Date.now() - RETENTION_MS),
  );
  const [isLive, setIsLive] = useState(initialTime === undefined);
  const [isPaused, setIsPaused] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  /** Changes when a seek needs another playlist. */
  const [recordingKey, setRecordingKey] = useState(0);
  const [recording, setRecording] = useState<RecordingHandle | null>(null);
  const playhead = useSharedValue(startTime);
  // A write to a shared value reaches the UI thread later, so this thread keeps its own copy.
  const timeRef = useRef(startTime);
  /** `isScrubbing` on the UI thread, which learns of a drag before this thread does. */
  const isPlayheadDragged = useSharedValue(false);

  const setTime = useCallback(
    (time: number) => {
      timeRef.current = time;
      scheduleOnUI(() => {
        'worklet';
        if (!isPlayheadDragged.get()) playhead.set(time);
      });
    },
    [isPlayheadDragged, playhead],
  );

  useEffect(() => {
    if (!isLive || isScrubbing || !isScreenVisible) return;
    const followLiveTime = () => setTime(Date.now() - liveDelayMs);
    followLiveTime();
    const timer = setInterval(followLiveTime, POSITION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLive, isScrubbing, isScreenVisible, liveDelayMs, setTime]);

  function endScrubbing() {
    isPlayheadDragged.set(false);
    setIsScrubbing(false);
  }

  function goLive() {
    endScrubbing();
    setIsLive(true);
    setIsPaused(false);
  }

  function seekTo(requestedTime: number) {
    const time = Math.max(requestedTime, Date.now() - RETENTION_MS);
    if (time > Date.now() - liveDelayMs - LIVE_MARGIN_MS) return goLive();
    endScrubbing();
    setTime(time);
    setIsLive(false);
    if (!recording?.trySeekTo(time)) setRecordingKey((key) => key + 1);
  }

  return {
    /** The time shown, in epoch milliseconds. */
    playhead,
    isPlayheadDragged,
    startTime,
    isLive,
    isPaused,
    canPause: !isLive || camera.status === 'online',
    isScrubbing,
    recordingKey,
    setRecording,
    getTime: () => timeRef.current,
    /** Takes the time that the recording has reached. */
    reportTime: setTime,
    goLive,
    seekTo,
    seekBy: (offsetMs: number) => seekTo(timeRef.current + offsetMs),
    startScrubbing: () => setIsScrubbing(true),
    togglePause() {
      setIsLive(false);
      setIsPaused(!isPaused);
    },
  };
}

export type CameraPlayback = ReturnType<typeof useCameraPlayback>;
