import { useState } from 'react';

import { hasErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { PlayerHandle, PlayerStatus } from '@/lib/video/player';

/**
 * The state of an event's player. The position is a time of day, so that it carries over when a
 * longer clip or a new signed URL replaces the source.
 */
export function useClipPlayback(latestClipKey: string | null, initialTime = 0) {
  const [player, setPlayer] = useState<PlayerHandle | null>(null);
  const [clip, setClip] = useState<Schemas['Clip']>();
  const [status, setStatus] = useState<PlayerStatus>('loading');
  const [error, setError] = useState<Error | null>(null);
  const [time, setTime] = useState(initialTime);
  const [mode, setMode] = useState<'playing' | 'paused' | 'ended'>('playing');
  const [sourceKey, setSourceKey] = useState(latestClipKey);

  // The error ends when its source unmounts, but expiry is final.
  const [hasExpired, setHasExpired] = useState(false);
  if (!hasExpired && hasErrorCode(error, 'clip_expired')) setHasExpired(true);

  // A longer clip never interrupts one that is playing.
  if (clip && mode !== 'playing' && latestClipKey !== sourceKey && latestClipKey !== clip.clipKey) {
    setSourceKey(latestClipKey);
    if (mode === 'ended') setMode('playing');
  }

  const from = clip ? Date.parse(clip.startedAt) : 0;
  const to = clip ? Date.parse(clip.endedAt) : 0;

  function seekTo(positionMs: number) {
    setTime(from + positionMs);
    player?.trySeekTo(positionMs);
    if (mode === 'ended') setMode('playing');
  }

  return {
    clip,
    status,
    error,
    hasExpired,
    time,
    sourceKey,
    positionMs: time - from,
    durationMs: to - from,
    isPaused: mode !== 'playing',
    isWaitingForMore: mode === 'ended' && clip?.isComplete === false,
    setPlayer,
    setClip,
    setStatus,
    setError,
    setTime,
    seekTo,
    reportEnd() {
      setTime(to);
      setMode('ended');
    },
    togglePause() {
      if (mode === 'ended') seekTo(0);
      else setMode(mode === 'playing' ? 'paused' : 'playing');
    },
  };
}

export type ClipPlayback = ReturnType<typeof useClipPlayback>;
