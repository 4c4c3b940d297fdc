import { READ_ONLY_MESSAGE } from '@/lib/api/errors';
import { formatInTimeZone } from '@/lib/time/site-time';

import { openArmingSchedule } from './support/arming';
import { expect, test } from './support/fixtures';

test('acceptance check 10: a viewer sees the schedule read-only', async ({
  page,
  org,
  openApp,
}) => {
  await org.addSite();
  await openApp(await org.addViewer());

  await openArmingSchedule(page);

  await expect(page.getByRole('img', { name: 'Monday, armed: All day' })).toBeVisible();
  await expect(page.getByText(READ_ONLY_MESSAGE).last()).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Back');
});

test('an owner changes the week to overnight hours', async ({ page, org, openApp }) => {
  await org.addSite();
  await openApp(org.owner);
  await openArmingSchedule(page);

  await page.getByRole('button', { name: 'Edit the weekly schedule' }).click();
  await page.getByRole('button', { name: 'Every day' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('radio', { name: 'Set hours' }).click();
  await page.getByRole('button', { name: 'From' }).click();
  await page.getByRole('radio', { name: 'Hour 7' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save hours' }).click();

  await expect(page.getByRole('button', { name: 'Mon to Sat' })).toContainText(
    '7:00 PM to 8:00 AM',
  );
  await expect(page.getByRole('img', { name: 'Sunday' })).toHaveAccessibleName(
    'Sunday, armed: 12:00 AM to 8:00 AM',
  );
});

test('an exception disarms the site until the owner deletes it', async ({ page, org, openApp }) => {
  const site = await org.addSite();
  await openApp(org.owner);
  await openArmingSchedule(page);

  await page.getByRole('button', { name: 'Add exception' }).click();
  await page.getByRole('radio', { name: 'Disarmed' }).click();
  await page.getByLabel('Note').fill('Night inventory');
  await page.getByRole('button', { name: 'Days' }).click();
  await page
    .getByRole('button', { name: formatInTimeZone(Date.now(), site.timeZone, 'MMMM d, yyyy') })
    .click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save exception' }).click();
  await expect(page.getByText('Disarmed now')).toBeVisible();

  await page.getByRole('button', { name: 'Night inventory' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete exception' }).click();
  await expect(page.getByText('Armed now', { exact: true })).toBeVisible();
});
