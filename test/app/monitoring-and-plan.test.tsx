import { act, screen } from '@testing-library/react-native';

import { EventMonitoringSection } from '@/components/features/monitoring/EventMonitoringSection';
import { MonitoringSection } from '@/components/features/monitoring/MonitoringSection';
import { createFakePlanService } from '@/dev/services/fake-plan-service';
import { READ_ONLY_MESSAGE } from '@/lib/api/errors';
import type { MonitoringSetting, Plan } from '@/lib/api/types';
import type { RootRoute } from '@/lib/navigation/params';
import { createApiPlanService } from '@/lib/services/plan-service';

import { mockApi } from '../support/api-server';
import { buildMonitoringSetting } from '../support/dispatch-factories';
import { buildEvent, buildUser } from '../support/factories';
import { pressButton, pressControl } from '../support/interactions';
import { renderApp, renderInSite } from '../support/render';

const NOW = '2027-03-16T07:20:00Z';
const ON_DEMAND = buildMonitoringSetting({
  mode: 'on_demand',
  onDemandFrom: NOW,
  onDemandUntil: '2027-03-16T09:20:00Z',
  revision: 2,
});
const SETTINGS_TAB: RootRoute = { name: 'SiteTabs', params: { screen: 'Settings' } };

beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

function renderMonitoring(setting: MonitoringSetting, user = buildUser()) {
  mockApi('get', '/sites/{siteId}/monitoring', setting);
  return renderInSite(<MonitoringSection />, { user });
}

async function mockPlan(status: Plan['planStatus'], overrides?: Partial<Plan>) {
  mockApi('get', '/org', await createFakePlanService(status, overrides).getPlan());
}

function renderWithServerPlan(route: RootRoute) {
  return renderApp({ routes: [route], services: { createPlanService: createApiPlanService } });
}

describe('professional monitoring', () => {
  it('shows the end of on-demand monitoring in site time after Start now', async () => {
    mockApi('post', '/sites/{siteId}/monitoring/on-demand', ON_DEMAND);
    await renderMonitoring(buildMonitoringSetting());

    await pressButton(/^Start now/);

    expect(await screen.findByText('Until 4:20 AM CDT')).toBeOnTheScreen();
  });

  it('counts down', async () => {
    await renderMonitoring(ON_DEMAND);
    await screen.findByText('On demand');

    jest.setSystemTime(Date.parse('2027-03-16T07:37:01Z'));

    expect(await screen.findByText(/^1:42:\d\d$/)).toBeOnTheScreen();
  });

  it('shows the earlier mode when the countdown ends', async () => {
    await renderMonitoring(ON_DEMAND);
    await screen.findByText('On demand');

    jest.setSystemTime(Date.parse('2027-03-16T09:20:00Z'));

    expect(await screen.findByText('Not monitored')).toBeOnTheScreen();
  });

  it('extends from the end that it shows', async () => {
    const extended = { ...ON_DEMAND, onDemandUntil: '2027-03-16T11:20:00Z', revision: 3 };
    const requests = mockApi('post', '/sites/{siteId}/monitoring/on-demand/extend', extended);
    await renderMonitoring(ON_DEMAND);

    await pressButton('Add 2 hours');

    await screen.findByText('Until 6:20 AM CDT');
    expect(requests[0]?.body).toEqual({ onDemandUntil: ON_DEMAND.onDemandUntil });
  });

  it('stops on-demand monitoring', async () => {
    mockApi(
      'delete',
      '/sites/{siteId}/monitoring/on-demand',
      buildMonitoringSetting({ revision: 3 }),
    );
    await renderMonitoring(ON_DEMAND);

    await pressButton('Stop');

    expect(await screen.findByRole('button', { name: /^Start now/ })).toBeOnTheScreen();
  });

  it('saves the chosen mode', async () => {
    const always = buildMonitoringSetting({ mode: 'always', baseMode: 'always', revision: 2 });
    const requests = mockApi('put', '/sites/{siteId}/monitoring', always);
    await renderMonitoring(buildMonitoringSetting());

    await pressControl('radio', '24/7');

    await screen.findByText('Monitored now');
    expect(requests[0]?.body).toEqual({ mode: 'always' });
  });

  it('follows monitoring:update', async () => {
    const { emitSocketMessage } = await renderMonitoring(buildMonitoringSetting());
    await screen.findByText('Not monitored');

    await emitSocketMessage({ type: 'monitoring:update', monitoring: ON_DEMAND });

    expect(await screen.findByText('On demand')).toBeOnTheScreen();
  });

  it('is read-only for a viewer', async () => {
    await renderMonitoring(ON_DEMAND, buildUser({ role: 'viewer' }));

    await screen.findByText(READ_ONLY_MESSAGE);
    for (const control of [...screen.getAllByRole('button'), ...screen.getAllByRole('radio')]) {
      expect(control).toBeDisabled();
    }
  });

  it('is hidden without the add-on', async () => {
    await mockPlan('active', { monitoringAddon: false });
    await renderWithServerPlan(SETTINGS_TAB);

    await screen.findByText(/^Active · renews/);
    expect(screen.queryByText(/Professional monitoring/i)).toBeNull();
  });

  it('shows an operator’s note on an event after operator:update', async () => {
    const monitoring = { forwardedAt: NOW, actions: [], dispatches: [] };
    mockApi('get', '/events/{eventId}/monitoring', monitoring);
    const { emitSocketMessage } = await renderInSite(
      <EventMonitoringSection event={buildEvent()} />,
    );
    await screen.findByText('Sent to the monitoring center');

    mockApi('get', '/events/{eventId}/monitoring', {
      ...monitoring,
      actions: [
        { kind: 'noted', operatorName: 'Dana', note: 'The cleaning crew.', createdAt: NOW },
      ],
    });
    await emitSocketMessage({ type: 'operator:update', eventId: 'event-1' });

    expect(await screen.findByText('The cleaning crew.')).toBeOnTheScreen();
  });
});

