import { screen, waitFor } from '@testing-library/react-native';

import { SESSION_TOKEN_KEY } from '@/lib/auth/session';

import { mockApi, mockApiError, mockUnreachableServer } from '../support/api-server';
import { buildUser } from '../support/factories';
import { pressButton, typeText } from '../support/interactions';
import { renderApp } from '../support/render';

const NEW_SESSION = { token: 'new-token', user: buildUser() };

async function requestCode(email = 'owner@example.com') {
  await typeText('Work e-mail', email);
  await pressButton('E-mail me a code');
}

describe('the e-mail step', () => {
  it('ignores letter case and surrounding spaces', async () => {
    const requests = mockApi('post', '/auth/code/request', null);
    await renderApp({ user: null });

    await requestCode('  Owner@Example.com ');

    await screen.findByText('Check your e-mail');
    expect(requests.map(({ body }) => body)).toEqual([{ email: 'owner@example.com' }]);
  });

  it('names an incomplete address', async () => {
    await renderApp({ user: null });

    await requestCode('owner@');

    expect(await screen.findByRole('alert')).toHaveTextContent(/like name@example.com/);
  });

  it('asks to try again, and keeps the address, when the server is unreachable', async () => {
    await renderApp({ user: null });
    mockUnreachableServer();

    await requestCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Yardlight.*try again/);
    expect(screen.getByDisplayValue('owner@example.com')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  beforeEach(() => void mockApi('post', '/auth/code/request', null));

  it('signs in as soon as a code is pasted, even with spaces', async () => {
    const requests = mockApi('post', '/auth/code/verify', NEW_SESSION);
    await renderApp({ user: null });
    await requestCode();

    await typeText('Six-digit code', ' 123 456 ');

    expect(await screen.findByText('North Yard')).toBeOnTheScreen();
    expect(requests.map(({ body }) => body)).toEqual([
      { email: 'owner@example.com', code: '123456', deviceName: 'Test phone' },
    ]);
  });

  it('keeps the session token in the secure store', async () => {
    mockApi('post', '/auth/code/verify', NEW_SESSION);
    const { fakeServices } = await renderApp({ user: null });
    await requestCode();

    await typeText('Six-digit code', '123456');

    await screen.findByText('North Yard');
    expect(await fakeServices.secureStore.getItem(SESSION_TOKEN_KEY)).toBe('new-token');
  });

  it.each([
    [422, { code: 'invalid_code', message: 'Wrong code.', fields: { code: 'Wrong code.' } }],
    [429, { code: 'sign_in_locked', message: 'Try again in 15 minutes.' }],
  ] as const)('shows the message of a %d inline', async (status, error) => {
    mockApiError('post', '/auth/code/verify', status, error);
    await renderApp({ user: null });
    await requestCode();

    await typeText('Six-digit code', '000000');

    expect(await screen.findByRole('alert', { name: error.message })).toBeOnTheScreen();
  });
});

describe('a session', () => {
  it('ends on a 401', async () => {
    const { emitSocketMessage, fakeServices } = await renderApp();
    await screen.findByText('North Yard');
    mockApiError('get', '/sites', 401, { code: 'unauthenticated', message: 'Sign in again.' });

    await emitSocketMessage({ type: 'site:update', siteId: 'site-1' });

    expect(await screen.findByText('Sign in to Yardlight')).toBeOnTheScreen();
    expect(await fakeServices.secureStore.getItem(SESSION_TOKEN_KEY)).toBeNull();
  });

  it('deletes downloaded video when it ends', async () => {
    mockApi('post', '/auth/sign-out', null);
    const { fakeServices } = await renderApp({
      routes: [{ name: 'SiteTabs', params: { screen: 'Settings' } }],
    });

    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await waitFor(() => expect(fakeServices.videoSharing.deleteDownloads).toHaveBeenCalled());
  });

  it('is ended on the server by Sign out', async () => {
    const requests = mockApi('post', '/auth/sign-out', null);
    await renderApp({ routes: [{ name: 'SiteTabs', params: { screen: 'Settings' } }] });

    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await screen.findByText('Sign in to Yardlight');
    expect(requests[0]?.authorization).toMatch(/^Bearer test-session-token/);
  });
});
