import { requireData } from '@/dev/stack/api-client';

import { dragZonePoint, openAlertRules } from './support/alert-rules';
import { expect, test } from './support/fixtures';

test('an owner draws a zone that leaves out a passing car, previews it and saves it', async ({
  page,
  org,
  openApp,
  stack,
}) => {
  const phone = await stack.push.registerPhone(org.owner, 'android');
  const { site } = await org.addSiteWithCameras([
    { name: 'Front Gate', footage: 'front-gate-white-car.mp4', idleSeconds: 300 },
  ]);
  await phone.waitForPush(/vehicle at Front Gate/i);
  await openApp(org.owner);
  await openAlertRules(page, site.name);
  await page.getByRole('button', { name: /Front Gate.*Whole picture/ }).click();
  await expect(page.getByText('1 alert', { exact: true })).toBeVisible();

  // The zone becomes the top left corner, which has only trees.
  await page.getByRole('radio', { name: 'Zone' }).click();
  await dragZonePoint(page, 1, { x: -65, y: -90 });
  await dragZonePoint(page, 2, { x: -230, y: -90 });
  await dragZonePoint(page, 3, { x: -290, y: -180 });
  await dragZonePoint(page, 4, { x: 0, y: -180 });
  await page.getByRole('button', { name: 'Add a point after point 1' }).press('Enter');
  await expect(page.getByText('0 alerts instead of 1')).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('button', { name: /Front Gate.*Zone/ })).toBeVisible();
  const params = { path: { siteId: site.id } };
  const [rule] = await requireData(org.owner.api.GET('/sites/{siteId}/alert-rules', { params }));
  expect(rule?.zone).toHaveLength(5);
  expect(rule?.zone?.[0]).toEqual({ x: 0, y: 0 });
});
