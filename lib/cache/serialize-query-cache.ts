import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { DAY_MS } from '@/lib/time/durations';

export const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** AsyncStorage on Android cannot read a value over 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_CHARACTER_COUNT = 650_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Queries without parameters (the user, the org, the sites) come first: every screen needs them. */
function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  const hasParameters = ({ queryKey }: PersistedQuery) => Number(queryKey.length > 2);
  return (
    hasParameters(first) - hasParameters(second) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Drops the query's last error, and marks its data for a refetch after the restore. */
function prepareQuery(query: PersistedQuery): PersistedQuery {
  const data = query.meta?.prepareForStorage?.(query.state.data) ?? query.state.data;
  return {
    ...query,
    state: {
      ...query.state,
      data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Every media URL of the API is signed, and its property name ends in "url". */
function removeSignedUrl(key: string, value: unknown): unknown {
  return typeof value === 'string' && /url$/i.test(key) ? '' : value;
}

/** Serializes the queries, by priority, that fit in MAX_CACHE_CHARACTER_COUNT. */
export function serializeQueryCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt <= MAX_CACHE_AGE_MS)
    .sort(compareByPriority)
    .map(prepareQuery);

  const queries: PersistedQuery[] = [];
  let remainingCharacterCount = MAX_CACHE_CHARACTER_COUNT;
  for (const query of candidates) {
    const characterCount = JSON.stringify(query, removeSignedUrl).length;
    if (characterCount > remainingCharacterCount) continue;
    remainingCharacterCount -= characterCount;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } }, removeSignedUrl);
}
