import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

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

/** `position` is in a chart of 240 by 70 points, where a heat map cell is 10 by 10. */
async function touchChart(
  chartId: string,
  gesture: 'tap' | 'drag',
  position: { x: number; y: number },
) {
  const chart = await screen.findByTestId(chartId, { includeHiddenElements: true });
  await act(async () =>
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 240, height: 70 } } }),
  );
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`${chartId}-${gesture}`), [
      { state: State.BEGAN, ...position },
      { state: State.ACTIVE, ...position },
      { state: State.END, ...position },
    ]),
  );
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
  [
    'the peak day',
    /^Peak day: Mon, Mar 15/,
    { from: '2027-03-15T05:00:00.000Z', to: '2027-03-16T05:00:00.000Z' },
  ],
  ['a type', 'People: 4 events', { type: 'person' }],
  ['the peak hour', /^Peak hour/, { weekday: '1', hour: '9' }],
  ['a camera', 'Front Gate: 12 events', { cameraId: 'camera-1' }],
  ['the filtered count', /AI filtered out 3 events/, { scope: 'rejected' }],
])('tapping %s opens its events', async (_description, name, expectedFilter) => {
  const { eventRequests } = await openInsights();

  await pressButton(name);

  await waitFor(() =>
    expect(eventRequests[0]?.query).toMatchObject({ ...PERIOD_FILTER, ...expectedFilter }),
  );
});

test.each([
  [
    'a bar',
    'daily-chart',
    { x: 50, y: 0 },
    { from: '2027-03-11T05:00:00.000Z', to: '2027-03-12T05:00:00.000Z' },
  ],
  ['a heat map cell', 'heat-map', { x: 235, y: 65 }, { weekday: '0', hour: '23' }],
])('tapping %s opens its events', async (_description, chartId, position, expectedFilter) => {
  const { eventRequests } = await openInsights();

  await touchChart(chartId, 'tap', position);

  await waitFor(() =>
    expect(eventRequests[0]?.query).toMatchObject({ ...PERIOD_FILTER, ...expectedFilter }),
  );
});

test('a drag selects the cell under the finger', async () => {
  await openInsights();

  await touchChart('heat-map', 'drag', { x: 175, y: 45 });

  expect(await screen.findByRole('button', { name: 'Fri, 5 PM to 6 PM, 0 events' })).toBeVisible();
});

test('a drag past the edge of a chart selects its last bar', async () => {
  await openInsights();

  await touchChart('daily-chart', 'drag', { x: 400, y: -50 });

  expect(await screen.findByRole('button', { name: 'Tue, Mar 16, 0 events' })).toBeVisible();
});

test('Next hour selects the following cell', async () => {
  await openInsights();

  await pressButton('Next hour');

  expect(await screen.findByRole('button', { name: /^Mon, 10 AM to 11 AM/ })).toBeVisible();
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
