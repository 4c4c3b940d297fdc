import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';

import { getReconnectDelay } from '@/lib/realtime/backoff';
import { SECOND_MS } from '@/lib/time/durations';

/** A source that lasted this long had worked, so its failure starts the backoff again. */
const STABLE_SOURCE_MS = 30 * SECOND_MS;
const PLAYER_ERROR = new Error('The player failed or stalled');

/**
 * Loads a short-lived media URL for one player, and retries with backoff until it has one. The URL
 * is never shared, cached or refetched in the background, since a new one restarts the player.
 * `onErrorChange` receives the reason for as long as there is no source.
 */
export function usePlaybackSource<Source>(
  loadSource: (signal: AbortSignal) => Promise<Source>,
  onErrorChange?: (error: Error | null) => void,
) {
  const [loadCount, setLoadCount] = useState(0);
  const [retryDelayMs, setRetryDelayMs] = useState<number | null>(null);
  const failureCount = useRef(0);
  const { data, dataUpdatedAt, failureReason } = useQuery({
    queryKey: ['playback-source', useId(), loadCount],
    queryFn: ({ signal }) => loadSource(signal),
    staleTime: 'static',
    gcTime: 0,
    retry: true,
    retryDelay: (attemptIndex) => getReconnectDelay(attemptIndex, Math.random()),
    meta: { isPersisted: false },
  });

  useEffect(() => {
    if (retryDelayMs === null) return;
    const timer = setTimeout(() => {
      setRetryDelayMs(null);
      setLoadCount((count) => count + 1);
    }, retryDelayMs);
    return () => clearTimeout(timer);
  }, [retryDelayMs]);

  const error = retryDelayMs === null ? failureReason : PLAYER_ERROR;
  useEffect(() => {
    onErrorChange?.(error);
    return () => onErrorChange?.(null);
  }, [error, onErrorChange]);

  return {
    source: retryDelayMs === null ? data : undefined,
    /** Discards a source that the player cannot play, and loads another after the backoff. */
    reportFailure() {
      if (Date.now() - dataUpdatedAt > STABLE_SOURCE_MS) failureCount.current = 0;
      setRetryDelayMs(getReconnectDelay(failureCount.current, Math.random()));
      failureCount.current += 1;
    },
  };
}
