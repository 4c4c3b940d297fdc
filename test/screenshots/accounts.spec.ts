import type { Page } from '@playwright/test';

import { requireData } from '@/dev/stack/api-client';
import { addVirtualAuthenticator, signInWithCode } from '@/test/e2e/support/sign-in';
import { generateEmail } from '@/test/e2e/support/test-org';

import { REQUEST_STATES } from './support/api-states';
import { expect, test } from './support/fixtures';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

test('account', async ({ page, context, stack, org, openApp, captureScreen }) => {
  await org.addSite();
  await addVirtualAuthenticator(page);
  await openApp();
  await signInWithCode(page, stack, org.owner.user.email);
  await expect(page.getByText('Skip the code next time')).toBeVisible();
  await captureScreen('passkey-offer');

  await pressButton(page, 'Add a passkey');
  await expect(page.getByText('Passkey added')).toBeVisible();
  await pressButton(page, 'Account');
  await expect(page.getByText('Passkey added')).toBeHidden();
  await captureScreen('account');

  await pressButton(page, 'Sign out of all devices');
  await captureScreen('account-sign-out-everywhere');

  await pressButton(page, 'Cancel');
  await context.setOffline(true);
  await captureScreen('account-offline');
});

test('staff and activity log', async ({ page, stack, org, openApp, captureScreen }) => {
  const params = { path: { siteId: (await org.addSite()).id } };
  await requireData(
    org.owner.api.POST('/sites/{siteId}/arming/override', {
      params,
      body: { armed: false, durationMinutes: 120 },
    }),
  );
  await stack.push.registerPhone(await org.addViewer(), 'ios');
  await org.addViewer();
  const email = generateEmail('sam');
  await openApp(org.owner);
  await pressButton(page, 'Account');
  await pressButton(page, 'Staff');

  await pressButton(page, 'Invite someone');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await captureScreen('staff-invite');

  await pressButton(page, 'Send invitation');
  await expect(page.getByText('Invited just now')).toBeVisible();
  await captureScreen('staff');

  await pressButton(page, email);
  await captureScreen('staff-member');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Activity log');
  await expect(page.getByText('Disarmed the site')).toBeVisible();
  await captureScreen('activity-log');
});

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`account screens: ${state}`, async ({ page, org, openApp, captureScreen }) => {
    await interceptRequests(page, /^\/(sessions|staff|activity)$/);
    await openApp(org.owner);
    await pressButton(page, 'Account');
    await captureScreen(`account-${state}`);

    await pressButton(page, 'Staff');
    await captureScreen(`staff-${state}`);

    await pressButton(page, 'Back');
    await pressButton(page, 'Activity log');
    await captureScreen(`activity-log-${state}`);
  });
}
