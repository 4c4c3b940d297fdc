import { MONDAY_TO_SATURDAY } from '@/dev/stack/sites';

import { failRequests, stallRequests } from './support/api-states';
import { expect, test } from './support/fixtures';

test('site list states', async ({ page, org, openApp, captureScreen }) => {
  await openApp(org.owner);
  await expect(page.getByText('No sites yet')).toBeVisible();
  await captureScreen('sites-empty');

  await failRequests(page, /^\/sites$/);
  await openApp(org.owner);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen('sites-error');

  await stallRequests(page, /^\/sites$/);
  await openApp(org.owner);
  await captureScreen('sites-loading');
});

test('add site', async ({ page, org, openApp, captureScreen, captureOfflineScreen }) => {
  await openApp(org.owner);
  await page.getByRole('button', { name: 'Add site' }).click();
  await page.getByRole('button', { name: 'Time zone' }).click();
  await captureScreen('add-site-time-zone');
  await page.getByRole('radio', { name: 'Chicago' }).click();
  await captureScreen('add-site');
  await captureOfflineScreen('add-site');

  await page.getByRole('button', { name: 'Friday' }).click();
  await captureScreen('add-site-hours');
  await page.getByRole('button', { name: 'Closes' }).click();
  await captureScreen('add-site-time-picker');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Set hours' }).click();

  await page.getByLabel('Pairing code').fill('ABCD-EFGH');
  await page.getByLabel('Site name').fill('Service Center');
  await page.getByLabel('Address').fill('17 Quarry Ave, Gary, IN');
  await page.getByRole('button', { name: 'Pair and add site' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('add-site-invalid-code');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('add-site-discard');
});

test('sites with cameras', async ({ page, context, org, openApp, captureScreen }) => {
  const { site, gateway } = await org.addSiteWithCameras(
    [{ name: 'North Lot', footage: 'north-lot-empty.mp4' }],
    { businessHours: MONDAY_TO_SATURDAY },
  );
  await org.addSiteWithCameras([{ name: 'Receiving', footage: 'loading-dock-person.mp4' }], {
    name: 'Parts Warehouse',
    address: '82 Depot St, Denver, CO',
    timeZone: 'America/Denver',
  });
  await org.addSite({ name: 'Service Center' });
  await openApp(org.owner);
  await expect(page.getByText(/new alert/).first()).toBeVisible();
  await captureScreen('sites');

  await page.getByRole('button', { name: site.name }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings');
  await page.getByRole('button', { name: 'Site details' }).click();
  await captureScreen('site-details');
  await page.getByText('Only to replace the gateway').scrollIntoViewIfNeeded();
  await captureScreen('site-details-gateway');
  await page.getByRole('button', { name: 'Back' }).click();

  await gateway.stop();
  await expect(page.getByText('This site is offline').last()).toBeVisible();
  await captureScreen('site-offline');
  await page.getByRole('button', { name: 'switch site' }).click();
  await captureScreen('site-switcher');

  await page.getByRole('button', { name: 'All sites' }).click();
  await context.setOffline(true);
  await captureScreen('sites-offline');
});

test('site details for a viewer', async ({ page, org, openApp, captureScreen }) => {
  const site = await org.addSite({ businessHours: MONDAY_TO_SATURDAY });
  await openApp(await org.addViewer());
  await page.getByRole('button', { name: site.name }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Site details' }).click();
  await captureScreen('site-details-viewer');
});
