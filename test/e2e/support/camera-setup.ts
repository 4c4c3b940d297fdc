import type { Page } from '@playwright/test';

/** Starts at the Site list. */
export async function openCameraManagement(page: Page, siteName: string) {
  await page.getByRole('button', { name: siteName }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Cameras and gateway/ }).click();
}

export async function signInToDevice(page: Page, login: { username: string; password: string }) {
  await page.getByLabel('Username').fill(login.username);
  await page.getByLabel('Password', { exact: true }).fill(login.password);
  await page.getByRole('button', { name: 'Continue' }).click();
}
