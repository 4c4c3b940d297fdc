import type { Page } from '@playwright/test';

import { openSettings } from './arming';

export async function openCameraManagement(page: Page) {
  await openSettings(page);
  await page.getByRole('button', { name: /Cameras and gateway/ }).click();
}

export async function signInToDevice(page: Page, login: { username: string; password: string }) {
  await page.getByLabel('Username').fill(login.username);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Continue' }).click();
}
