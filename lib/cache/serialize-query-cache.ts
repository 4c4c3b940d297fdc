import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { DAY_MS } from '@/lib/time/durations';

export const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** AsyncStorage on Android cannot read a value over 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_CHARACTER_COUNT = 650_000;

const MAX_PAGE_COUNT = 2;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps the first pages of a paged list, drops the last error, and marks the data for a refetch. */
function prepareQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const boundedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: boundedData,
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

/** Serializes the most recently updated queries that fit in MAX_CACHE_CHARACTER_COUNT. */
export function serializeQueryCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt <= MAX_CACHE_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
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
