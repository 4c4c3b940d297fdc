import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import * as eventCardModule from '@/components/features/alerts/EventCard';
import type { Schemas, SiteEvent } from '@/lib/api/types';

import { mockApi, mockApiError, mockResponse } from '../support/api-server';
import { buildEvent, buildSite } from '../support/factories';
import { pressButton, pressControl } from '../support/interactions';
import { buildEventPage, mockEvents } from '../support/mock-events';
import { renderApp } from '../support/render';
import { startWebSocketServer } from '../support/websocket-server';

const ALERTS_TAB = { name: 'SiteTabs' } as const;
const ALERT_DETAIL = { name: 'AlertDetail', params: { eventId: 'event-1' } } as const;

const NEW_EVENT = buildEvent({
  id: 'new-event',
  type: 'vehicle',
  cameraName: 'Front Gate',
  startedAt: '2027-03-16T08:00:00Z',
  changeSequence: 2,
});

const findRow = (name: RegExp) => screen.findByRole('button', { name });

function buildEvents(eventCount: number): SiteEvent[] {
  const newestTime = Date.parse(buildEvent().startedAt);
  return Array.from({ length: eventCount }, (_, index) =>
    buildEvent({
      id: `event-${index}`,
      cameraName: `Camera ${index}`,
      startedAt: new Date(newestTime - index * 1000).toISOString(),
    }),
  );
}

function mockUserStateRoute() {
  let changeSequence = 1;
  return mockApi('patch', '/events/{eventId}', ({ body }) => {
    const { userState } = body as Schemas['UserStateInput'];
    changeSequence += 1;
    const userStateChange = { email: 'owner@example.com', at: '2027-03-16T07:20:00Z' };
    return buildEvent({
      userState,
      userStateChange,
      isUnread: userState === 'new',
      changeSequence,
    });
  });
}

describe('the Alerts tab', () => {
  it('warns that a site without cameras is not watched', async () => {
    mockEvents([]);

    await renderApp({ routes: [ALERTS_TAB], sites: [buildSite({ cameraCount: 0 })] });

    expect(await screen.findByText('This site isn’t watched')).toBeOnTheScreen();
  });

  it('lists an alert with its type, camera, site time and verdict', async () => {
    mockEvents([buildEvent()]);
    await renderApp({ routes: [ALERTS_TAB] });

    expect(await findRow(/^Intrusion, Loading Dock, 2:14 AM, Verified, new$/)).toBeOnTheScreen();
  });

  it.each([
    ['Vehicles', { scope: 'alerts', type: 'vehicle' }],
    ['All activity', { scope: 'all' }],
  ])('requests the filter of the %s chip', async (label, expectedQuery) => {
    const requests = mockEvents([]);
    await renderApp({ routes: [ALERTS_TAB] });

    await pressControl('radio', label);

    await waitFor(() => expect(requests.map(({ query }) => query)).toContainEqual(expectedQuery));
  });

  it('loads the next page when the end of the list is near', async () => {
    mockEvents(buildEvents(3), 2);
    await renderApp({ routes: [ALERTS_TAB] });

    expect(await findRow(/Camera 2/)).toBeOnTheScreen();
  });

  it('recovers from an error with Try again', async () => {
    mockApiError('get', '/sites/{siteId}/events', 500, { code: 'internal', message: 'Failed.' });
    await renderApp({ routes: [ALERTS_TAB] });
    await screen.findByText('Alerts didn’t load');
    mockEvents([buildEvent()]);

    await pressButton('Try again');

    expect(await findRow(/Loading Dock/)).toBeOnTheScreen();
  });

  it('renders one row for one new alert in a list of 5,000', async () => {
    const renderCard = jest.spyOn(eventCardModule, 'EventCard');
    mockEvents(buildEvents(5000), 5000);
    const { emitSocketMessage } = await renderApp({ routes: [ALERTS_TAB] });
    await findRow(/Camera 10,/);
    renderCard.mockClear();

    await emitSocketMessage({ type: 'event:new', event: NEW_EVENT });

    await findRow(/Front Gate/);
    expect(renderCard.mock.calls.map(([{ event }]) => event.id)).toEqual([NEW_EVENT.id]);
  });

  it('keeps an alert that arrives while the first page is loading', async () => {
    const app = await renderApp({ routes: [ALERTS_TAB] });
    mockResponse('get', '/sites/{siteId}/events', () => {
      app.fakeServices.socketServer.emitMessage({ type: 'event:new', event: NEW_EVENT });
      return HttpResponse.json(buildEventPage([buildEvent()]));
    });

    await pressControl('radio', 'All activity');

    expect(await findRow(/Front Gate/)).toBeOnTheScreen();
  });

  it('undoes the dismissal of a row from the toast', async () => {
    mockEvents([buildEvent()]);
    mockUserStateRoute();
    await renderApp({ routes: [ALERTS_TAB] });
    fireEvent(await findRow(/Loading Dock/), 'accessibilityAction');
    await findRow(/Loading Dock.*Dismissed/);

    await pressButton('Undo');

    expect(await findRow(/Loading Dock.*Verified, new/)).toBeOnTheScreen();
  });

  it('undoes Dismiss all from the toast', async () => {
    const dismissedAt = '2027-03-16T07:20:00Z';
    mockEvents([buildEvent()]);
    mockApi('post', '/sites/{siteId}/events/dismiss-all', { dismissedCount: 1, dismissedAt });
    const undoRequests = mockApi('post', '/sites/{siteId}/events/dismiss-all/undo', null);
    await renderApp({ routes: [ALERTS_TAB] });

    await pressButton('Dismiss all');
    await pressButton('Undo');

    await waitFor(() => expect(undoRequests[0]?.body).toEqual({ dismissedAt }));
  });
});

