import { insertDayHeadings } from '@/lib/alerts/day-headings';
import { matchesFilter } from '@/lib/alerts/event-filter';
import { appendPage, mergeChanges, type EventList } from '@/lib/alerts/event-list';
import type { SiteEvent } from '@/lib/api/types';

import { buildEvent } from '../support/factories';
import { buildEventPage } from '../support/mock-events';

const CHICAGO = 'America/Chicago';

function buildEventAt(minute: number, overrides: Partial<SiteEvent> = {}): SiteEvent {
  return buildEvent({ id: `at-${minute}`, startedAt: `2027-03-16T07:${minute}:00Z`, ...overrides });
}

function buildList(overrides: Partial<EventList> = {}): EventList {
  const events = [buildEventAt(40), buildEventAt(20)];
  return { filter: {}, timeZone: CHICAGO, events, nextPage: null, changeCursor: 5, ...overrides };
}

const NEXT_PAGE = { cursor: 'next', startsAfter: buildEventAt(20) };

const listIds = ({ events }: EventList) => events.map(({ id }) => id);

describe('mergeChanges', () => {
  it('inserts a late event at its own time', () => {
    const list = mergeChanges(buildList(), [buildEventAt(30, { changeSequence: 6 })]);
    expect(listIds(list)).toEqual(['at-40', 'at-30', 'at-20']);
  });

  it('keeps the latest version when changes arrive out of order', () => {
    const verified = buildEventAt(40, { aiVerdict: 'verified', changeSequence: 7 });
    const pending = buildEventAt(40, { aiVerdict: 'pending', changeSequence: 6 });
    const list = mergeChanges(mergeChanges(buildList(), [verified]), [pending]);
    expect(list.events).toEqual([verified, buildEventAt(20)]);
  });

  it('ignores a change that the list already reflects', () => {
    const list = buildList();
    expect(mergeChanges(list, [buildEventAt(30, { changeSequence: 5 })])).toBe(list);
  });

  it('removes an event that no longer matches the filter', () => {
    const list = mergeChanges(buildList(), [
      buildEventAt(40, { isListed: false, changeSequence: 6 }),
    ]);
    expect(listIds(list)).toEqual(['at-20']);
  });

  it('restores the last loaded event after it left the filter', () => {
    const list = mergeChanges(buildList({ nextPage: NEXT_PAGE }), [
      buildEventAt(20, { isListed: false, changeSequence: 6 }),
      buildEventAt(20, { changeSequence: 7 }),
    ]);
    expect(listIds(list)).toEqual(['at-40', 'at-20']);
  });

  it('leaves an event beyond the loaded pages to its own page', () => {
    const list = mergeChanges(buildList({ nextPage: NEXT_PAGE }), [
      buildEventAt(10, { changeSequence: 6 }),
    ]);
    expect(listIds(list)).toEqual(['at-40', 'at-20']);
  });
});

describe('appendPage', () => {
  it('does not repeat an event that is already listed', () => {
    const list = appendPage(buildList(), buildEventPage([buildEventAt(20), buildEventAt(10)]));
    expect(listIds(list)).toEqual(['at-40', 'at-20', 'at-10']);
  });

  it('moves the change cursor back to that of an older page', () => {
    expect(appendPage(buildList(), buildEventPage([], { changeCursor: 3 })).changeCursor).toBe(3);
  });
});

it.each([
  [{ weekday: 0, hour: 23 }, true],
  [{ weekday: 1, hour: 4 }, false],
  [{ from: '2027-03-15T04:30:00Z' }, true],
  [{ to: '2027-03-15T04:30:00Z' }, false],
])('matches 11:30 PM on a Sunday in Chicago against %j: %s', (filter, expected) => {
  expect(matchesFilter(buildEvent({ startedAt: '2027-03-15T04:30:00Z' }), filter, CHICAGO)).toBe(
    expected,
  );
});

it('starts a new day at the site’s midnight', () => {
  const events = [
    buildEvent({ id: 'after', startedAt: '2027-03-16T05:00:00Z' }),
    buildEvent({ id: 'before', startedAt: '2027-03-16T04:59:59Z' }),
  ];
  expect(insertDayHeadings(events, CHICAGO).map(({ id }) => id)).toEqual([
    '2027-03-16',
    'after',
    '2027-03-15',
    'before',
  ]);
});
