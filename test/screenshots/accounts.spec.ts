import { requireData } from '@/dev/stack/api-client';
import { addVirtualAuthenticator, signInWithCode } from '@/test/e2e/support/sign-in';
import { generateEmail } from '@/test/e2e/support/test-org';

import { REQUEST_STATES } from './support/api-states';
import { expect, test } from './support/fixtures';
import { closeSheet, goBack, pressButton } from './support/navigation';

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

  for (const [name, buttonName] of Object.entries({
    'account-remove-passkey': /^Remove the passkey/,
    'account-sign-out-device': /^Sign out (?!of)/,
    'account-sign-out': /^Sign out$/,
  })) {
    await pressButton(page, buttonName);
    await captureScreen(name);
    await closeSheet(page);
  }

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
  await pressButton(page, 'Revoke invitation');
  await captureScreen('staff-revoke');
  await pressButton(page, 'Cancel');

  await closeSheet(page);
  await goBack(page);
  await pressButton(page, 'Activity log');
  await expect(page.getByText('Disarmed the site')).toBeVisible();
  await captureScreen('activity-log');

  await page.context().setOffline(true);
  await captureScreen('activity-log-offline');
  await goBack(page);
  await pressButton(page, 'Staff');
  await captureScreen('staff-offline');
});

test('a viewer without sites', async ({ page, org, openApp, captureScreen }) => {
  await openApp(await org.addViewer());
  await expect(page.getByText('No sites yet')).toBeVisible();
  await captureScreen('sites-empty-viewer');
  await pressButton(page, 'Account');
  await captureScreen('account-viewer');
});

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`account screens: ${state}`, async ({ page, org, openApp, captureScreen }) => {
    await interceptRequests(page, /^\/(sessions|staff|activity)$/);
    await openApp(org.owner);
    await pressButton(page, 'Account');
    await captureScreen(`account-${state}`);

    await pressButton(page, 'Staff');
    await captureScreen(`staff-${state}`);

    await goBack(page);
    await pressButton(page, 'Activity log');
    await captureScreen(`activity-log-${state}`);
  });
}
