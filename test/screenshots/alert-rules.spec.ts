import { dragZonePoint, openAlertRules } from '@/test/e2e/support/alert-rules';

import { failRequests, stallRequests } from './support/api-states';
import { expect, test } from './support/fixtures';

test('alert rule list states', async ({ page, org, openApp, captureScreen }) => {
  const site = await org.addSite();
  async function openList() {
    await openApp(org.owner);
    await openAlertRules(page, site.name);
  }

  await openList();
  await expect(page.getByRole('heading', { name: 'No cameras yet' })).toBeVisible();
  await captureScreen('alert-rules-empty');

  await failRequests(page, /\/alert-rules/);
  await openList();
  await expect(page.getByText('Alert rules didn’t load')).toBeVisible();
  await captureScreen('alert-rules-error');

  await stallRequests(page, /\/alert-rules/);
  await openList();
  await captureScreen('alert-rules-loading');
});

test('alert rule editor', async ({ page, context, org, stack, openApp, captureScreen }) => {
  const phone = await stack.push.registerPhone(org.owner, 'ios');
  const { site } = await org.addSiteWithCameras([
    { name: 'Front Gate', footage: 'front-gate-white-car.mp4', idleSeconds: 300 },
    { name: 'Loading Dock', footage: 'loading-dock-person.mp4', idleSeconds: 300 },
    {
      name: 'Customer parking along the north fence, by the service road',
      footage: 'north-lot-empty.mp4',
    },
  ]);
  const openEditor = () => page.getByRole('button', { name: /Front Gate.*Intruders/ }).click();
  await phone.waitForPush(/Front Gate/);
  await openApp(org.owner);
  await openAlertRules(page, site.name);
  await openEditor();
  await expect(page.getByText('1 alert', { exact: true })).toBeVisible();
  await captureScreen('alert-rule');

  await page.getByRole('radio', { name: 'Zone' }).click();
  await dragZonePoint(page, 1, { x: 300, y: 20 });
  await expect(page.getByText('edges cross')).toBeVisible();
  await captureScreen('alert-rule-invalid-zone');

  await dragZonePoint(page, 1, { x: -300, y: 20 });
  await page.getByRole('switch', { name: 'Vehicles' }).click();
  await page.getByRole('button', { name: 'Add a point after point 1' }).click();
  await dragZonePoint(page, 2, { x: -20, y: -35 });
  await expect(page.getByText('0 alerts instead of 1')).toBeVisible();
  await captureScreen('alert-rule-zone');

  await page.getByRole('switch', { name: 'After hours only' }).click();
  await page.getByRole('button', { name: 'Longer loitering time' }).dblclick();
  await captureScreen('alert-rule-switches');

  await page.getByRole('button', { name: 'Copy to other cameras' }).click();
  await page.getByRole('checkbox', { name: 'Loading Dock' }).click();
  await captureScreen('alert-rule-copy');

  await page.getByRole('button', { name: 'Save and copy to 1 camera' }).click();
  await expect(page.getByRole('button', { name: /Loading Dock.*After hours/ })).toBeVisible();
  await captureScreen('alert-rules');

  await context.setOffline(true);
  await captureScreen('alert-rules-offline');
  await openEditor();
  await captureScreen('alert-rule-offline');

  await context.setOffline(false);
  await openApp(await org.addViewer());
  await openAlertRules(page, site.name);
  await captureScreen('alert-rules-viewer');
  await openEditor();
  await captureScreen('alert-rule-viewer');
});
