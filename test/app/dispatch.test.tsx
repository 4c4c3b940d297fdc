import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { RequestHelpButton } from '@/components/features/dispatch/RequestHelpButton';
import { createFakePlanService } from '@/dev/services/fake-plan-service';
import type { Dispatch } from '@/lib/api/types';
import { QUERY_CACHE_STORAGE_KEY } from '@/lib/cache/query-persistence';
import type { RootRoute } from '@/lib/navigation/params';

import {
  apiServer,
  mockApi,
  mockApiError,
  mockResponse,
  mockUnreachableServer,
} from '../support/api-server';
import {
  buildDispatch,
  buildDispatchEntry,
  buildSiteContacts,
} from '../support/dispatch-factories';
import { buildEvent, buildUser } from '../support/factories';
import { pressButton, pressControl, typeText } from '../support/interactions';
import { renderApp, renderInSite } from '../support/render';

const CALL_BUTTON = 'Call local emergency services';
const SETTINGS_TAB: RootRoute = { name: 'SiteTabs', params: { screen: 'Settings' } };
const REQUEST_HELP_BUTTON = <RequestHelpButton camera={{ id: 'camera-1', name: 'Loading Dock' }} />;

const openUrl = jest.spyOn(Linking, 'openURL');

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(buildDispatch().createdAt), advanceTimers: true });
  openUrl.mockReset().mockResolvedValue(undefined);
  mockApi('get', '/sites/{siteId}/contacts', buildSiteContacts());
});

afterEach(() => jest.useRealTimers());

function mockDispatches(...dispatches: [Dispatch, ...Dispatch[]]) {
  mockApi('get', '/dispatches/{dispatchId}', dispatches[0]);
  mockApi('get', '/sites/{siteId}/dispatches', { dispatches, nextCursor: null });
}

function renderStatus(dispatch: Dispatch) {
  mockDispatches(dispatch);
  return renderApp({ routes: [{ name: 'DispatchStatus', params: { dispatchId: dispatch.id } }] });
}

async function requestPolice() {
  await pressButton('Request help');
  await pressControl('radio', 'Police');
  await pressButton('Confirm: request police');
}

