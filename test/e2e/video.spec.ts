import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { requireData } from '@/dev/stack/api-client';
import type { Stack } from '@/dev/stack/stack';
import { waitFor } from '@/dev/stack/wait';

import { readBurnedInTime, startClockCamera } from './support/clock-camera';
import { test as base, expect } from './support/fixtures';
import { createTestOrg } from './support/test-org';

const MIN_RECORDING_MS = 22_000;

/** Records a clock camera through a real gateway until there is video to seek in. */
async function startClockSite(stack: Stack) {
  const clockCamera = await startClockCamera(stack);
  const org = await createTestOrg(stack);
  const { site, cameras } = await org.addSiteWithCameras([
    { name: 'Clock', mainUrl: clockCamera.url, subUrl: clockCamera.url },
  ]);
  const path = { cameraId: cameras[0]?.id ?? '' };
  const recordingStartTime = await waitFor('recorded video', async () => {
    const query = {
      from: new Date(Date.now() - 600_000).toISOString(),
      to: new Date().toISOString(),
    };
    const { spans } = await requireData(
      org.owner.api.GET('/cameras/{cameraId}/timeline/coverage', { params: { path, query } }),
    );
    const span = spans.find(({ from, to }) => Date.parse(to) - Date.parse(from) > MIN_RECORDING_MS);
    return span && Date.parse(span.from);
  });
  return { clockCamera, org, site, path, recordingStartTime };
}

let clockSite: Awaited<ReturnType<typeof startClockSite>>;

const test = base.extend<{ openCameraView: () => Promise<void> }>({
  openCameraView: ({ page, openApp }, provide) =>
    provide(async () => {
      await openApp(clockSite.org.owner);
      await page.getByRole('button', { name: clockSite.site.name }).click();
      await page.getByRole('tab', { name: 'Cameras' }).click();
      await page.getByRole('button', { name: 'Clock, Live' }).click();
      await expect(page.getByRole('slider', { name: 'Timeline' })).toBeVisible();
      await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
    }),
});

test.beforeAll(async ({ stack }) => {
  clockSite = await startClockSite(stack);
});

test.afterAll(async () => {
  await clockSite.org.stopGateways();
  await clockSite.clockCamera.process.stop('SIGKILL');
});

async function readPictureTime(page: Page) {
  const path = test.info().outputPath('picture.png');
  await page.locator('video').screenshot({ path });
  return readBurnedInTime(path);
}

test('ffmpeg plays the camera’s liveUrl', async () => {
  const { org, path, recordingStartTime } = clockSite;
  const { liveUrl } = await requireData(
    org.owner.api.GET('/cameras/{cameraId}', { params: { path } }),
  );

  expect(await readBurnedInTime(liveUrl)).toBeGreaterThan(
    recordingStartTime + MIN_RECORDING_MS / 2,
  );
});

test('a seek in ffmpeg lands within 1 s of the burned-in clock', async () => {
  const { org, path, recordingStartTime } = clockSite;
  const time = recordingStartTime + 9_300;
  const query = { from: new Date(time).toISOString() };

  const { url, startedAt } = await requireData(
    org.owner.api.GET('/cameras/{cameraId}/recording', { params: { path, query } }),
  );

  const pictureTime = await readBurnedInTime(url, time - Date.parse(startedAt));
  expect(Math.abs(pictureTime - time)).toBeLessThan(1000);
});

test('a seek in the app shows the picture of the time on screen', async ({
  page,
  openCameraView,
}) => {
  await openCameraView();

  await page.getByRole('button', { name: 'Back 10 seconds' }).click();
  await expect(page.locator('video')).toHaveJSProperty('paused', false);
  await page.getByRole('button', { name: 'Pause' }).click();

  await expect(page.getByLabel('Loading video')).toBeHidden();
  const pictureTime = await readPictureTime(page);
  const nearbyTimes = [-1000, 0, 1000].map((offsetMs) =>
    new Date(pictureTime + offsetMs)
      .toLocaleTimeString('en-US', { timeZone: clockSite.site.timeZone })
      .slice(0, -3),
  );
  await expect(page.getByRole('timer')).toContainText(new RegExp(nearbyTimes.join('|')));
});

test('frozen video is not labeled live, and resumes by itself', async ({
  page,
  openCameraView,
}) => {
  await openCameraView();

  await clockSite.clockCamera.process.stop('SIGKILL');
  await expect(page.getByText('LIVE', { exact: true })).toBeHidden();
  const restartTime = Date.now();
  await clockSite.clockCamera.process.start();

  await expect(async () => {
    await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
    expect(await readPictureTime(page)).toBeGreaterThan(restartTime);
  }).toPass();
});

test('a saved clip plays, and its details have its SHA-256', async ({ page, openCameraView }) => {
  async function shareFile(buttonName: string) {
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: buttonName }).click();
    return (await download).path();
  }
  await openCameraView();

  await page.getByRole('button', { name: 'Save clip' }).click();
  await page.getByRole('button', { name: 'Download' }).click();
  const videoPath = await shareFile('Share video');
  const details = await readFile(await shareFile('Share details'), 'utf8');

  const sha256 = createHash('sha256')
    .update(await readFile(videoPath))
    .digest('hex');
  expect(details).toContain(`SHA-256: ${sha256}`);
  expect(await readBurnedInTime(videoPath)).toBeGreaterThan(clockSite.recordingStartTime - 5000);
});
