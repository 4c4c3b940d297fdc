import { askQuestion, locateResultCards, openSiteTab } from '../e2e/support/search';
import { dragFingers } from '../e2e/support/touch';

import { REQUEST_STATES } from './support/api-states';
import { expect, test } from './support/fixtures';
import { goBack, pressButton } from './support/navigation';

// Every test that uses `demo` is in this file, which runs last: its cameras stop only with the worker.

test('the demo site', async ({ page, demo, openApp, captureScreen }) => {
  await openApp(demo.owner);
  await openSiteTab(page, 'Alerts');
  await expect(page.getByRole('button', { name: /Front Gate.*new$/ }).first()).toContainText(
    /0:\d\d/,
    { timeout: 120_000 },
  );
  await expect(page.getByText('Checking')).toHaveCount(0);
  await captureScreen('demo-alerts');

  await page.getByRole('radio', { name: 'Loitering' }).click();
  await page
    .getByRole('button', { name: /^Loitering, Back Door/ })
    .filter({ hasText: '1:30' })
    .first()
    .click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await page.getByRole('slider', { name: 'Position in clip' }).click();
  await expect(page.getByText(/^0:5[2-9] \//)).toBeVisible();
  await captureScreen('demo-alert-detail');
  await goBack(page);

  await page.getByRole('tab', { name: 'Cameras' }).click();
  await expect(page.getByText('LIVE', { exact: true })).toHaveCount(4);
  await captureScreen('demo-cameras');
  await page.getByRole('button', { name: /^Loading Dock/ }).click();
  await expect(page.getByText('LIVE', { exact: true })).toHaveCount(1);
  await captureScreen('demo-camera-view');
  await page.getByRole('button', { name: 'Alert rules' }).click();
  await expect(page.getByText(/^Preview of/)).toBeVisible();
  await captureScreen('demo-zone');
});

test('Search with history', async ({ page, demo, openApp, captureScreen }) => {
  await openApp(demo.owner);
  await openSiteTab(page, 'Search');
  await expect(locateResultCards(page)).toContainText(['Expired']);
  await captureScreen('search-expired-result');

  await askQuestion(page, 'someone stealing catalytic converters last night');
  await expect(page.getByText(/clips, on/)).toBeVisible();
  await captureScreen('search-unsupported-words');

  await askQuestion(page, 'blue trucks at the gate in the last 6 months');
  await expect(page.getByText('No matching video in this range')).toBeVisible();
  await captureScreen('search-no-results');

  await askQuestion(page, 'find white cars in the past week');
  await expect(page.getByText(/clips, on Front Gate/)).toBeInViewport();
  await captureScreen('search-results');

  await page.getByRole('button', { name: 'Search history' }).click();
  await captureScreen('search-history');
  await page.getByRole('button', { name: 'Clear history' }).click();
  await captureScreen('search-clear-history');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Dates' }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureScreen('search-dates');
  await page.getByRole('button', { name: 'Use for my next question' }).click();
  await captureScreen('search-dates-picked');

  await page.context().setOffline(true);
  await expect(page.getByText(/Search is unavailable/)).toBeVisible();
  await captureScreen('search-offline');
});

test('Insights', async ({ page, demo, openApp, captureScreen, captureOfflineScreen }) => {
  await openApp(demo.owner);
  await openSiteTab(page, 'Insights');
  for (const dayCount of [7, 30, 90]) {
    await page.getByRole('radio', { name: `${dayCount} days` }).click();
    await expect(page.getByLabel(`Last ${dayCount} days`)).toBeVisible();
    await captureScreen(`insights-${dayCount}-days`);
  }
  const liftFinger = await dragFingers(page.getByTestId('daily-chart'), [{ from: 0, to: 60 }]);
  await captureScreen('insights-dragging');
  await liftFinger();
  await captureOfflineScreen('insights');
  await page.getByText(/AI filtered out/).scrollIntoViewIfNeeded();
  await captureScreen('insights-cameras');
  await pressButton(page, /^Peak hour/);
  await captureScreen('insights-hour-events');
  await goBack(page);
  await page.getByTestId('daily-chart').tap();
  await expect(page.getByRole('heading', { name: /^\w{3}, \w{3} \d+$/ })).toBeVisible();
  await captureScreen('insights-day-events');
});

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`video screens: ${state}`, async ({ page, demo, openApp, captureScreen }) => {
    await interceptRequests(page, /\/cameras$/);
    await openApp(demo.owner);
    await openSiteTab(page, 'Alerts');
    await page
      .getByRole('button', { name: /Verified/ })
      .first()
      .click();
    await page.getByRole('button', { name: 'Watch live' }).click();
    await captureScreen(`camera-view-${state}`);

    await page.unrouteAll();
    await interceptRequests(page, /^\/events\//);
    await openApp(demo.owner);
    await openSiteTab(page, 'Search');
    await locateResultCards(page).last().click();
    await captureScreen(`clip-${state}`);
  });
}
