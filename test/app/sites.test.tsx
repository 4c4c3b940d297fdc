import { screen } from '@testing-library/react-native';

import { READ_ONLY_MESSAGE } from '@/lib/api/errors';

import { mockApi, mockApiError } from '../support/api-server';
import { buildSite, buildUser } from '../support/factories';
import { pressButton, pressControl, typeText } from '../support/interactions';
import { renderApp } from '../support/render';

const VIEWER = buildUser({ role: 'viewer' });

describe('the Site list', () => {
  it('shows a site’s address, cameras, armed state and unread alerts', async () => {
    await renderApp({
      sites: [buildSite({ cameraCount: 7, offlineCameraCount: 1, unreadAlertCount: 2 })],
    });

    expect(await screen.findByRole('button', { name: /North Yard/ })).toHaveTextContent(
      /4100 Foundry Rd.*Armed.*7 cameras.*1 offline.*2 new alerts/,
    );
  });

  it('does not offer Add site to a viewer', async () => {
    await renderApp({ user: VIEWER, sites: [] });

    await screen.findByText('Sites appear here once an owner adds them.');
    expect(screen.queryByRole('button', { name: 'Add site' })).toBeNull();
  });
});

it('switches the tabs to another site', async () => {
  const sites = [buildSite(), buildSite({ id: 'site-2', name: 'Parts Warehouse' })];
  await renderApp({ sites, routes: [{ name: 'SiteTabs', params: { screen: 'Settings' } }] });

  await pressButton('North Yard, switch site');
  await pressControl('radio', /Parts Warehouse/);

  expect(
    await screen.findByRole('button', { name: 'Parts Warehouse, switch site' }),
  ).toBeOnTheScreen();
});

describe('Add site', () => {
  beforeEach(() => renderApp({ routes: [{ name: 'AddSite' }] }));

  it('names each missing field', async () => {
    await pressButton('Pair and add site');

    expect(await screen.findAllByRole('alert')).toHaveLength(3);
  });

  it('shows a refused pairing code beside its field and keeps what was typed', async () => {
    const message = 'That gateway is offline.';
    mockApiError('post', '/sites', 409, {
      code: 'conflict',
      message,
      fields: { pairingCode: message },
    });
    await typeText('Pairing code', 'ABCD-EFGH');
    await typeText('Site name', 'South Yard');
    await typeText('Address', '1 Main St');

    await pressButton('Pair and add site');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
    expect(screen.getByDisplayValue('South Yard')).toBeOnTheScreen();
  });

  it('leaves only after confirming that typed text is discarded', async () => {
    await typeText('Site name', 'South Yard');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(await screen.findByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
  });
});

describe('Site details', () => {
  const routes = [{ name: 'EditSite' } as const];

  async function saveSite() {
    const requests = mockApi('put', '/sites/{siteId}', buildSite());
    await pressButton('Save');
    await screen.findByText('Site saved');
    return requests[0]?.body;
  }

  it('saves a time zone that was found by city', async () => {
    await renderApp({ routes });

    await pressButton(/^Time zone/);
    await typeText('Search time zones', 'tucson');
    await pressControl('radio', /Phoenix/);

    expect(await saveSite()).toMatchObject({ timeZone: 'America/Phoenix' });
  });

  it('saves the same business hours for several days', async () => {
    await renderApp({ routes });

    await pressButton(/^Saturday/);
    await pressControl('checkbox', 'Sunday');
    await pressControl('radio', 'Open');
    await pressButton(/^Closes/);
    await pressControl('radio', 'Hour 2');
    await pressButton('Done');
    await pressButton('Set hours');

    const hours = { open: '08:00', close: '14:00' };
    expect(await saveSite()).toMatchObject({ businessHours: { sat: hours, sun: hours } });
  });

  it('drops the coordinates of the old address', async () => {
    await renderApp({ routes, sites: [buildSite({ lat: 41.8, lng: -87.6 })] });
    await screen.findByRole('button', { name: 'Save' });

    await typeText('Address', '82 Depot St, Denver, CO');

    expect(await saveSite()).not.toHaveProperty('lat');
  });

  it('is read-only for a viewer', async () => {
    await renderApp({ routes, user: VIEWER });

    await screen.findByText(READ_ONLY_MESSAGE);
    expect(screen.getByLabelText('Site name')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('shows the read-only message after a 403', async () => {
    mockApiError('put', '/sites/{siteId}', 403, { code: 'forbidden', message: 'Forbidden.' });
    await renderApp({ routes });

    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: READ_ONLY_MESSAGE })).toBeOnTheScreen();
  });
});
