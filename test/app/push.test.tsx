import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { PushPermissionBanner } from '@/components/features/push/PushPermissionBanner';
import { TestAlertRow } from '@/components/features/push/TestAlertRow';
import { endSession } from '@/lib/auth/session';
import { createDevicePushService } from '@/lib/services/device-push';
import { useSiteStore } from '@/lib/stores/site-store';

import { mockApi, mockApiError } from '../support/api-server';
import { buildEvent, buildSite } from '../support/factories';
import { FakePushService } from '../support/fake-push-service';
import { createFakeServices } from '../support/fake-services';
import { pressButton } from '../support/interactions';
import { renderApp, renderInSite } from '../support/render';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { kind: 'plan' } } } },
  }),
  getNotificationChannelAsync: async () => ({ importance: 2 }),
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: () => undefined,
}));

let push: FakePushService;

beforeEach(() => {
  push = new FakePushService();
});

describe('registration', () => {
  it('asks for the permission, and then sends the token', async () => {
    const requests = mockApi('put', '/me/push-device', null);
    push.permission = 'requestable';

    await renderApp({ services: { push } });

    await waitFor(() =>
      expect(requests[0]?.body).toEqual({ platform: 'ios', token: 'first-token' }),
    );
  });

  it('sends a refreshed token', async () => {
    const requests = mockApi('put', '/me/push-device', null);
    const subscribeToToken = jest.spyOn(push, 'subscribeToToken');
    await renderApp({ services: { push } });
    await waitFor(() => expect(subscribeToToken).toHaveBeenCalled());

    push.refreshToken('second-token');

    await waitFor(() => expect(requests.at(-1)?.body).toMatchObject({ token: 'second-token' }));
  });

  it('is withdrawn when the permission is denied', async () => {
    const requests = mockApi('delete', '/me/push-device', null);
    push.permission = 'denied';

    await renderApp({ services: { push } });

    await waitFor(() => expect(requests).not.toHaveLength(0));
  });

  it('ends with the session', async () => {
    await endSession({ ...createFakeServices(), push });

    expect(push.reset).toHaveBeenCalled();
  });
});

it('shows a banner until the denied permission is granted in the phone’s settings', async () => {
  push.permission = 'denied';
  await renderInSite(<PushPermissionBanner />, { services: { push } });

  await pressButton('Turn on');

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  expect(push.openSettings).toHaveBeenCalled();
});

describe('a tapped notification', () => {
  const sites = [buildSite(), buildSite({ id: 'site-2', name: 'Parts Warehouse' })];

  it('opens its alert in its own site from a cold start', async () => {
    mockApi(
      'get',
      '/events/{eventId}',
      buildEvent({ id: 'event-7', siteId: 'site-2', cameraName: 'Back Door' }),
    );
    push.tapNotification({ kind: 'event', siteId: 'site-2', eventId: 'event-7' });

    await renderApp({ sites, services: { push } });

    expect(await screen.findByRole('heading', { name: 'Back Door' })).toBeOnTheScreen();
    expect(useSiteStore.getState().selectedSiteId).toBe('site-2');
  });

  it('opens its dispatch while the app runs', async () => {
    const requests = mockApiError('get', '/dispatches/{dispatchId}', 404, {
      code: 'not_found',
      message: 'Not found',
    });
    await renderApp({ sites, services: { push } });
    await screen.findByText('Parts Warehouse');

    await act(async () =>
      push.tapNotification({ kind: 'dispatch', siteId: 'site-2', dispatchId: 'dispatch-3' }),
    );

    await waitFor(() => expect(requests[0]?.pathParams).toEqual({ dispatchId: 'dispatch-3' }));
  });

  it('of an unknown kind only opens the app', async () => {
    push.tapNotification({ kind: 'report', siteId: 'site-2' });

    await renderApp({ sites, services: { push } });

    expect(await screen.findByRole('button', { name: /Parts Warehouse/ })).toBeOnTheScreen();
  });
});

describe('Send a test alert', () => {
  it.each([
    ['accepted', /Test alert sent/],
    ['unavailable', /isn’t answering/],
  ] as const)('reports the outcome %s', async (outcome, expectedMessage) => {
    mockApi('put', '/me/push-device', null);
    mockApi('post', '/me/push-device/test', { outcome });
    await renderInSite(<TestAlertRow />);

    await pressButton(/Send a test alert/);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says why the phone is not registered', async () => {
    mockApiError('put', '/me/push-device', 409, {
      code: 'push_not_configured',
      message: 'Push is not set up.',
    });
    await renderInSite(<TestAlertRow />);

    await pressButton(/Alerts may not reach this phone/);

    expect(await screen.findByText('Push is not set up.')).toBeOnTheScreen();
  });
});

describe('the device’s push service', () => {
  const isAndroid = Platform.OS === 'android';

  it('creates the high-importance Android channel before it returns a token', async () => {
    await createDevicePushService().getToken();

    const channels = new Map(jest.mocked(Notifications.setNotificationChannelAsync).mock.calls);
    expect(channels.get('time_sensitive')?.importance).toBe(
      isAndroid ? Notifications.AndroidImportance.HIGH : undefined,
    );
  });

  it('counts a blocked Android channel as a denied permission', async () => {
    expect(await createDevicePushService().getPermission()).toBe(isAndroid ? 'denied' : 'granted');
  });

  it('delivers the tap that started the app, and clears it', () => {
    const listener = jest.fn();

    createDevicePushService().subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledWith({ kind: 'plan' });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});
