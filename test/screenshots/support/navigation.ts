import type { Page } from '@playwright/test';

import type { NotificationTarget } from '@/lib/push/notification-target';

/** Presses the last button whose name contains `name`. A sheet comes after its screen. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().click();
}

export function goBack(page: Page) {
  return pressButton(page, /^Back$/);
}

export async function closeSheet(page: Page) {
  await pressButton(page, /^Close$/);
}

/** Restarts the app as a tap on a notification does. */
export function openNotification(page: Page, target: NotificationTarget) {
  const url = new URL(page.url());
  url.searchParams.set('notification', JSON.stringify(target));
  return page.goto(url.href);
}
