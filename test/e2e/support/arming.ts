import type { Page } from '@playwright/test';

import { DEFAULT_SITE } from '@/dev/stack/sites';

/** Goes from the Site list to the default site's Settings tab. */
export async function openSettings(page: Page) {
  await page.getByRole('button', { name: DEFAULT_SITE.name }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
}

export async function openArmingSchedule(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: 'Arming schedule' }).click();
}
