import type { Page } from '@playwright/test';

import { receiveSignInCode } from '@/dev/stack/accounts';

import { expect, test } from './support/fixtures';

async function submitNewSite(page: Page, pairingCode: string) {
  await page.getByRole('button', { name: 'Add site' }).click();
  await page.getByLabel('Pairing code').fill(pairingCode);
  await page.getByLabel('Site name').fill('Service Center');
  await page.getByLabel('Address').fill('17 Quarry Ave, Gary, IN');
  await page.getByRole('button', { name: 'Pair and add site' }).click();
}

test('acceptance check 1: a new owner without sites sees the empty state with Add site', async ({
  page,
  stack,
  org,
  openApp,
}) => {
  const { email } = org.owner.user;
  await openApp();

  await page.getByLabel('Work e-mail').fill(email);
  const code = await receiveSignInCode(stack, email, () =>
    page.getByRole('button', { name: 'E-mail me a code' }).click(),
  );
  await page.getByLabel('Six-digit code').fill(code);

  await expect(page.getByRole('heading', { name: 'No sites yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add site' })).toBeEnabled();
});

test('acceptance check 2: a valid pairing code puts the gateway’s cameras in the Cameras tab', async ({
  page,
  org,
  openApp,
}) => {
  const gateway = await org.addGateway([
    { name: 'Customer Lot', footage: 'north-lot-empty.mp4' },
    { name: 'Staff Lot', footage: 'north-lot-empty.mp4' },
  ]);
  const pairingCode = await gateway.waitForPairingCode();
  await openApp(org.owner);

  await submitNewSite(page, pairingCode.toLowerCase().replace('-', ' '));

  await expect(page.getByRole('tab', { name: 'Cameras', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Customer Lot' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Staff Lot' })).toBeVisible();
});

test('Add site says that the gateway of a pairing code is offline', async ({
  page,
  org,
  openApp,
}) => {
  const gateway = await org.addGateway([]);
  const pairingCode = await gateway.waitForPairingCode();
  await gateway.stop();
  await openApp(org.owner);

  await submitNewSite(page, pairingCode);

  await expect(page.getByRole('alert')).toContainText('offline');
});
