import type { Page } from '@playwright/test';

import { findFreePort, LOOPBACK_ADDRESS } from '@/dev/stack/network';
import { RECORDER_LOGIN } from '@/dev/stack/onvif-recorder';
import { createSite } from '@/dev/stack/sites';
import { openCameraManagement, signInToDevice } from '@/test/e2e/support/camera-setup';

import { expect, test } from './support/fixtures';
import { closeSheet, goBack, pressButton } from './support/navigation';

function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('adding cameras', async ({
  page,
  org,
  openApp,
  stack,
  captureScreen,
  captureOfflineScreen,
}) => {
  const channel = { footage: 'north-lot-empty.mp4' };
  const recorder = await stack.addOnvifRecorder('screenshot-recorder', [channel, channel, channel]);
  await createSite(org.owner, {}, await org.addGateway([], recorder.gatewaySettings));
  await openApp(org.owner);
  await openCameraManagement(page);
  await captureScreen('manage-cameras-empty');

  await findButton(page, 'Add camera').click();
  await expect(findButton(page, /Demo recorder/)).toBeVisible();
  await captureScreen('add-camera');
  await captureOfflineScreen('add-camera');

  await findButton(page, /Demo recorder/).click();
  await captureScreen('device-sign-in');
  await captureOfflineScreen('device-sign-in');
  await signInToDevice(page, { ...RECORDER_LOGIN, password: 'wrong' });
  await expect(page.getByText('The camera refused')).toBeVisible();
  await captureScreen('device-sign-in-wrong-password');

  await signInToDevice(page, RECORDER_LOGIN);
  await page.getByLabel('Name of channel 1').fill('Customer Lot');
  await page.getByRole('checkbox', { name: /Channel 3/ }).click();
  await captureScreen('device-channels');

  await recorder.stop();
  await findButton(page, 'Add 2 cameras').click();
  await expect(page.getByText('2 cameras couldn’t be added.')).toBeVisible();
  await captureScreen('device-channels-failed');
});

test('managing cameras', async ({ page, org, openApp, captureScreen, captureOfflineScreen }) => {
  const unreachableUrl = `rtsp://${LOOPBACK_ADDRESS}:${await findFreePort()}/main`;
  const gateway = await org.addGateway([
    { name: 'North Lot', footage: 'north-lot-empty.mp4' },
    {
      name: 'Service Entrance behind the Parts and Tire Storage Building',
      footage: 'front-gate-white-car.mp4',
    },
    { name: 'Side Yard', mainUrl: unreachableUrl },
  ]);
  await createSite(org.owner, {}, gateway);
  await openApp(org.owner);
  await openCameraManagement(page);
  await expect(findButton(page, /Online/)).toHaveCount(2);
  await captureScreen('manage-cameras');
  await pressButton(page, 'Remove gateway');
  await captureScreen('gateway-removal');
  await closeSheet(page);

  await findButton(page, 'Add camera').click();
  await expect(page.getByText('No cameras found')).toBeVisible();
  await captureScreen('add-camera-none-found');
  await findButton(page, /Enter an RTSP address/).click();
  await captureScreen('add-rtsp-camera');
  await captureOfflineScreen('add-rtsp-camera');
  await pressButton(page, 'Test and add');
  await captureScreen('add-rtsp-camera-invalid');
  await goBack(page);
  await pressButton(page, 'Enter an IP address');
  await captureScreen('device-sign-in-by-address');

  await openApp(org.owner);
  await openCameraManagement(page);
  await findButton(page, /North Lot/).click();
  await captureScreen('camera-settings');
  await captureOfflineScreen('camera-settings');
  await findButton(page, 'Remove camera').click();
  await captureScreen('camera-removal');

  await openApp(org.owner);
  await openCameraManagement(page);
  await findButton(page, /Side Yard/).click();
  await captureScreen('camera-settings-unreachable');
  await findButton(page, /^Connection/).click();
  await captureScreen('camera-connection');
  await captureOfflineScreen('camera-connection');

  await openApp(await org.addViewer());
  await openCameraManagement(page);
  await captureScreen('manage-cameras-viewer');
  await findButton(page, /North Lot/).click();
  await captureScreen('camera-settings-viewer');

  await openApp(org.owner);
  await openCameraManagement(page);
  await expect(page.getByText('Recordings', { exact: true })).toBeVisible();
  await page.context().setOffline(true);
  await expect(findButton(page, 'Add camera')).toBeDisabled();
  await captureScreen('manage-cameras-offline');
  await page.context().setOffline(false);

  await gateway.stop();
  await openApp(org.owner);
  await openCameraManagement(page);
  await expect(page.getByText('Gateway offline').last()).toBeVisible();
  await captureScreen('manage-cameras-gateway-offline');
});
