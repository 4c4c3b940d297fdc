import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { describeChange } from '@/lib/insights/daily-activity';
import { mockApi } from '@/test/support/api-server';
import { pressButton, pressControl } from '@/test/support/interactions';
import { mockEvents } from '@/test/support/mock-events';
import { renderApp } from '@/test/support/render';
import { buildInsights } from '@/test/support/search-factories';

const PERIOD_FILTER = { scope: 'not_rejected', from: buildInsights().from, to: buildInsights().to };

async function openInsights(insights = buildInsights()) {
  const insightsRequests = mockApi('get', '/sites/{siteId}/insights', insights);
  const eventRequests = mockEvents([]);
  await renderApp({ routes: [{ name: 'SiteTabs', params: { screen: 'Insights' } }] });
  return { insightsRequests, eventRequests };
}

test('loads the chosen period', async () => {
  const { insightsRequests } = await openInsights();

  await pressControl('radio', '90 days');

  await waitFor(() => expect(insightsRequests.at(-1)?.query).toEqual({ days: '90' }));
});

test('each chart has a text summary for screen readers', async () => {
  await openInsights();

  expect(
    await screen.findByLabelText(
      'Last 7 days: 12 events. Vehicles 8, People 4. Busiest day: Mon, Mar 15.',
    ),
  ).toBeVisible();
  expect(
    screen.getByRole('img', { name: /Busiest: Monday, 9 AM to 10 AM, 12 events/ }),
  ).toBeVisible();
});

test.each([
  ['a bar', /^Mon, Mar 15/, { from: '2027-03-15T05:00:00.000Z', to: '2027-03-16T05:00:00.000Z' }],
  ['a type', 'People: 4 events', { type: 'person' }],
  ['the peak hour', /^Peak/, { weekday: '1', hour: '9' }],
  ['a camera', 'Front Gate: 12 events', { cameraId: 'camera-1' }],
  ['the filtered count', /AI filtered out 3 events/, { scope: 'rejected' }],
])('tapping %s opens its events', async (_description, name, expectedFilter) => {
  const { eventRequests } = await openInsights();

  await pressButton(name);

  await waitFor(() =>
    expect(eventRequests[0]?.query).toMatchObject({ ...PERIOD_FILTER, ...expectedFilter }),
  );
});

test('tapping a heat map cell opens its events', async () => {
  const { eventRequests } = await openInsights();

  fireEvent.press(await screen.findByTestId('hour-cell-0-23', { includeHiddenElements: true }));

  await waitFor(() =>
    expect(eventRequests[0]?.query).toMatchObject({ ...PERIOD_FILTER, weekday: '0', hour: '23' }),
  );
});

test('a period without events has an empty state', async () => {
  await openInsights(buildInsights({ eventCount: 0 }));

  expect(await screen.findByText('No activity in 7 days')).toBeVisible();
});

test.each([
  [{ previousEventCount: 10 }, 'Up 20% on last week'],
  [{ previousEventCount: 16 }, 'Down 25% on last week'],
  [{ previousEventCount: 12 }, 'Same as last week'],
  [{ previousEventCount: 0 }, 'Up 12 on last week'],
  [{ isPreviousPeriodComplete: false }, undefined],
])('the change for %o is %s', (overrides, expected) => {
  expect(describeChange(buildInsights(overrides))?.label).toBe(expected);
});