describe('over a WebSocket', () => {
  let server: Awaited<ReturnType<typeof startWebSocketServer>>;
  let serverEvents: SiteEvent[];
  let listRequests: ReturnType<typeof mockEvents>;

  beforeEach(async () => {
    server = await startWebSocketServer();
    serverEvents = [buildEvent()];
    listRequests = mockEvents(serverEvents);
    await renderApp({
      routes: [ALERTS_TAB],
      services: { createWebSocket: server.createWebSocket },
    });
    await waitFor(() => expect(server.joinedChannels).toEqual(['site:site-1']));
    await findRow(/Loading Dock/);
  });

  afterEach(() => act(() => server.stop()));

  it('sends the session token in the handshake', () => {
    expect(server.authorizationHeaders).toEqual([
      expect.stringMatching(/^Bearer test-session-token/),
    ]);
  });

  it('shows a new event, and then its verdict', async () => {
    server.emitMessage({ type: 'event:new', event: { ...NEW_EVENT, aiVerdict: 'pending' } });
    await findRow(/Front Gate.*Checking/);

    server.emitMessage({ type: 'event:verified', event: { ...NEW_EVENT, changeSequence: 3 } });

    expect(await findRow(/Front Gate.*Verified/)).toBeOnTheScreen();
  });

  it('reconnects and fetches the missed events with since', async () => {
    server.dropConnections();
    serverEvents.unshift(NEW_EVENT);

    await waitFor(() => expect(server.joinedChannels).toHaveLength(2));
    await findRow(/Front Gate/);
    expect(listRequests.map(({ query }) => query.since)).toContain('1');
    expect(screen.getAllByRole('button', { name: /Verified/ })).toHaveLength(2);
  });
});

describe('Alert detail', () => {
  it('shows the AI note and the site time with its zone', async () => {
    mockEvents([buildEvent()]);
    await renderApp({ routes: [ALERT_DETAIL] });

    expect(await screen.findByText(buildEvent().aiNote)).toBeOnTheScreen();
    expect(screen.getByText(/2:14 AM CDT · North Yard/)).toBeOnTheScreen();
  });

  it.each([
    ['sent', 3, 'Alert sent to 3 people'],
    ['sent', 0, 'Alert reached no phone'],
    ['disarmed', null, 'Not sent: site was disarmed'],
  ] as const)(
    'explains the delivery reason %s with %s recipients',
    async (reason, recipientCount, expectedText) => {
      mockEvents([buildEvent({ delivery: { reason, recipientCount, at: null } })]);
      await renderApp({ routes: [ALERT_DETAIL] });

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('says who marked an alert real', async () => {
    mockEvents([buildEvent()]);
    mockUserStateRoute();
    await renderApp({ routes: [ALERT_DETAIL] });

    await pressButton('Mark real');

    expect(await screen.findByText('Marked real by you')).toBeOnTheScreen();
  });

  it('offers Dismiss again after it failed', async () => {
    mockEvents([buildEvent()]);
    mockApiError('patch', '/events/{eventId}', 500, { code: 'internal', message: 'Not saved.' });
    await renderApp({ routes: [ALERT_DETAIL] });

    await pressButton('Dismiss');

    await screen.findByText('Not saved.');
    expect(await screen.findByRole('button', { name: 'Dismiss' })).toBeEnabled();
  });
});
