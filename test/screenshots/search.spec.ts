import { askQuestion, locateResultCards, openSiteTab } from '@/test/e2e/support/search';

import { failRequests, stallRequests } from './support/api-states';
import { expect, test } from './support/fixtures';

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

test('Search without history', async ({ page, org, openApp, captureScreen }) => {
  await org.addSite();
  await openApp(org.owner);
  await openSiteTab(page, 'Search');
  await expect(page.getByText('What are you looking for?')).toBeVisible();
  await captureScreen('search-empty');

  await stallRequests(page, /\/search$/);
  await askQuestion(page, 'people running after hours this week');
  await captureScreen('search-running');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('search-timeout');
});

test('Insights', async ({ page, demo, openApp, captureScreen }) => {
  await openApp(demo.owner);
  await openSiteTab(page, 'Insights');
  for (const dayCount of [7, 30, 90]) {
    await page.getByRole('radio', { name: `${dayCount} days` }).click();
    await expect(page.getByLabel(`Last ${dayCount} days`)).toBeVisible();
    await captureScreen(`insights-${dayCount}-days`);
  }
  await page.getByText(/AI filtered out/).scrollIntoViewIfNeeded();
  await captureScreen('insights-cameras');
  await page.getByRole('button', { name: /^Peak/ }).click();
  await captureScreen('insights-hour-events');
});

test('Insights without events', async ({ page, org, openApp, captureScreen }) => {
  await org.addSite();
  await openApp(org.owner);
  await openSiteTab(page, 'Insights');
  await expect(page.getByText('No activity in 7 days')).toBeVisible();
  await captureScreen('insights-empty');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  error: failRequests,
})) {
  test(`Search and Insights, ${state}`, async ({ page, org, openApp, captureScreen }) => {
    await org.addSite();
    await interceptRequests(page, /\/(search\/history|insights)$/);
    await openApp(org.owner);
    await openSiteTab(page, 'Search');
    await captureScreen(`search-${state}`);
    await page.getByRole('tab', { name: 'Insights' }).click();
    await captureScreen(`insights-${state}`);
  });
}
