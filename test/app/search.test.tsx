import { act, screen, waitFor } from '@testing-library/react-native';

import { formatSearchRange, serializeDateRange } from '@/lib/search/search-range';
import type { SearchQuery, SearchResult } from '@/lib/search/search-types';
import { HOUR_MS } from '@/lib/time/durations';
import { getSiteDate } from '@/lib/time/site-time';
import { mockApi, mockResponse } from '@/test/support/api-server';
import { buildEvent } from '@/test/support/factories';
import { pressButton, typeText } from '@/test/support/interactions';
import { renderApp } from '@/test/support/render';
import {
  buildInterpretation,
  buildSearchQuery,
  buildSearchResult,
  NO_TERMS,
} from '@/test/support/search-factories';

const CHICAGO = 'America/Chicago';

function openSearch(searches: SearchQuery[] = []) {
  mockApi('get', '/sites/{siteId}/search/history', { searches, nextCursor: null });
  return renderApp({ routes: [{ name: 'SiteTabs', params: { screen: 'Search' } }] });
}

function mockSearch(results: SearchResult[], interpretation = buildInterpretation()) {
  mockApi('post', '/sites/{siteId}/search/interpretation', interpretation);
  return mockApi('post', '/sites/{siteId}/search', results);
}

async function askQuestion(text: string) {
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  await typeText('Ask about your video', text);
  await pressButton('Send question');
}

afterEach(() => jest.useRealTimers());

describe('an answer', () => {
  test('acceptance check 6: shows each result in site time', async () => {
    mockSearch([buildSearchResult()]);
    await openSearch();

    await askQuestion('find white cars');

    expect(
      await screen.findByRole('button', {
        name: 'Front Gate, Mar 15, 2025, 7:41 PM CDT, 96% match',
      }),
    ).toBeVisible();
  });

  test('shows what was understood', async () => {
    mockSearch(
      [],
      buildInterpretation({ afterHours: true, excluded: { ...NO_TERMS, behaviors: ['parked'] } }),
    );
    await openSearch();

    await askQuestion('white cars after hours, not parked');

    expect(
      await screen.findByLabelText(
        'Searched for: Car; White; Not parked; After hours; Last 90 days',
      ),
    ).toBeTruthy();
  });

  test('names the words that it could not search for beside an empty result', async () => {
    mockSearch([], buildInterpretation({ unsupportedTerms: ['smoke', 'fire'] }));
    await openSearch();

    await askQuestion('any smoke or fire');

    expect(await screen.findByText('No matching video in this range')).toBeVisible();
    expect(screen.getByText('Couldn’t search for “smoke” or “fire”')).toBeVisible();
  });

  test('says when the range was cut to 90 days', async () => {
    await openSearch([buildSearchQuery({ rangeLimit: 'partly_expired' })]);

    expect(await screen.findByText(/Video is kept for 90 days/)).toBeVisible();
  });

  test('says that small animals are missed', async () => {
    await openSearch([
      buildSearchQuery(buildInterpretation({ included: { ...NO_TERMS, objects: ['animal'] } })),
    ]);

    expect(await screen.findByText(/Small animals are often missed/)).toBeVisible();
  });

  test('marks a clip whose color is unknown', async () => {
    await openSearch([
      buildSearchQuery({ results: [buildSearchResult({ quality: 'color_unknown' })] }),
    ]);

    expect(await screen.findByRole('button', { name: /Color unknown/ })).toBeVisible();
  });

  test('shows three clips until more are asked for', async () => {
    const results = ['a', 'b', 'c', 'd', 'e'].map((eventId) => buildSearchResult({ eventId }));
    await openSearch([buildSearchQuery({ results })]);

    await pressButton('Show 2 more clips');

    expect(screen.getAllByRole('button', { name: /96% match/ })).toHaveLength(5);
  });

  test('acceptance check 7: an expired result opens the clip-expired state', async () => {
    mockApi('get', '/events/{eventId}', buildEvent({ id: 'event-1', clipExpired: true }));
    await openSearch([buildSearchQuery({ results: [buildSearchResult({ clipExpired: true })] })]);

    await pressButton(/Expired/);

    expect(await screen.findByText('Clip expired')).toBeTruthy();
  });
});

