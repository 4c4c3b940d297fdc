import { askQuestion, locateResultCards } from '@/test/e2e/support/search';

import { expect, test } from './support/fixtures';
import { closeSheet, pressButton } from './support/navigation';

/** Both have the maximum length of 60 characters. */
const SITE_NAME = 'Western Lakeside Commercial Vehicle Storage and Service Yard';
const CAMERA_NAME = 'Service Entrance behind the Parts and Tire Storage Warehouse';

test('names of 60 characters', async ({ page, org, openApp, captureScreen }) => {
  const openTab = (name: string) => page.getByRole('tab', { name }).click();
  await org.addSiteWithCameras(
    [{ name: CAMERA_NAME, footage: 'loading-dock-person.mp4', idleSeconds: 300 }],
    { name: SITE_NAME },
  );
  await openApp(org.owner);
  await expect(page.getByText(/new alert/)).toBeVisible();
  await captureScreen('long-names-sites');

  await pressButton(page, SITE_NAME);
  await captureScreen('long-names-alerts');
  await pressButton(page, 'switch site');
  await captureScreen('long-names-site-switcher');
  await closeSheet(page);

  await pressButton(page, CAMERA_NAME);
  await captureScreen('long-names-alert-detail');
  await pressButton(page, 'Request help');
  await page.getByRole('radio', { name: 'Fire' }).click();
  await captureScreen('long-names-request-help');
  await pressButton(page, 'Confirm');
  await expect(page.getByRole('heading', { name: 'Fire department requested' })).toBeVisible();
  await captureScreen('long-names-dispatch');
  await pressButton(page, 'Watch live');
  await captureScreen('long-names-camera-view');
  await pressButton(page, 'Alert rules');
  await captureScreen('long-names-alert-rule');

  await openApp(org.owner);
  await pressButton(page, SITE_NAME);
  await openTab('Cameras');
  await captureScreen('long-names-cameras');
  await openTab('Search');
  await askQuestion(page, `people at ${CAMERA_NAME}`);
  await expect(locateResultCards(page).first()).toBeVisible();
  await captureScreen('long-names-search');
  await openTab('Insights');
  await page.getByText(/AI filtered out/).scrollIntoViewIfNeeded();
  await captureScreen('long-names-insights');
});
