import { addDemoExceptions } from '@/dev/seed/demo-exceptions';
import { MONDAY_TO_SATURDAY } from '@/dev/stack/sites';
import { openArmingSchedule, openSettings } from '@/test/e2e/support/arming';

import { failRequests, stallRequests } from './support/api-states';
import { expect, test } from './support/fixtures';
import { closeSheet, goBack, pressButton } from './support/navigation';

test('arming schedule and its editors', async ({
  page,
  org,
  openApp,
  captureScreen,
  captureOfflineScreen,
}) => {
  await addDemoExceptions(org.owner, await org.addSite({ businessHours: MONDAY_TO_SATURDAY }));
  await openApp(await org.addViewer());
  await openArmingSchedule(page);
  await expect(page.getByText('Night inventory')).toBeVisible();
  await captureScreen('arming-viewer');

  await openApp(org.owner);
  await openArmingSchedule(page);
  await expect(page.getByText('Night inventory')).toBeVisible();
  await captureScreen('arming');

  await page.getByRole('button', { name: 'Edit the weekly schedule' }).click();
  await captureScreen('arming-week');
  await captureOfflineScreen('arming-week');
  await page.getByRole('button', { name: 'Every day' }).click();
  await captureScreen('arming-week-hours');
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await goBack(page);

  await page.getByRole('button', { name: 'Night inventory' }).click();
  await captureScreen('arming-exception');
  await pressButton(page, 'Delete');
  await captureScreen('arming-exception-deletion');
  await closeSheet(page);
  await goBack(page);
  await page.getByRole('button', { name: 'Add exception' }).click();
  await page.getByRole('button', { name: 'Save exception' }).click();
  await captureScreen('arming-exception-invalid');
  await page.getByRole('button', { name: 'Days' }).click();
  await captureScreen('arming-exception-days');
  await closeSheet(page);
  await captureOfflineScreen('arming-exception');
});

test('arming schedule states', async ({ page, context, org, openApp, captureScreen }) => {
  await org.addSite();
  await openApp(org.owner);
  await openArmingSchedule(page);
  await page.getByRole('button', { name: 'Disarm for…' }).click();
  await captureScreen('arming-disarm');
  await page.getByRole('button', { name: 'Disarm for 1 hour' }).click();
  await expect(page.getByText('Disarmed now')).toBeVisible();
  await captureScreen('arming-disarmed');
  await page.getByRole('button', { name: 'Resume schedule' }).click();

  await page.getByRole('button', { name: 'Edit the weekly schedule' }).click();
  await page.getByRole('button', { name: 'Every day' }).click();
  await page.getByRole('button', { name: 'Remove these hours' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await goBack(page);
  await captureScreen('arming-empty');

  await context.setOffline(true);
  await captureScreen('arming-offline');
  await context.setOffline(false);

  await failRequests(page, /\/arming$/);
  await openApp(org.owner);
  await openArmingSchedule(page);
  await captureScreen('arming-error');

  await stallRequests(page, /\/arming$/);
  await openApp(org.owner);
  await openArmingSchedule(page);
  await captureScreen('arming-loading');
});

test('notification settings', async ({ page, org, openApp, captureScreen }) => {
  await org.addSite({ businessHours: MONDAY_TO_SATURDAY });
  await page.addInitScript(() => localStorage.setItem('yardlight.pushPermission', 'denied'));
  await openApp(org.owner);
  await openSettings(page);
  await captureScreen('notifications-denied');

  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await captureScreen('notifications-test-alert');
});
