import type { Page } from '@playwright/test';

import { DEFAULT_SITE } from '@/dev/stack/sites';

/** Opens a tab of the default site from the Site list. */
export async function openSiteTab(page: Page, tabName: string) {
  await page.getByRole('button', { name: DEFAULT_SITE.name }).first().click();
  await page.getByRole('tab', { name: tabName }).click();
}

export async function askQuestion(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Ask about your video' }).fill(text);
  await page.getByRole('button', { name: 'Send question' }).click();
}

export function locateResultCards(page: Page) {
  return page.getByRole('button', { name: /\d+% match/ });
}
