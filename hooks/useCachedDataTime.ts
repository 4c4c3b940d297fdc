import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

/** Returns when the oldest data of the mounted screens was fetched, or null if they have none. */
export function useCachedDataTime(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const subscribe = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );
  return useSyncExternalStore(subscribe, () => {
    const updateTimes = queryCache
      .findAll({ type: 'active', predicate: ({ state }) => state.data !== undefined })
      .map(({ state }) => state.dataUpdatedAt);
    return updateTimes.length === 0 ? null : Math.min(...updateTimes);
  });
}
