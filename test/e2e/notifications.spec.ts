import { openSettings } from './support/arming';
import { expect, test } from './support/fixtures';

test('a push opens its alert from a cold start, while another site is selected', async ({
  page,
  org,
  openApp,
  previewUrl,
  stack,
}) => {
  await org.addSite();
  await openApp(org.owner);
  await openSettings(page);
  const phone = await stack.push.registerPhone(await org.addViewer(), 'android');
  await org.addSiteWithCameras([{ name: 'Entrance', footage: 'entrance-night-loitering.mp4' }], {
    name: 'Parts Warehouse',
    timeZone: 'America/Phoenix',
  });
  const { data } = await phone.waitForPush(/at Entrance/);

  await page.goto(`${previewUrl}?${new URLSearchParams({ notification: JSON.stringify(data) })}`);

  await expect(page.getByRole('heading', { name: 'Entrance' })).toBeVisible();
  await expect(page.getByText('MST · Parts Warehouse')).toBeVisible();
});

test('a test alert reaches the phone that asked for it', async ({ page, org, openApp, stack }) => {
  await org.addSite();
  await page.addInitScript(
    (url) => localStorage.setItem('yardlight.consoleUrl', url),
    stack.consoleUrl,
  );
  await openApp(org.owner);
  await openSettings(page);

  await page.getByRole('button', { name: 'Send a test alert' }).click();

  await expect(page.getByRole('button', { name: 'Notification: Test alert' })).toBeVisible();
});
