import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AlertRule, AlertRuleInput } from '@/lib/alert-rules/rule';
import { INITIAL_ZONE, moveZonePoint } from '@/lib/alert-rules/zone';
import { READ_ONLY_MESSAGE } from '@/lib/api/errors';
import type { RootRoute } from '@/lib/navigation/params';

import { mockApi, mockApiError, type RecordedRequest } from '../support/api-server';
import { buildCamera, buildUser } from '../support/factories';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp } from '../support/render';

const EDITOR_ROUTES: RootRoute[] = [
  { name: 'AlertRules' },
  { name: 'AlertRule', params: { cameraId: 'dock' } },
];
const CROSSING_MESSAGE = 'The zone’s edges cross.';
const CROSSING_ERROR = {
  code: 'validation_failed',
  message: CROSSING_MESSAGE,
  fields: { zone: CROSSING_MESSAGE },
} as const;

function buildRule(cameraId: string, overrides: Partial<AlertRule> = {}): AlertRule {
  return {
    id: cameraId,
    cameraId,
    vehicles: true,
    intruders: true,
    loitering: true,
    afterHoursOnly: false,
    loiterSeconds: 60,
    zone: null,
    ...overrides,
  };
}

function mockDockRule(overrides: Partial<AlertRule>) {
  mockApi('get', '/sites/{siteId}/alert-rules', [buildRule('dock', overrides), buildRule('gate')]);
}

async function setSwitch(name: string, value: boolean) {
  const control = await screen.findByRole('switch', { name });
  await act(async () => fireEvent(control, 'valueChange', value));
}

async function runPointAction(pointName: RegExp, actionName: string) {
  const point = await screen.findByRole('button', { name: pointName });
  await act(async () => fireEvent(point, 'accessibilityAction', { nativeEvent: { actionName } }));
}

let saveRequests: RecordedRequest[];

async function saveRule() {
  await pressButton('Save');
  await screen.findByText('Rules saved');
  return saveRequests[0]?.body as AlertRuleInput;
}

beforeEach(() => {
  mockApi('get', '/sites/{siteId}/cameras', [
    buildCamera({ id: 'dock', name: 'Loading Dock' }),
    buildCamera({ id: 'gate', name: 'Front Gate' }),
  ]);
  mockDockRule({});
  mockApi('post', '/cameras/{cameraId}/alert-rule/preview', ({ body }) => ({
    alertCount: (body as AlertRuleInput).vehicles ? 37 : 4,
    savedRuleAlertCount: 37,
    trackCount: 90,
    isPartial: false,
    days: [],
  }));
  saveRequests = mockApi('put', '/cameras/{cameraId}/alert-rule', buildRule('dock'));
});

it('leads from Settings to a list of what each camera alerts on', async () => {
  mockDockRule({ vehicles: false, afterHoursOnly: true, zone: INITIAL_ZONE });
  await renderApp({ routes: [{ name: 'SiteTabs', params: { screen: 'Settings' } }] });

  await pressButton('2 cameras · 1 with a zone');

  const card = await screen.findByRole('button', { name: /Loading Dock/ });
  expect(card).toHaveTextContent(/Zone.*After hours only.*Intruders.*Loitering/);
  expect(card).not.toHaveTextContent(/Vehicles/);
});

