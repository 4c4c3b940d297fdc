import { RECORDER_LOGIN } from '@/dev/stack/onvif-recorder';
import { createSite } from '@/dev/stack/sites';

import { openCameraManagement, signInToDevice } from './support/camera-setup';
import { expect, test } from './support/fixtures';

test('an owner finds a recorder, and its channel comes online without a password in any log', async ({
  page,
  org,
  openApp,
  stack,
}) => {
  const recorder = await stack.addOnvifRecorder('e2e-recorder', [
    { footage: 'north-lot-empty.mp4' },
  ]);
  const gateway = await org.addGateway([], recorder.gatewaySettings);
  await createSite(org.owner, {}, gateway);
  await openApp(org.owner);
  await openCameraManagement(page);

  await page.getByRole('button', { name: 'Add camera' }).click();
  await page.getByRole('button', { name: /Demo recorder/ }).click();
  await signInToDevice(page, RECORDER_LOGIN);
  await page.getByLabel('Name of channel 1').fill('Customer Lot');
  await page.getByRole('button', { name: 'Add 1 camera' }).click();
  await expect(page.getByRole('button', { name: /Demo recorder.*1 added/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /Customer Lot.*Online/ })).toBeVisible();
  expect(gateway.process.readLog() + stack.server.process.readLog()).not.toContain(
    RECORDER_LOGIN.password,
  );
  await recorder.stop();
});
