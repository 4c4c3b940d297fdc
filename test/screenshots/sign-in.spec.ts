import { generateEmail } from '@/test/e2e/support/test-org';

import { expect, test } from './support/fixtures';

test('sign-in', async ({ page, context, openApp, captureScreen }) => {
  await openApp();
  await page.getByLabel('Work e-mail').fill(generateEmail('dana'));
  await captureScreen('sign-in');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-unreachable');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
  await page.getByLabel('Six-digit code').fill('482');
  await captureScreen('sign-in-code');

  await page.getByLabel('Six-digit code').fill('482913');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-code-wrong');
});
