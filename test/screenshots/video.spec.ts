import type { Page } from '@playwright/test';

import { dragFingers } from '@/test/e2e/support/touch';

import { failRequests, stallRequests } from './support/api-states';
import { expect, test } from './support/fixtures';
import { closeSheet, goBack, pressButton } from './support/navigation';

const findButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();

async function openCamerasTab(page: Page, siteName: string) {
  await page.getByRole('button', { name: siteName }).click();
  await page.getByRole('tab', { name: 'Cameras' }).click();
}

test('Cameras tab states', async ({ page, org, openApp, captureScreen }) => {
  const site = await org.addSite();
  await openApp(org.owner);
  await openCamerasTab(page, site.name);
  await expect(page.getByText('No cameras yet').last()).toBeVisible();
  await captureScreen('cameras-empty');

  await failRequests(page, /\/cameras$/);
  await openApp(org.owner);
  await openCamerasTab(page, site.name);
  await captureScreen('cameras-error');

  await stallRequests(page, /\/cameras$/);
  await openApp(org.owner);
  await openCamerasTab(page, site.name);
  await captureScreen('cameras-loading');
});

test('cameras, timeline and clips', async ({
  page,
  context,
  org,
  openApp,
  captureScreen,
  captureOfflineScreen,
}) => {
  test.slow();
  const { site, gateway } = await org.addSiteWithCameras([
    { name: 'Loading Dock', footage: 'loading-dock-person.mp4', idleSeconds: 16 },
    { name: 'Front Gate', footage: 'front-gate-white-car.mp4', idleSeconds: 300 },
    { name: 'North Lot', footage: 'north-lot-empty.mp4' },
    { name: 'Receiving', footage: 'loading-dock-night-two-people.mp4', idleSeconds: 300 },
    { name: 'Side Yard', footage: 'north-lot-empty.mp4' },
  ]);
  await gateway.demoCameras.get('Side Yard')?.stop();
  await openApp(org.owner);
  await openCamerasTab(page, site.name);
  await expect(page.getByText('LIVE', { exact: true })).toHaveCount(4);
  await expect(page.getByText(/Last seen/)).toBeVisible();
  await captureScreen('cameras');

  await findButton(page, /^Side Yard/).click();
  await captureScreen('camera-offline');
  await goBack(page);

  await findButton(page, /^Loading Dock/).click();
  await expect(page.getByRole('button', { name: /^Intrusion, \d/ }).nth(1)).toBeVisible({
    timeout: 120_000,
  });
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
  await captureScreen('camera-live');
  await findButton(page, 'Previous event').click();
  for (let count = 0; count < 3; count += 1)
    await findButton(page, 'Zoom in timeline').click({ delay: 400 });
  await captureScreen('camera-recorded');

  for (const [name, distance] of Object.entries({
    'camera-scrubbing': -15,
    'camera-scrubbing-gap': 100,
  })) {
    const liftFinger = await dragFingers(page.getByRole('slider', { name: 'Timeline' }), [
      { from: 0, to: distance },
    ]);
    await captureScreen(name);
    await liftFinger();
  }

  await findButton(page, /Jump to date/).click();
  await captureScreen('camera-jump-to');
  await pressButton(page, /^Date,/);
  await captureScreen('camera-jump-to-date');
  await closeSheet(page);
  await closeSheet(page);

  await findButton(page, 'Full screen').click();
  await captureScreen('camera-full-screen', { isLandscape: true });
  await findButton(page, 'Exit full screen').click();

  await findButton(page, 'Save clip').click();
  await captureScreen('save-range');
  await stallRequests(page, /export\.mp4$/);
  await findButton(page, 'Download').click();
  await captureScreen('save-progress');
  await findButton(page, 'Cancel').click();
  await failRequests(page, /export\.mp4$/);
  await findButton(page, 'Download').click();
  await captureScreen('save-error');
  await page.unrouteAll();
  await findButton(page, 'Download').click();
  await expect(page.getByText('Clip ready')).toBeVisible();
  await captureScreen('save-ready');
  await closeSheet(page);

  await context.setOffline(true);
  await captureScreen('camera-phone-offline');
  await goBack(page);
  await captureScreen('cameras-phone-offline');
  await context.setOffline(false);

  await gateway.stop();
  await expect(findButton(page, /^Loading Dock, Offline/)).toBeVisible();
  await captureScreen('cameras-site-offline');
  await findButton(page, /^Loading Dock/).click();
  await captureScreen('camera-site-offline');

  await findButton(page, /^Intrusion, \d/).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await captureScreen('clip');
  await findButton(page, 'Full screen').click();
  await captureScreen('clip-full-screen', { isLandscape: true });
  await findButton(page, 'Exit full screen').click();
  await captureOfflineScreen('clip');
  await findButton(page, 'Save clip').click();
  await captureScreen('save-event');
  await closeSheet(page);

  for (const [code, status] of [
    ['clip_pending', 409],
    ['clip_expired', 410],
  ] as const) {
    await goBack(page);
    await page.route('**/clip', (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );
    await findButton(page, /^Intrusion, \d/).click();
    await captureScreen(code.replace('_', '-'));
  }
});