describe('asking', () => {
  test('a suggested question is sent as it reads', async () => {
    const requests = mockSearch([]);
    await openSearch();

    await pressButton('What happened last night?');

    await waitFor(() =>
      expect(requests[0]?.body).toMatchObject({ text: 'What happened last night?' }),
    );
  });

  test('a refinement follows up on the latest search', async () => {
    const requests = mockSearch([]);
    await openSearch([buildSearchQuery()]);

    await pressButton('Any color');

    await waitFor(() =>
      expect(requests[0]?.body).toMatchObject({ text: 'Any color', previousId: 'search-1' }),
    );
  });

  test('a question after a long pause follows up on nothing', async () => {
    const requests = mockSearch([]);
    await openSearch([
      buildSearchQuery({ createdAt: new Date(Date.now() - HOUR_MS).toISOString() }),
    ]);

    await askQuestion('trucks');

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ id: expect.any(String), text: 'trucks' }),
    );
  });

  test('picked dates go with the next question', async () => {
    const requests = mockSearch([]);
    await openSearch();
    const today = getSiteDate(Date.now(), CHICAGO);

    await pressButton('Dates');
    await pressButton('Use for my next question');
    await askQuestion('trucks');

    await waitFor(() =>
      expect(requests[0]?.body).toMatchObject(
        serializeDateRange({ from: today, to: today }, CHICAGO),
      ),
    );
  });

  test('a question over 500 characters is kept and not sent', async () => {
    await openSearch();

    await typeText('Ask about your video', 'a'.repeat(501));

    expect(screen.getByText('Use at most 500 characters.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send question' })).toBeDisabled();
  });

  test('a search without an answer fails after 15 s and can be retried', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    mockSearch([]);
    const stalledRequests = mockResponse(
      'post',
      '/sites/{siteId}/search',
      () => new Promise(() => undefined),
    );
    await openSearch();
    await askQuestion('white cars');
    await screen.findByLabelText('Searching');
    await waitFor(() => expect(stalledRequests).toHaveLength(1));

    await act(() => jest.advanceTimersByTimeAsync(15_000));
    await screen.findByText('It took more than 15 seconds.');
    const requests = mockSearch([buildSearchResult()]);
    await pressButton('Try again');

    expect(await screen.findByText('1 clip, on Front Gate')).toBeVisible();
    expect(requests[0]?.body).toEqual(stalledRequests[0]?.body);
  });

  test('offline, the history stays and asking is disabled with a reason', async () => {
    const { goOffline } = await openSearch([buildSearchQuery()]);
    await screen.findByText('white cars');
    await typeText('Ask about your video', 'trucks');

    await goOffline();

    expect(await screen.findByText('Search is unavailable while you’re offline.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send question' })).toBeDisabled();
    expect(screen.getByText('white cars')).toBeVisible();
  });
});

test('clearing the history empties the chat', async () => {
  mockApi('delete', '/sites/{siteId}/search/history', null);
  await openSearch([buildSearchQuery()]);

  await pressButton('Search history');
  await pressButton('Clear history');
  await pressButton('Delete my searches');

  expect(await screen.findByText('What are you looking for?')).toBeTruthy();
});

test('picked dates are whole days of site time across a clock change', () => {
  expect(serializeDateRange({ from: '2027-03-13', to: '2027-03-14' }, CHICAGO)).toEqual({
    from: '2027-03-13T06:00:00.000Z',
    to: '2027-03-15T05:00:00.000Z',
  });
});

test.each([
  ['2027-03-16T00:00-05:00', '2027-03-16T15:30-05:00', 'Today'],
  ['2027-03-15T00:00-05:00', '2027-03-16T00:00-05:00', 'Yesterday'],
  ['2027-03-12T00:00-06:00', '2027-03-16T15:30-05:00', 'Fri, Mar 12 to now'],
  ['2027-03-08T00:00-06:00', '2027-03-15T00:00-05:00', 'Mar 8 to Mar 14'],
  ['2027-03-15T18:00-05:00', '2027-03-16T06:00-05:00', 'Yesterday, 6:00 PM to 6:00 AM CDT'],
  ['2027-03-16T15:00-05:00', '2027-03-16T15:30-05:00', 'Today, 3:00 PM to now'],
])('the range from %s to %s reads "%s"', (from, to, expected) => {
  const now = Date.parse('2027-03-16T15:30-05:00');

  expect(formatSearchRange(buildInterpretation({ from, to }), CHICAGO, now, now)).toBe(expected);
});
