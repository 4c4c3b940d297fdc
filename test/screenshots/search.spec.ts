import { askQuestion, openSiteTab } from '@/test/e2e/support/search';

import { REQUEST_STATES, stallRequests } from './support/api-states';
import { expect, test } from './support/fixtures';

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

test('Insights without events', async ({ page, org, openApp, captureScreen }) => {
  await org.addSite();
  await openApp(org.owner);
  await openSiteTab(page, 'Insights');
  await expect(page.getByText('No activity in 7 days')).toBeVisible();
  await captureScreen('insights-empty');
});

for (const [state, interceptRequests] of REQUEST_STATES) {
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
