import type { Schemas, SiteEvent } from '@/lib/api/types';

import { mockApi } from './api-server';

type EventPage = Schemas['EventPage'];

export function buildEventPage(events: SiteEvent[], overrides: Partial<EventPage> = {}): EventPage {
  const changeCursor = Math.max(0, ...events.map(({ changeSequence }) => changeSequence));
  return { events, hasMore: false, nextCursor: null, changeCursor, ...overrides };
}

/**
 * Serves `events`, newest first, from the list, count and detail routes, with paging and `since`.
 * Later changes to the array are served too. Returns the list requests.
 */
export function mockEvents(events: SiteEvent[], pageSize = 30) {
  mockApi('get', '/sites/{siteId}/events/counts', () => ({
    unreadCount: events.filter(({ isUnread }) => isUnread).length,
    listedCount: events.length,
    rejectedCount: 0,
  }));
  mockApi('get', '/events/{eventId}', ({ pathParams }) => {
    const event = events.find(({ id }) => id === pathParams.eventId);
    if (!event) throw new Error(`No event has the id ${pathParams.eventId}`);
    return event;
  });
  return mockApi('get', '/sites/{siteId}/events', ({ query }) => {
    const { changeCursor } = buildEventPage(events);
    if (query.since) {
      const changedEvents = events.filter(
        ({ changeSequence }) => changeSequence > Number(query.since),
      );
      return buildEventPage(changedEvents, { changeCursor });
    }
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + pageSize;
    const hasMore = endIndex < events.length;
    return buildEventPage(events.slice(startIndex, endIndex), {
      changeCursor,
      hasMore,
      nextCursor: hasMore ? String(endIndex) : null,
    });
  });
}
