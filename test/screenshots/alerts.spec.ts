import type { Locator } from '@playwright/test';

import { failRequests, stallRequests } from './support/api-states';
import { expect, test } from './support/fixtures';

/** Sends touch events, because a browser follows a mouse drag with a click. */
async function swipeLeft(row: Locator) {
  const session = await row.page().context().newCDPSession(row.page());
  const y = await row.evaluate((element) => element.getBoundingClientRect().top + 40);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 320, y }],
  });
  for (let x = 300; x >= 140; x -= 20) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('alert list states', async ({ page, org, openApp, captureScreen }) => {
  const site = await org.addSite();
  async function openAlerts() {
    await openApp(org.owner);
    await page.getByRole('button', { name: site.name }).click();
  }

  await openAlerts();
  await expect(page.getByText('This site isn’t watched')).toBeVisible();
  await captureScreen('alerts-no-cameras');

  await failRequests(page, /\/events/);
  await openAlerts();
  await expect(page.getByText('Alerts didn’t load')).toBeVisible();
  await captureScreen('alerts-error');

  await stallRequests(page, /\/events/);
  await openAlerts();
  await captureScreen('alerts-loading');
});

test('alerts and alert detail', async ({ page, context, org, openApp, captureScreen }) => {
  const { site } = await org.addSiteWithCameras([
    { name: 'Loading Dock', footage: 'loading-dock-night-two-people.mp4', idleSeconds: 300 },
    { name: 'Front Gate', footage: 'front-gate-white-car.mp4', idleSeconds: 300 },
    { name: 'Side Yard', footage: 'loading-dock-person.mp4', idleSeconds: 300 },
  ]);
  const findAlert = (name: string) => page.getByRole('button', { name }).first();
  await openApp(org.owner);
  await page.getByRole('button', { name: site.name }).click();
  await expect(findAlert('Intrusion, Loading Dock')).toContainText(/0:\d\d/, { timeout: 120_000 });
  await captureScreen('alerts');

  await page.getByRole('radio', { name: 'Loitering' }).click();
  await expect(page.getByText('No loitering alerts')).toBeVisible();
  await captureScreen('alerts-empty');
  await page.getByRole('radio', { name: 'Alerts' }).click();
  await findAlert('Intrusion, Side Yard').hover();

  await swipeLeft(findAlert('Intrusion, Side Yard'));
  await expect(page.getByText('Alert dismissed')).toBeVisible();
  await captureScreen('alerts-swiped');

  await findAlert('Vehicle, Front Gate').click();
  await page.getByRole('button', { name: 'Dismiss', exact: true }).click();
  await expect(page.getByText('Dismissed by you')).toBeVisible();
  await captureScreen('alert-detail-dismissed');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('button', { name: 'Last 24 hours' }).click();
  await captureScreen('event-list');
  await findAlert('Intrusion, Loading Dock').click();
  await captureScreen('alert-detail');

  await context.setOffline(true);
  await captureScreen('alert-detail-offline');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Recent alerts' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureScreen('alerts-offline');
});
