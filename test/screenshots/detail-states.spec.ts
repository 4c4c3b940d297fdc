import { randomUUID } from 'node:crypto';

import { openCameraManagement } from '@/test/e2e/support/camera-setup';
import { addDockSite } from '@/test/e2e/support/dispatch';
import { openSiteTab } from '@/test/e2e/support/search';

import { REQUEST_STATES } from './support/api-states';
import { expect, test } from './support/fixtures';
import { openNotification, pressButton } from './support/navigation';

// Camera settings, Connection and Weekly schedule open only from a screen that has loaded their
// data, so they have no loading or error state to capture.

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`detail screens: ${state}`, async ({ page, org, openApp, captureScreen }) => {
    const { siteId } = await addDockSite(org);
    await interceptRequests(page, /^\/events\/|\/(alert-rules|devices|gateway)$/);
    await openApp(org.owner);
    await openNotification(page, { kind: 'event', siteId, eventId: randomUUID() });
    await expect(page.getByRole('heading', { name: 'Alert', exact: true })).toBeVisible();
    await captureScreen(`alert-detail-${state}`);

    await openApp(org.owner);
    await openCameraManagement(page);
    await captureScreen(`gateway-storage-${state}`);
    await pressButton(page, 'Add camera');
    await captureScreen(`add-camera-${state}`);

    await openApp(org.owner);
    await openSiteTab(page, 'Cameras');
    await pressButton(page, /^Loading Dock/);
    await pressButton(page, 'Alert rules');
    await captureScreen(`alert-rule-${state}`);
  });
}

test('a camera that another owner removes', async ({ page, org, openApp, captureScreen }) => {
  const path = await addDockSite(org);
  await openApp(org.owner);
  await openCameraManagement(page);
  await pressButton(page, /^Loading Dock/);
  await org.owner.api.DELETE('/cameras/{cameraId}', { params: { path } });
  await expect(page.getByText('This camera was removed')).toBeVisible();
  await captureScreen('camera-settings-removed');
});

test('video screens for a viewer', async ({ page, org, openApp, captureScreen }) => {
  await addDockSite(org);
  await openApp(await org.addViewer());
  await openSiteTab(page, 'Alerts');
  await pressButton(page, /^Intrusion, Loading Dock/);
  await captureScreen('alert-detail-viewer');
  await pressButton(page, 'Watch live');
  await captureScreen('camera-viewer');
});
