import type { Schemas, SiteEvent } from '@/lib/api/types';

import { matchesFilter, type EventFilter } from './event-filter';

const PERSISTED_EVENT_COUNT = 60;

type EventPage = Schemas['EventPage'];

/** The loaded pages of one filtered list. */
export interface EventList {
  filter: EventFilter;
  timeZone: string;
  /** Newest first. */
  events: SiteEvent[];
  /** Null once the oldest event is loaded. */
  nextCursor: string | null;
  /** The list reflects every change up to this one. Null means that it must be loaded again. */
  changeCursor: number | null;
}

/** The server's order: `startedAt`, then `id`, both descending. */
function compareNewestFirst(first: SiteEvent, second: SiteEvent): number {
  const timeDifference = Date.parse(second.startedAt) - Date.parse(first.startedAt);
  if (timeDifference !== 0 || first.id === second.id) return timeDifference;
  return first.id < second.id ? 1 : -1;
}

/** Keeps the latest version of each event. Of two equal versions, it keeps the first object. */
function removeDuplicates(events: SiteEvent[]): SiteEvent[] {
  const eventsById = new Map<string, SiteEvent>();
  for (const event of events) {
    const knownSequence = eventsById.get(event.id)?.changeSequence ?? -1;
    if (event.changeSequence > knownSequence) eventsById.set(event.id, event);
  }
  return [...eventsById.values()];
}

/**
 * Inserts, replaces, moves or removes each of `changedEvents`. Other events keep their identity,
 * so that their rows do not render again.
 */
export function mergeChanges(list: EventList, changedEvents: SiteEvent[]): EventList {
  const changes = new Set(
    changedEvents.filter(({ changeSequence }) => changeSequence > (list.changeCursor ?? -1)),
  );
  if (changes.size === 0) return list;

  // An event past the last loaded one arrives with its page. Adding it now would leave a gap.
  const lastLoadedEvent = list.nextCursor === null ? undefined : list.events.at(-1);
  const belongsInList = (event: SiteEvent) =>
    matchesFilter(event, list.filter, list.timeZone) &&
    (!lastLoadedEvent || compareNewestFirst(event, lastLoadedEvent) <= 0);

  const events = removeDuplicates([...list.events, ...changes])
    .filter((event) => !changes.has(event) || belongsInList(event))
    .sort(compareNewestFirst);
  return { ...list, events };
}

/** Adds the next page. If it was read before the list's last catch-up, the cursor moves back. */
export function appendPage(list: EventList, page: EventPage): EventList {
  return {
    ...list,
    events: removeDuplicates([...list.events, ...page.events]).sort(compareNewestFirst),
    nextCursor: page.nextCursor,
    changeCursor:
      list.changeCursor === null ? null : Math.min(list.changeCursor, page.changeCursor),
  };
}

/** Keeps the newest events for the offline cache. */
export function truncateForStorage(list: EventList): EventList {
  return {
    ...list,
    events: list.events.slice(0, PERSISTED_EVENT_COUNT),
    nextCursor: null,
    changeCursor: null,
  };
}
