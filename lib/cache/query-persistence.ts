import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { useSessionStore } from '@/lib/stores/session-store';

import { MAX_CACHE_AGE_MS, serializeQueryCache } from './serialize-query-cache';

export const QUERY_CACHE_STORAGE_KEY = 'yardlight.queryCache';

/** Configures the offline cache of the session that `sessionToken` identifies. */
export function createPersistOptions(
  sessionToken: string,
): PersistQueryClientProviderProps['persistOptions'] {
  const persister = createAsyncStoragePersister({
    key: QUERY_CACHE_STORAGE_KEY,
    serialize: serializeQueryCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can still be pending when the session ends.
      setItem: async (key, value) => {
        if (useSessionStore.getState().token === sessionToken)
          await AsyncStorage.setItem(key, value);
      },
    },
  });
  return {
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    // Another version of the app may expect other response types.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // A query whose refetch failed keeps its data, which the default predicate would drop.
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && meta?.isPersisted !== false,
    },
  };
}

export function deletePersistedQueries(): Promise<void> {
  return AsyncStorage.removeItem(QUERY_CACHE_STORAGE_KEY);
}
