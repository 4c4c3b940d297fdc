import type { QueryClient } from '@tanstack/react-query';

import { readBody, type Api } from '@/lib/api/client';
import { invalidatePaths } from '@/lib/api/query-client';
import type { SiteEvent } from '@/lib/api/types';

import { mergeChanges, type EventList } from './event-list';

/** The key prefix of all of a site's event lists. */
export function getEventListsKey(siteId: string) {
  return ['get', '/sites/{siteId}/events', siteId] as const;
}

export function getEventKey(eventId: string) {
  return ['get', '/events/{eventId}', { params: { path: { eventId } } }] as const;
}

export function fetchEvent(api: Api, eventId: string): Promise<SiteEvent> {
  return readBody(api.client.GET('/events/{eventId}', { params: { path: { eventId } } }));
}

/** Writes a new version of an event to every cached list and to its detail query. */
export function cacheEventChange(queryClient: QueryClient, event: SiteEvent): void {
  queryClient.setQueriesData<EventList>(
    { queryKey: getEventListsKey(event.siteId) },
    (list) => list && mergeChanges(list, [event]),
  );
  queryClient.setQueriesData<SiteEvent>({ queryKey: getEventKey(event.id) }, (cachedEvent) =>
    selectLatestVersion(cachedEvent, event),
  );
}

export function selectLatestVersion(
  cachedEvent: SiteEvent | undefined,
  event: SiteEvent,
): SiteEvent {
  return cachedEvent && cachedEvent.changeSequence > event.changeSequence ? cachedEvent : event;
}

export function refetchEventCounts(queryClient: QueryClient): Promise<void> {
  return invalidatePaths(queryClient, '/sites/{siteId}/events/counts', '/sites');
}

/** Fetches the changes to a site's events that no socket message carried. */
export async function catchUpSiteEvents(queryClient: QueryClient, siteId: string): Promise<void> {
  const filters = { queryKey: getEventListsKey(siteId) };
  // A request that is in flight may have been answered before those changes.
  await queryClient.cancelQueries(filters);
  await Promise.all([
    queryClient.invalidateQueries(filters),
    invalidatePaths(queryClient, '/events/{eventId}'),
  ]);
}