describe('Request help', () => {
  it('sends the alert’s camera and event, and opens the status', async () => {
    mockApi('get', '/events/{eventId}', buildEvent());
    const requests = mockApi('post', '/dispatches', buildDispatch());
    await renderApp({ routes: [{ name: 'AlertDetail', params: { eventId: 'event-1' } }] });

    await requestPolice();

    await screen.findByRole('heading', { name: 'Police requested' });
    expect(requests.map(({ body }) => body)).toEqual([
      { siteId: 'site-1', cameraId: 'camera-1', eventId: 'event-1', service: 'police' },
    ]);
  });

  it('shows the address and sends nothing before the confirmation', async () => {
    const requests = mockApi('post', '/dispatches', buildDispatch());
    await renderInSite(REQUEST_HELP_BUTTON);

    await pressButton('Request help');
    await pressControl('radio', 'Fire');

    expect(screen.getByText('4100 Foundry Rd, Chicago, IL')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  it.each([
    { status: 409, code: 'no_monitoring_center', expectedTitle: 'Request not sent' },
    { status: 500, code: 'internal', expectedTitle: 'Request not confirmed' },
  ] as const)('offers the dialer after $code', async ({ status, code, expectedTitle }) => {
    mockApiError('post', '/dispatches', status, { code, message: 'It failed.' });
    await renderInSite(REQUEST_HELP_BUTTON);

    await requestPolice();

    await screen.findByRole('heading', { name: expectedTitle });
    expect(screen.getByRole('button', { name: CALL_BUTTON })).toBeEnabled();
  });

  it('reads "not confirmed" after 10 seconds without a reply', async () => {
    mockResponse('post', '/dispatches', () => new Promise(() => undefined));
    await renderInSite(REQUEST_HELP_BUTTON);
    await requestPolice();

    await act(() => jest.advanceTimersByTimeAsync(10_100));

    expect(screen.getByRole('heading', { name: 'Request not confirmed' })).toBeOnTheScreen();
  });

  it('does not send a failed request when the connection returns', async () => {
    await renderInSite(REQUEST_HELP_BUTTON);
    await pressButton('Request help');
    await pressControl('radio', 'Police');
    mockUnreachableServer();
    await pressButton('Confirm: request police');
    await screen.findByRole('button', { name: CALL_BUTTON });

    apiServer.resetHandlers();
    const requests = mockApi('post', '/dispatches', buildDispatch());
    await act(() => jest.advanceTimersByTimeAsync(5000));

    await screen.findByRole('button', { name: 'Try again' });
    expect(requests).toEqual([]);
  });

  it('is disabled with the reason while payment is past due', async () => {
    await renderInSite(REQUEST_HELP_BUTTON, {
      services: { createPlanService: () => createFakePlanService('past_due') },
    });

    await screen.findByText('Request help is unavailable while payment is past due.');
    expect(screen.getByRole('button', { name: 'Request help' })).toBeDisabled();
  });

  it('dials the cached local number while offline', async () => {
    const { goOffline } = await renderInSite(REQUEST_HELP_BUTTON);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toContain('555-0100'),
    );
    await goOffline();

    await pressButton('Call for help');
    await pressButton(CALL_BUTTON);

    expect(openUrl).toHaveBeenCalledWith('tel:+13125550100');
  });
});

describe('Dispatch status', () => {
  const operatorEntry = buildDispatchEntry({
    kind: 'dispatched',
    userId: null,
    actorName: 'Dana',
    note: 'Two cars.',
    createdAt: '2027-03-16T07:17:00Z',
  });
  const dispatched = buildDispatch({
    state: 'dispatched',
    revision: 3,
    entries: [buildDispatchEntry(), operatorEntry],
  });

  it('shows the state and note of dispatch:update in site time', async () => {
    const { emitSocketMessage } = await renderStatus(buildDispatch());
    await screen.findByRole('heading', { name: 'Police requested' });

    await emitSocketMessage({ type: 'dispatch:update', dispatch: dispatched });

    await screen.findByRole('heading', { name: 'Police dispatched' });
    expect(screen.getByText('2:17 AM CDT · Operator Dana')).toBeOnTheScreen();
    expect(screen.getByText('Two cars.')).toBeOnTheScreen();
  });

  it('ignores an update with an older revision', async () => {
    const { emitSocketMessage } = await renderStatus(dispatched);
    await screen.findByText('Two cars.');

    await emitSocketMessage({ type: 'dispatch:update', dispatch: buildDispatch() });
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(screen.getByRole('heading', { name: 'Police dispatched' })).toBeOnTheScreen();
  });

  it.each([
    { clock: 'right', phoneTime: '2027-03-16T07:15:00Z' },
    { clock: '10 minutes behind', phoneTime: '2027-03-16T07:05:00Z' },
  ])(
    'offers the dialer after 60 seconds offline, with a phone clock that is $clock',
    async ({ phoneTime }) => {
      jest.setSystemTime(Date.parse(phoneTime));
      const { goOffline } = await renderStatus(buildDispatch());
      await screen.findByRole('heading', { name: 'Police requested' });
      await goOffline();

      await act(async () => jest.advanceTimersByTime(60_000));

      expect(screen.getByRole('button', { name: CALL_BUTTON })).toBeOnTheScreen();
    },
  );

  it('offers 911 beside the local number as soon as the server reports it unconfirmed', async () => {
    await renderStatus(buildDispatch({ isUnconfirmed: true }));

    await pressButton('Call 911');

    expect(openUrl).toHaveBeenCalledWith('tel:911');
  });

  it('dials 911 for a failed dispatch at a site without a local number', async () => {
    mockApi('get', '/sites/{siteId}/contacts', buildSiteContacts({ localEmergencyNumber: null }));
    await renderStatus(buildDispatch({ state: 'failed' }));

    await pressButton(CALL_BUTTON);

    expect(openUrl).toHaveBeenCalledWith('tel:911');
  });

  it('shows the number on a device without a dialer', async () => {
    openUrl.mockRejectedValue(new Error('No activity handles tel:'));
    await renderStatus(buildDispatch({ state: 'failed' }));

    await pressButton('Call 911');

    expect(await screen.findByText('No call was placed. The number is 911.')).toBeOnTheScreen();
  });

  it('requests the same service again after the dispatch was closed', async () => {
    const requests = mockApi(
      'post',
      '/dispatches',
      buildDispatch({ id: 'dispatch-2', service: 'fire' }),
    );
    await renderStatus(buildDispatch({ service: 'fire', state: 'closed' }));

    await pressButton('Request help again');
    await pressButton('Confirm: request fire department');

    await screen.findByRole('heading', { name: 'Fire department requested' });
    expect(requests[0]?.body).toMatchObject({ service: 'fire' });
  });

  it('stays open after Ask to cancel', async () => {
    mockApi('post', '/dispatches/{dispatchId}/cancel', {
      ...dispatched,
      isCancelRequested: true,
      revision: 4,
    });
    await renderStatus(dispatched);

    await pressButton('Ask to cancel');
    await pressButton('Yes, ask to cancel');

    await screen.findByText('Cancellation requested');
    expect(screen.getByRole('heading', { name: 'Police dispatched' })).toBeOnTheScreen();
  });
});

describe('the banner of the site’s tabs', () => {
  it('shows an open dispatch after a restart without a connection', async () => {
    mockDispatches(buildDispatch({ state: 'dispatched' }));
    const { fakeServices } = await renderApp({ routes: [SETTINGS_TAB] });
    await waitFor(async () =>
      expect(await AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY)).toContain('dispatch-1'),
    );
    screen.unmount();

    await renderApp({ routes: [SETTINGS_TAB], fakeServices, isOffline: true });
    await pressButton(/Police dispatched/);

    expect(await screen.findByRole('heading', { name: 'Police dispatched' })).toBeOnTheScreen();
  });

  it('shows a dispatch that has just failed', async () => {
    mockDispatches(
      buildDispatch({ state: 'failed', entries: [buildDispatchEntry({ kind: 'failed' })] }),
    );

    await renderApp({ routes: [SETTINGS_TAB] });

    expect(await screen.findByRole('button', { name: /Police request failed/ })).toBeOnTheScreen();
  });

  it('leads to the list, which also has the past dispatches, when two are open', async () => {
    mockDispatches(
      buildDispatch(),
      buildDispatch({ id: 'dispatch-2', service: 'fire' }),
      buildDispatch({
        id: 'dispatch-3',
        service: 'medical',
        state: 'closed',
        createdAt: '2027-03-13T04:30:00Z',
      }),
    );
    await renderApp({ routes: [SETTINGS_TAB] });

    await pressButton(/1 more help request/);

    expect(
      await screen.findByRole('button', { name: /Medical help request closed/ }),
    ).toHaveTextContent(/Fri, Mar 12, 10:30 PM CST/);
  });
});

describe('Emergency contacts', () => {
  const routes: RootRoute[] = [{ name: 'SiteContacts' }];

  it('sends phone numbers as typed, and an empty contact as null', async () => {
    const requests = mockApi('put', '/sites/{siteId}/contacts', buildSiteContacts());
    await renderApp({ routes });

    await typeText('First contact name', 'Maria');
    await typeText('First contact phone number', '312.555.0142');
    await pressButton('Save');

    await screen.findByText('Emergency contacts saved');
    expect(requests[0]?.body).toMatchObject({
      primaryContact: { name: 'Maria', phoneNumber: '312.555.0142' },
      secondaryContact: null,
      localEmergencyNumber: '(312) 555-0100',
    });
  });

  it('asks for the phone number of a contact that has only a name', async () => {
    await renderApp({ routes });

    await typeText('Second contact name', 'Sam');
    await pressButton('Save');

    expect(await screen.findByText('Enter this contact’s phone number.')).toBeOnTheScreen();
  });

  it('keeps a refused number and shows why', async () => {
    const message = 'Enter a phone number with its area code.';
    mockApiError('put', '/sites/{siteId}/contacts', 422, {
      code: 'validation_failed',
      message,
      fields: { localEmergencyNumber: message },
    });
    await renderApp({ routes });

    await typeText('Local emergency number', '555-0100');
    await pressButton('Save');

    await screen.findByText(message);
    expect(screen.getByLabelText('Local emergency number')).toHaveDisplayValue('555-0100');
  });

  it('is read-only for a viewer', async () => {
    await renderApp({ routes, user: buildUser({ role: 'viewer' }) });

    expect(await screen.findByLabelText('Access notes')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
