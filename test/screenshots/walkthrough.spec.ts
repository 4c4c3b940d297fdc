import { locateResultCards, openSiteTab } from '../e2e/support/search';

import { REQUEST_STATES } from './support/api-states';
import { expect, test } from './support/fixtures';

// docs/images/screens.jpg is made of these screenshots.
test('the demo site', async ({ page, demo, openApp, captureScreen }) => {
  await openApp(demo.owner);
  await openSiteTab(page, 'Alerts');
  await expect(page.getByRole('button', { name: /Front Gate.*new$/ }).first()).toBeVisible();
  await captureScreen('demo-alerts');

  await page.getByRole('radio', { name: 'Loitering' }).click();
  await page
    .getByRole('button', { name: /^Loitering, Back Door/ })
    .filter({ hasText: '1:30' })
    .first()
    .click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await page.getByRole('slider', { name: 'Position in clip' }).click();
  await captureScreen('demo-alert-detail');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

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
