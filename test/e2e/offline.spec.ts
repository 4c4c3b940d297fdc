import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const CAMERAS = [{ name: 'North Lot', footage: 'north-lot-empty.mp4' } as const];

async function openCamerasTab(page: Page, siteName: string) {
  await page.getByRole('button', { name: siteName }).click();
  await page.getByRole('tab', { name: 'Cameras' }).click();
  return page.getByRole('button', { name: 'North Lot' });
}

async function expectLoadedImage(tile: Locator) {
  await expect(tile.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
}

test('acceptance check 9: in airplane mode, Cameras shows cached tiles, and live video and Request help are disabled', async ({
  page,
  context,
  org,
  openApp,
}) => {
  const { site } = await org.addSiteWithCameras(CAMERAS);
  await openApp(org.owner);
  const tile = await openCamerasTab(page, site.name);
  await expectLoadedImage(tile);
  await page.getByRole('button', { name: 'switch site' }).click();
  await page.getByRole('button', { name: 'All sites' }).click();

  await context.setOffline(true);
  await openCamerasTab(page, site.name);

  await expect(page.getByText('You’re offline', { exact: true }).last()).toBeVisible();
  await expectLoadedImage(tile);
  await tile.click();
  await expect(
    page.getByText('Live video is unavailable while you’re offline.').last(),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request help' })).toBeDisabled();
  await expect(page.locator('video')).toHaveCount(0);
});

test('after a cold start without the server, cameras and their snapshots come from the cache', async ({
  page,
  stack,
  org,
  openApp,
}) => {
  const { site } = await org.addSiteWithCameras(CAMERAS);
  await openApp(org.owner);
  await expectLoadedImage(await openCamerasTab(page, site.name));
  await page.waitForFunction(() =>
    localStorage.getItem('yardlight.queryCache')?.includes('North Lot'),
  );

  await page.route(`${stack.apiUrl}/**`, (route) => route.abort());
  await page.reload();

  await expect(page.getByText('Can’t reach Yardlight', { exact: true })).toBeVisible();
  await expectLoadedImage(await openCamerasTab(page, site.name));
});
