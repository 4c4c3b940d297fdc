import { useApi } from '@/hooks/useApi';
import type { ClipPlayback } from '@/hooks/video/useClipPlayback';
import { usePlaybackSource } from '@/hooks/video/usePlaybackSource';
import { readBody } from '@/lib/api/client';
import { SECOND_MS } from '@/lib/time/durations';

import { VideoPlayer } from './VideoPlayer';

/** Plays the version of an event's clip that is stored when it mounts. */
export function ClipVideo({ eventId, playback }: { eventId: string; playback: ClipPlayback }) {
  const { client } = useApi();
  const { setPlayer, setClip, setError, setStatus, setTime, time, isPaused, reportEnd } = playback;
  const { source, reportFailure } = usePlaybackSource(async (signal) => {
    const clip = await readBody(
      client.GET('/events/{eventId}/clip', { params: { path: { eventId } }, signal }),
    );
    setClip(clip);
    return clip;
  }, setError);
  if (!source) return null;

  const from = Date.parse(source.startedAt);
  return (
    <VideoPlayer
      ref={setPlayer}
      url={source.url}
      contentType="progressive"
      // A player that starts at the very end would not report it.
      startPositionMs={Math.min(time, Date.parse(source.endedAt) - SECOND_MS) - from}
      isPaused={isPaused}
      onStatusChange={setStatus}
      onPositionChange={(positionMs) => setTime(from + positionMs)}
      onEnd={reportEnd}
      onFailure={reportFailure}
    />
  );
}
