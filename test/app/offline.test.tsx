import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { QUERY_CACHE_STORAGE_KEY } from '@/lib/cache/query-persistence';
import { MAX_CACHE_CHARACTER_COUNT, serializeQueryCache } from '@/lib/cache/serialize-query-cache';
import { HOUR_MS } from '@/lib/time/durations';

import { mockApi, mockResponse, mockUnreachableServer } from '../support/api-server';
import { buildEvent, buildSite, buildUser } from '../support/factories';
import { openTab, pressButton, typeText } from '../support/interactions';
import { mockEvents } from '../support/mock-events';
import { renderApp, SESSION_TOKEN_PREFIX } from '../support/render';

const routes = [{ name: 'SiteTabs' } as const];

const findAlertRow = () => screen.findByRole('button', { name: /Loading Dock/ });
const findThumbnail = async () => within(await findAlertRow()).UNSAFE_getByType(Image);
const readStoredCache = () => AsyncStorage.getItem(QUERY_CACHE_STORAGE_KEY);

/** Opens Alerts online, and waits until its one alert is in the offline cache. */
async function renderCachedAlerts() {
  mockEvents([buildEvent()]);
  const app = await renderApp({ routes });
  await findAlertRow();
  await waitFor(async () => expect(await readStoredCache()).toContain('Loading Dock'));
  return app;
}

describe('the three kinds of offline', () => {
  it('says that the phone is offline, and keeps the list', async () => {
    const { goOffline } = await renderCachedAlerts();

    await goOffline();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(await findAlertRow()).toBeOnTheScreen();
  });

  it.each([
    ['a network error', mockUnreachableServer],
    [
      'a proxy’s error page',
      () => mockResponse('get', '/me', () => new Response('Bad Gateway', { status: 502 })),
    ],
  ])('says that the server is unreachable after %s', async (_cause, mockFailure) => {
    const { emitSocketMessage } = await renderApp();
    await screen.findByText('Lakeside Auto Group');
    mockFailure();

    await emitSocketMessage({ type: 'org:update' });

    expect(await screen.findByText('Can’t reach Yardlight')).toBeOnTheScreen();
  });

  it('says that the site is offline', async () => {
    await renderApp({ routes, sites: [buildSite({ isGatewayOnline: false })] });

    expect(await screen.findByText('This site is offline')).toBeOnTheScreen();
  });
});

it('trusts a reply from the server over the phone’s offline report', async () => {
  const { fakeServices } = await renderApp();
  await screen.findByText('Lakeside Auto Group');
  const probeRequests = mockApi('get', '/me', buildUser());

  act(() => fakeServices.network.setConnected(false));

  await waitFor(() => expect(screen.queryByText('You’re offline')).toBeNull());
  expect(probeRequests).not.toHaveLength(0);
});

it('catches up when the phone is online again', async () => {
  const { goOffline, fakeServices } = await renderCachedAlerts();
  await goOffline();
  mockEvents([
    buildEvent({ id: 'event-2', cameraName: 'Front Gate', changeSequence: 2 }),
    buildEvent(),
  ]);

  act(() => fakeServices.network.setConnected(true));

  await screen.findByRole('button', { name: /Front Gate/ });
  expect(screen.getAllByRole('button', { name: /Verified/ })).toHaveLength(2);
});

describe('after a cold start in airplane mode', () => {
  it('shows the cached alerts with their age', async () => {
    const { fakeServices } = await renderCachedAlerts();
    screen.unmount();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3 * HOUR_MS);

    await renderApp({ routes, fakeServices, isOffline: true });

    await findAlertRow().finally(() => clock.mockRestore());
    expect(await screen.findByText('Last updated 3 hours ago.')).toBeOnTheScreen();
  });

  it('shows a cached thumbnail without its signed URL', async () => {
    const { fakeServices } = await renderCachedAlerts();
    screen.unmount();

    await renderApp({ routes, fakeServices, isOffline: true });

    await waitFor(async () => expect((await findThumbnail()).props.source?.uri).toMatch(/^file:/));
  });
});

it('gets a new signed URL for a thumbnail that is neither cached nor loadable', async () => {
  mockEvents([buildEvent({ thumbnailUrl: '' })]);
  mockApi('get', '/events/{eventId}', buildEvent({ thumbnailUrl: 'https://storage.test/renewed' }));

  await renderApp({ routes });

  await waitFor(async () =>
    expect((await findThumbnail()).props.source?.uri).toBe('https://storage.test/renewed'),
  );
});

describe('the stored cache', () => {
  it('holds no session token and no signed URL', async () => {
    await renderCachedAlerts();

    const storedCache = await readStoredCache();
    expect(storedCache).not.toContain(SESSION_TOKEN_PREFIX);
    expect(storedCache).not.toContain('https://');
  });

  it('drops the least recently updated query to stay within its limit', () => {
    const queryClient = new QueryClient();
    const largeData = 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.4);
    ['oldest', 'middle', 'newest'].forEach((name, updatedAt) =>
      queryClient.setQueryData([name], largeData, { updatedAt }),
    );

    const storedCache = serializeQueryCache({
      timestamp: 2,
      buster: '',
      clientState: dehydrate(queryClient),
    });

    expect(JSON.parse(storedCache).clientState.queries).toMatchObject([
      { queryKey: ['newest'] },
      { queryKey: ['middle'] },
    ]);
  });
});

it('shows a second user on the same phone nothing of the first', async () => {
  const { fakeServices } = await renderCachedAlerts();
  const { cacheKey } = (await findThumbnail()).props.source;
  mockApi('post', '/auth/sign-out', null);
  await openTab('Settings');
  await pressButton('Sign out');
  await pressButton('Sign out of this phone');
  await screen.findByText('Sign in to Yardlight');

  mockUnreachableServer();
  mockApi('post', '/auth/code/request', null);
  mockApi('post', '/auth/code/verify', {
    token: 'second-token',
    user: buildUser({ id: 'user-2' }),
  });
  await typeText('Work e-mail', 'second@example.com');
  await pressButton('E-mail me a code');
  await typeText('Six-digit code', '123456');

  await screen.findByText('Your sites didn’t load');
  expect(screen.queryByText(/North Yard|Lakeside/, { includeHiddenElements: true })).toBeNull();
  expect(String(await readStoredCache())).not.toMatch(/North Yard|Loading Dock/);
  expect(await fakeServices.imageCache.resolveUri(cacheKey, null)).toBeNull();
});
