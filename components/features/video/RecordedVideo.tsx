import { useImperativeHandle, useRef } from 'react';

import { useApi } from '@/hooks/useApi';
import type { CameraPlayback } from '@/hooks/video/useCameraPlayback';
import { usePlaybackSource } from '@/hooks/video/usePlaybackSource';
import { readBody } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/stores/toast-store';
import { formatDuration, SECOND_MS } from '@/lib/time/durations';
import type { PlayerHandle, PlayerStatus } from '@/lib/video/player';
import { serializeTime } from '@/lib/video/time-range';

import { VideoPlayer } from './VideoPlayer';

const MIN_ANNOUNCED_GAP_MS = 5 * SECOND_MS;

interface RecordedVideoProps {
  cameraId: string;
  stream: Schemas['StreamKind'];
  playback: CameraPlayback;
  onStatusChange: (status: PlayerStatus) => void;
  onErrorChange: (error: Error | null) => void;
}

/** Plays one playlist, from the playback's time or else from the end of the gap there. */
export function RecordedVideo({
  cameraId,
  stream,
  playback,
  onStatusChange,
  onErrorChange,
}: RecordedVideoProps) {
  const { client } = useApi();
  const playerRef = useRef<PlayerHandle>(null);

  const { source, reportFailure } = usePlaybackSource(async (signal) => {
    const time = playback.getTime();
    const params = { path: { cameraId }, query: { stream, from: serializeTime(time) } };
    const { url, startedAt, endedAt } = await readBody(
      client.GET('/cameras/{cameraId}/recording', { params, signal }),
    );
    const from = Date.parse(startedAt);
    if (from - time >= MIN_ANNOUNCED_GAP_MS) {
      showToast({
        tone: 'info',
        message: `Skipped ${formatDuration(from - time)} with no recording`,
      });
    }
    playback.reportTime(Math.max(time, from));
    return { url, from, to: Date.parse(endedAt), startPositionMs: time - from };
  }, onErrorChange);

  useImperativeHandle(
    playback.setRecording,
    () => ({
      trySeekTo: (time) =>
        source !== undefined &&
        time >= source.from &&
        time < source.to - SECOND_MS &&
        (playerRef.current?.trySeekTo(time - source.from) ?? false),
    }),
    [source],
  );

  if (!source) return null;
  return (
    <VideoPlayer
      ref={playerRef}
      url={source.url}
      contentType="hls"
      startPositionMs={source.startPositionMs}
      isPaused={playback.isPaused || playback.isScrubbing}
      onStatusChange={onStatusChange}
      onPositionChange={(positionMs) => playback.reportTime(source.from + positionMs)}
      onEnd={() => playback.seekTo(source.to)}
      onFailure={reportFailure}
    />
  );
}
