import type { Page } from '@playwright/test';

import { findFreePort, LOOPBACK_ADDRESS } from '@/dev/stack/network';
import { createSite } from '@/dev/stack/sites';
import { DEFAULT_MS_PER_POINT } from '@/lib/video/timeline-scale';

import { expect, test } from './support/fixtures';
import { openSiteTab } from './support/search';
import { swipeFingers } from './support/touch';

const locateTimeline = (page: Page) => page.getByRole('slider', { name: 'Timeline' });

test.beforeEach(async ({ page, org, openApp }) => {
  // The timeline moves without video, so the camera needs no stream.
  const mainUrl = `rtsp://${LOOPBACK_ADDRESS}:${await findFreePort()}/main`;
  await createSite(org.owner, {}, await org.addGateway([{ name: 'Side Yard', mainUrl }]));
  await openApp(org.owner);
  await openSiteTab(page, 'Cameras');
  await page.getByRole('button', { name: /^Side Yard/ }).click();
});

test('a fling moves the timeline further than the finger', async ({ page }) => {
  const fingerDistance = 100;
  const startTime = Date.now();
  const request = page.waitForRequest(/\/recording\?/);

  await swipeFingers(locateTimeline(page), [{ from: 0, to: fingerDistance }], 5);

  const restTime = Date.parse(new URL((await request).url()).searchParams.get('from') ?? '');
  expect((startTime - restTime) / DEFAULT_MS_PER_POINT).toBeGreaterThan(2 * fingerDistance);
});

test('a pinch zooms the timeline out from minutes to hours', async ({ page }) => {
  const timeline = locateTimeline(page);
  await expect(timeline).toContainText(/\d:\d0/);

  await swipeFingers(timeline, [
    { from: -180, to: -15 },
    { from: 180, to: 15 },
  ]);

  await expect(timeline).toContainText(/\d [AP]M/);
});