describe('the plan', () => {
  it('shows its renewal date in site time', async () => {
    await mockPlan('active', { planRenewsAt: '2027-04-02T03:00:00Z' });

    await renderWithServerPlan({ name: 'PlanStatus' });

    expect(await screen.findByText('Apr 1, 2027')).toBeOnTheScreen();
  });

  it('shows a banner that leads to Plan status while it is past due', async () => {
    await mockPlan('past_due');
    await renderWithServerPlan(SETTINGS_TAB);

    await pressButton(/You can’t request help/);

    expect(await screen.findByRole('heading', { name: 'Payment is past due' })).toBeOnTheScreen();
  });

  it('leaves only Plan status and sign-out when it becomes inactive', async () => {
    await mockPlan('active');
    const { emitSocketMessage } = await renderWithServerPlan(SETTINGS_TAB);
    await screen.findByText(/^Active · renews/);

    await mockPlan('inactive');
    await emitSocketMessage({ type: 'org:update' });

    await screen.findByRole('heading', { name: 'Your plan is inactive' });
    expect(screen.getByRole('button')).toHaveAccessibleName('Sign out');
  });

  it('signs out while it is inactive', async () => {
    await mockPlan('inactive');
    mockApi('post', '/auth/sign-out', null);
    await renderWithServerPlan(SETTINGS_TAB);
    await screen.findByRole('heading', { name: 'Your plan is inactive' });

    await pressButton('Sign out');

    expect(await screen.findByText('Sign in to Yardlight')).toBeOnTheScreen();
  });

  it('unlocks the app when it is renewed', async () => {
    await mockPlan('inactive');
    await renderWithServerPlan(SETTINGS_TAB);
    await screen.findByRole('heading', { name: 'Your plan is inactive' });

    await mockPlan('active');
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(await screen.findByRole('button', { name: /North Yard/ })).toBeOnTheScreen();
  });
});
