import { swipeFingers } from '@/test/e2e/support/touch';

import { failRequests, stallRequests } from './support/api-states';
import { expect, test } from './support/fixtures';
import { goBack, pressButton } from './support/navigation';

test('alert list states', async ({ page, org, openApp, captureScreen }) => {
  const site = await org.addSite();
  async function openAlerts() {
    await openApp(org.owner);
    await page.getByRole('button', { name: site.name }).click();
  }

  await openAlerts();
  await expect(page.getByText('This site isn’t watched')).toBeVisible();
  await captureScreen('alerts-no-cameras');
  await pressButton(page, 'Filtered out');
  await captureScreen('event-list-empty');

  await failRequests(page, /\/events/);
  await openAlerts();
  await expect(page.getByText('Alerts didn’t load')).toBeVisible();
  await captureScreen('alerts-error');
  await pressButton(page, 'Filtered out');
  await captureScreen('event-list-error');

  await stallRequests(page, /\/events/);
  await openAlerts();
  await captureScreen('alerts-loading');
  await pressButton(page, 'Filtered out');
  await captureScreen('event-list-loading');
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

  await swipeFingers(findAlert('Intrusion, Side Yard'), [{ from: 120, to: -60 }]);
  await expect(page.getByText('Alert dismissed')).toBeVisible();
  await captureScreen('alerts-swiped');

  await findAlert('Vehicle, Front Gate').click();
  await page.getByRole('button', { name: 'Dismiss', exact: true }).click();
  await expect(page.getByText('Dismissed by you')).toBeVisible();
  await captureScreen('alert-detail-dismissed');
  await goBack(page);

  await page.getByRole('button', { name: 'Last 24 hours' }).click();
  await captureScreen('event-list');
  await findAlert('Intrusion, Loading Dock').click();
  await captureScreen('alert-detail');

  await context.setOffline(true);
  await captureScreen('alert-detail-offline');
  await goBack(page);
  await expect(page.getByRole('heading', { name: 'Recent alerts' })).toBeVisible();
  await captureScreen('event-list-offline');
  await goBack(page);
  await captureScreen('alerts-offline');

  await context.setOffline(false);
  await pressButton(page, 'Dismiss all');
  await expect(page.getByText(/\d alerts? dismissed/)).toBeVisible();
  await captureScreen('alerts-all-dismissed');
});
