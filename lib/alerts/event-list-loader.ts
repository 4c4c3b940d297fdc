import type { QueryClient } from '@tanstack/react-query';

import { readBody, type Api } from '@/lib/api/client';
import type { Site, SiteEvent } from '@/lib/api/types';
import type { RealtimeClient } from '@/lib/realtime/realtime-client';

import { getEventListsKey } from './event-cache';
import type { EventFilter, EventListParameters } from './event-filter';
import { appendPage, getNextPage, mergeChanges, type EventList } from './event-list';

/** The server's largest page. A list that is further behind starts again from its first page. */
const MAX_CATCH_UP_EVENT_COUNT = 200;

interface LoaderOptions {
  api: Api;
  queryClient: QueryClient;
  realtimeClient: RealtimeClient;
  site: Site;
  filter: EventFilter;
}

/** Creates the requests that fill one cached EventList. */
export function createEventListLoader({
  api,
  queryClient,
  realtimeClient,
  site,
  filter,
}: LoaderOptions) {
  const queryKey = [...getEventListsKey(site.id), filter];
  const getCachedList = () => queryClient.getQueryData<EventList>(queryKey);
  const refetchList = () => queryClient.invalidateQueries({ queryKey, exact: true });

  function fetchPage(query: EventListParameters, signal?: AbortSignal) {
    const params = { path: { siteId: site.id }, query };
    return readBody(api.client.GET('/sites/{siteId}/events', { params, signal }));
  }

  async function loadFirstPage(signal: AbortSignal): Promise<EventList> {
    const page = await fetchPage(filter, signal);
    const { events, changeCursor } = page;
    return { filter, timeZone: site.timeZone, events, nextPage: getNextPage(page), changeCursor };
  }

  async function loadChanges(since: number, signal: AbortSignal): Promise<EventList> {
    const { events, hasMore, changeCursor } = await fetchPage(
      { since, limit: MAX_CATCH_UP_EVENT_COUNT },
      signal,
    );
    const list = getCachedList();
    // A cursor that moved back means that the server was restored from a backup.
    if (!list || hasMore || changeCursor < since) return loadFirstPage(signal);
    return { ...mergeChanges(list, events), changeCursor };
  }

  /** Catches up with `since` if a list is cached, and otherwise loads the first page. */
  async function loadList(signal: AbortSignal): Promise<EventList> {
    // The response can be older than the socket messages that arrive while it is in flight.
    const concurrentChanges: SiteEvent[] = [];
    const unsubscribe = realtimeClient.subscribe((message) => {
      if ('event' in message && message.event.siteId === site.id)
        concurrentChanges.push(message.event);
    });
    try {
      const since = getCachedList()?.changeCursor ?? null;
      const list = since === null ? await loadFirstPage(signal) : await loadChanges(since, signal);
      return mergeChanges(list, concurrentChanges);
    } finally {
      unsubscribe();
    }
  }

  async function loadNextPage(): Promise<void> {
    const cursor = getCachedList()?.nextPage?.cursor;
    if (!cursor) return;
    const page = await fetchPage({ ...filter, cursor });
    const list = getCachedList();
    if (list?.nextPage?.cursor !== cursor) return;
    queryClient.setQueryData(queryKey, appendPage(list, page));
    // Changes to this page's events were ignored while it was in flight.
    void refetchList();
  }

  /** Starts again from the first page. The loaded events stay until it arrives. */
  function reloadList(): Promise<void> {
    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    queryClient.setQueryData<EventList>(
      queryKey,
      (list) => list && { ...list, changeCursor: null },
      { updatedAt },
    );
    return refetchList();
  }

  return { queryKey, loadList, loadNextPage, reloadList };
}

export type EventListLoader = ReturnType<typeof createEventListLoader>;
