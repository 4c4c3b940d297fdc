import { screen, waitFor } from '@testing-library/react-native';

import type { Schemas, StaffMember } from '@/lib/api/types';
import { createPasskeyError } from '@/lib/services/passkeys';

import { mockApi, mockApiError } from '../support/api-server';
import { buildSite, buildUser } from '../support/factories';
import { createFakeServices } from '../support/fake-services';
import { pressButton, pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/render';

const CHALLENGE = { challengeId: 'challenge-1', options: { challenge: 'AAAA' } };
const TIME = '2027-03-16T07:14:00.000Z';

describe('passkey sign-in', () => {
  beforeEach(() => void mockApi('post', '/auth/code/request', CHALLENGE));

  it('sends the signed challenge and opens the sites', async () => {
    const requests = mockApi('post', '/auth/code/verify', { token: 'token', user: buildUser() });
    await renderApp({ user: null });

    await pressButton('Use a passkey');

    await screen.findByText('North Yard');
    expect(requests[0]?.body).toMatchObject({
      passkey: { challengeId: 'challenge-1', credential: { id: 'credential-1' } },
    });
  });

  it('shows no error when the prompt is canceled', async () => {
    const services = createFakeServices();
    services.passkeys.getCredential.mockResolvedValue(null);
    await renderApp({ user: null, services });

    await pressButton('Use a passkey');

    await waitFor(() => expect(services.passkeys.getCredential).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Use a passkey', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says so when the phone has no passkey', async () => {
    const services = createFakeServices();
    services.passkeys.getCredential.mockRejectedValue(createPasskeyError('not_found'));
    await renderApp({ user: null, services });

    await pressButton('Use a passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(/no Yardlight passkey/);
  });
});

describe('Account', () => {
  const phone: Schemas['Session'] = {
    id: 'session-1',
    deviceName: 'Pixel 10',
    lastUsedAt: TIME,
    isCurrent: true,
    canReceiveAlerts: true,
  };

  async function renderAccount(user = buildUser()) {
    mockApi('get', '/passkeys', [
      { id: 'passkey-1', name: 'Pixel 10', createdAt: TIME, lastUsedAt: null },
    ]);
    mockApi('get', '/sessions', [
      phone,
      { ...phone, id: 'session-2', deviceName: 'iPad', isCurrent: false },
    ]);
    await renderApp({ user, routes: [{ name: 'Account' }] });
  }

  it('removes a passkey after a confirmation', async () => {
    const requests = mockApi('delete', '/passkeys/{passkeyId}', null);
    await renderAccount();

    await pressButton('Remove the passkey of Pixel 10');
    await pressButton('Remove passkey');

    await screen.findByText('Passkey removed');
    expect(requests[0]?.pathParams).toEqual({ passkeyId: 'passkey-1' });
  });

  it('signs out another device', async () => {
    const requests = mockApi('delete', '/sessions/{sessionId}', null);
    await renderAccount();

    await pressButton('Sign out iPad');
    await pressButton('Sign out device');

    await screen.findByText('Device signed out');
    expect(requests[0]?.pathParams).toEqual({ sessionId: 'session-2' });
  });

  it('returns to Sign-in after signing out everywhere', async () => {
    mockApi('delete', '/sessions', null);
    await renderAccount();

    await pressButton('Sign out of all devices');
    await pressButton('Sign out everywhere');

    expect(await screen.findByText('Sign in to Yardlight')).toBeOnTheScreen();
  });

  it('offers a viewer neither Staff nor the activity log', async () => {
    await renderAccount(buildUser({ role: 'viewer' }));

    await screen.findByText(/^Viewer/);
    expect(screen.queryByRole('button', { name: /Staff|Activity log/ })).toBeNull();
  });
});

describe('Staff', () => {
  async function renderStaff(overrides: Partial<StaffMember> = {}) {
    const member: StaffMember = {
      id: 'user-sam',
      email: 'sam@example.com',
      role: 'viewer',
      invitedAt: TIME,
      hasJoined: true,
      canReceiveAlerts: true,
      ...overrides,
    };
    mockApi('get', '/staff', [member]);
    await renderApp({ routes: [{ name: 'Staff' }] });
    return member;
  }

  it('marks who has no device that can receive alerts', async () => {
    await renderStaff({ canReceiveAlerts: false });

    expect(await screen.findByText('Can’t get alerts')).toBeOnTheScreen();
  });

  it('invites the normalized address with the chosen role', async () => {
    const requests = mockApi('post', '/staff', await renderStaff());

    await pressButton('Invite someone');
    await typeText('E-mail', ' Kim@Example.com ');
    await pressControl('radio', /Owner/);
    await pressButton('Send invitation');

    await screen.findByText(/^Invitation sent/);
    expect(requests[0]?.body).toEqual({ email: 'kim@example.com', role: 'owner' });
  });

  it('keeps the address and shows why an invitation was refused', async () => {
    const message = 'kim@example.com already has a Yardlight account.';
    mockApiError('post', '/staff', 409, { code: 'conflict', message, fields: { email: message } });
    await renderStaff();

    await pressButton('Invite someone');
    await typeText('E-mail', 'kim@example.com');
    await pressButton('Send invitation');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('kim@example.com')).toBeOnTheScreen();
  });

  it('changes a role', async () => {
    const requests = mockApi('patch', '/staff/{userId}', await renderStaff());

    await pressButton(/sam@example.com/);
    await pressControl('radio', /Owner/);

    await screen.findByText('Role changed');
    expect(requests[0]?.body).toEqual({ role: 'owner' });
  });

  it('sends an open invitation again', async () => {
    const requests = mockApi('post', '/staff/{userId}/invitation', null);
    await renderStaff({ hasJoined: false });

    await pressButton(/sam@example.com/);
    await pressButton('Send invitation again');

    await screen.findByText('Invitation sent again');
    expect(requests[0]?.pathParams).toEqual({ userId: 'user-sam' });
  });
});

describe('the activity log', () => {
  it('names the operator and gives the time at the site', async () => {
    const entry: Schemas['ActivityEntry'] = {
      id: 1,
      actorKind: 'operator',
      actorName: 'Dana',
      action: 'video_watched',
      siteId: buildSite().id,
      subject: 'Front Gate',
      createdAt: TIME,
    };
    mockApi('get', '/activity', { entries: [entry], nextCursor: null });

    await renderApp({ routes: [{ name: 'ActivityLog' }] });

    expect(await screen.findByText(/2:14.AM CDT$/)).toBeOnTheScreen();
    expect(screen.getByText('By operator Dana')).toBeOnTheScreen();
  });
});
