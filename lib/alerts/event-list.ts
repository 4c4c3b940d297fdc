import type { Schemas, SiteEvent } from '@/lib/api/types';

import { matchesFilter, type EventFilter } from './event-filter';

const PERSISTED_EVENT_COUNT = 60;

type EventPage = Schemas['EventPage'];

type EventPosition = Pick<SiteEvent, 'id' | 'startedAt'>;

interface NextPage {
  cursor: string;
  /** The last event of the loaded pages, which may have left the list since. */
  startsAfter: EventPosition;
}

/** The loaded pages of one filtered list. */
export interface EventList {
  filter: EventFilter;
  timeZone: string;
  /** Newest first. */
  events: SiteEvent[];
  /** Null once the oldest event is loaded. */
  nextPage: NextPage | null;
  /** The list reflects every change up to this one. Null means that it must be loaded again. */
  changeCursor: number | null;
}

/** The server's order: `startedAt`, then `id`, both descending. */
function compareNewestFirst(first: EventPosition, second: EventPosition): number {
  const timeDifference = Date.parse(second.startedAt) - Date.parse(first.startedAt);
  if (timeDifference !== 0 || first.id === second.id) return timeDifference;
  return first.id < second.id ? 1 : -1;
}

export function getNextPage({ events, nextCursor }: EventPage): NextPage | null {
  const lastEvent = events.at(-1);
  return nextCursor !== null && lastEvent ? { cursor: nextCursor, startsAfter: lastEvent } : null;
}

function belongsInList({ filter, timeZone, nextPage }: EventList, event: SiteEvent): boolean {
  // An event past the loaded pages arrives with its own page. Adding it now would leave a gap.
  const isInLoadedPages = !nextPage || compareNewestFirst(event, nextPage.startsAfter) <= 0;
  return isInLoadedPages && matchesFilter(event, filter, timeZone);
}

function mergeChange(list: EventList, event: SiteEvent): EventList {
  const listedEvent = list.events.find(({ id }) => id === event.id);
  const knownSequence = Math.max(list.changeCursor ?? 0, listedEvent?.changeSequence ?? 0);
  if (event.changeSequence <= knownSequence) return list;

  const events = list.events.filter((otherEvent) => otherEvent !== listedEvent);
  if (!belongsInList(list, event)) return listedEvent ? { ...list, events } : list;

  const olderIndex = events.findIndex((otherEvent) => compareNewestFirst(event, otherEvent) < 0);
  events.splice(olderIndex === -1 ? events.length : olderIndex, 0, event);
  return { ...list, events };
}

/**
 * Inserts, replaces, moves or removes each of `changedEvents`. Other events keep their identity,
 * so that their rows do not render again.
 */
export function mergeChanges(list: EventList, changedEvents: SiteEvent[]): EventList {
  return changedEvents.reduce(mergeChange, list);
}

/** Adds the next page. If it was read before the list's last catch-up, the cursor moves back. */
export function appendPage(list: EventList, page: EventPage): EventList {
  const pageEventIds = new Set(page.events.map(({ id }) => id));
  return {
    ...list,
    events: [...list.events.filter(({ id }) => !pageEventIds.has(id)), ...page.events],
    nextPage: getNextPage(page),
    changeCursor:
      list.changeCursor === null ? null : Math.min(list.changeCursor, page.changeCursor),
  };
}

/** Keeps the newest events for the offline cache. */
export function truncateForStorage(list: EventList): EventList {
  return {
    ...list,
    events: list.events.slice(0, PERSISTED_EVENT_COUNT),
    nextPage: null,
    changeCursor: null,
  };
}