describe('the rule editor', () => {
  it('saves the switches and the loitering time', async () => {
    await renderApp({ routes: EDITOR_ROUTES });

    await setSwitch('Vehicles', false);
    await setSwitch('After hours only', true);
    await pressButton('Longer loitering time');

    expect(await saveRule()).toEqual({
      vehicles: false,
      intruders: true,
      loitering: true,
      afterHoursOnly: true,
      loiterSeconds: 75,
      zone: null,
    });
  });

  it('previews a change before it is saved', async () => {
    await renderApp({ routes: EDITOR_ROUTES });

    await setSwitch('Vehicles', false);

    expect(await screen.findByText('4 alerts instead of 37')).toBeOnTheScreen();
    expect(saveRequests).toEqual([]);
  });

  it('copies the rule to the chosen cameras', async () => {
    const copyRequests = mockApi('post', '/cameras/{cameraId}/alert-rule/copy', []);
    await renderApp({ routes: EDITOR_ROUTES });

    await pressButton(/Copy to other cameras/);
    await pressControl('checkbox', /Front Gate/);
    await pressButton('Save and copy to 1 camera');

    await screen.findByText('Rules saved and copied to 1 camera');
    expect(copyRequests[0]?.body).toEqual({ cameraIds: ['gate'] });
  });

  it('takes over another owner’s change and keeps the edited fields', async () => {
    const { emitSocketMessage } = await renderApp({ routes: EDITOR_ROUTES });
    await pressControl('radio', 'Zone');

    mockDockRule({ loiterSeconds: 120 });
    await emitSocketMessage({ type: 'site:update', siteId: 'site-1' });

    await screen.findByText('2 minutes');
    expect(await saveRule()).toMatchObject({ loiterSeconds: 120, zone: INITIAL_ZONE });
  });

  it('asks before it discards a change', async () => {
    await renderApp({ routes: EDITOR_ROUTES });
    await setSwitch('Intruders', false);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is read-only for a viewer', async () => {
    mockDockRule({ zone: INITIAL_ZONE });
    await renderApp({ routes: EDITOR_ROUTES, user: buildUser({ role: 'viewer' }) });

    expect(await screen.findAllByRole('switch', { disabled: true })).toHaveLength(4);
    expect(await screen.findByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Save|Point|Copy|loitering time/ })).toBeNull();
  });

  it('shows the read-only message when the server refuses a save', async () => {
    mockApiError('put', '/cameras/{cameraId}/alert-rule', 403, {
      code: 'forbidden',
      message: 'Only an owner can do this.',
    });
    await renderApp({ routes: EDITOR_ROUTES });

    await pressButton('Save');

    expect(await screen.findByText(READ_ONLY_MESSAGE)).toBeOnTheScreen();
  });

  it('keeps a change and disables Save while offline', async () => {
    const { goOffline } = await renderApp({ routes: EDITOR_ROUTES });
    await setSwitch('Vehicles', false);

    await goOffline();

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled());
    expect(screen.getByRole('switch', { name: 'Vehicles' })).not.toBeChecked();
  });
});

describe('the zone editor', () => {
  beforeEach(() => mockDockRule({ zone: INITIAL_ZONE }));

  it('moves a point with a screen reader’s actions', async () => {
    await renderApp({ routes: EDITOR_ROUTES });

    await runPointAction(/Point 1 of 4, 15% from the left, 35% from the top/, 'moveRight');
    await runPointAction(/Point 1 of 4, 20% from the left/, 'moveUp');

    expect((await saveRule()).zone?.[0]).toEqual({ x: 0.2, y: 0.3 });
  });

  it('removes points down to three', async () => {
    await renderApp({ routes: EDITOR_ROUTES });

    await runPointAction(/Point 2 of 4/, 'activate');
    await pressButton('Remove point 2');
    await runPointAction(/Point 2 of 3/, 'activate');

    expect(screen.queryByRole('button', { name: /Remove point/ })).toBeNull();
  });

  it('restores the drawing after a switch to the whole picture and back', async () => {
    const zone = INITIAL_ZONE.slice(1);
    mockDockRule({ zone });
    await renderApp({ routes: EDITOR_ROUTES });

    await pressControl('radio', 'Whole picture');
    await pressControl('radio', 'Zone');

    expect((await saveRule()).zone).toEqual(zone);
  });

  it('shows what the preview finds wrong with the zone', async () => {
    mockApiError('post', '/cameras/{cameraId}/alert-rule/preview', 422, CROSSING_ERROR);
    await renderApp({ routes: EDITOR_ROUTES });

    expect(await screen.findByRole('alert')).toHaveTextContent(CROSSING_MESSAGE);
  });

  it('shows a refused zone’s error until a point moves', async () => {
    mockApiError('put', '/cameras/{cameraId}/alert-rule', 422, CROSSING_ERROR);
    await renderApp({ routes: EDITOR_ROUTES });
    await pressButton('Save');
    await screen.findByText(CROSSING_MESSAGE);

    await runPointAction(/Point 1 of 4/, 'moveLeft');

    await waitFor(() => expect(screen.queryByText(CROSSING_MESSAGE)).toBeNull());
  });

  it('keeps a point inside the picture and snaps it to a near border', () => {
    expect(moveZonePoint(INITIAL_ZONE, 0, { x: -0.4, y: 0.99 })[0]).toEqual({ x: 0, y: 1 });
  });
});
