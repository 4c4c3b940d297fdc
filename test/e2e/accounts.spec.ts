import { signIn } from '@/dev/stack/accounts';
import { requireData } from '@/dev/stack/api-client';

import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator, signInWithCode } from './support/sign-in';
import { generateEmail } from './support/test-org';

test.describe('a passkey that was added after a code sign-in', () => {
  test.beforeEach(async ({ page, stack, org, openApp }) => {
    await addVirtualAuthenticator(page);
    await openApp();
    await signInWithCode(page, stack, org.owner.user.email);
    await page.getByRole('button', { name: 'Add a passkey' }).click();
    await expect(page.getByText('Passkey added')).toBeVisible();
    await openApp();
  });

  test('signs its user in', async ({ page, org }) => {
    await page.getByRole('button', { name: 'Use a passkey' }).click();

    await page.getByRole('button', { name: 'Account' }).click();
    await expect(page.getByText(org.owner.user.email)).toBeVisible();
  });

  test('gives an assertion that cannot be replayed', async ({ page, request }) => {
    const verification = page.waitForResponse('**/auth/code/verify');
    await page.getByRole('button', { name: 'Use a passkey' }).click();
    const original = await verification;

    const replay = await request.post(original.url(), { data: original.request().postDataJSON() });

    expect([original.status(), replay.status()]).toEqual([200, 422]);
  });
});

test('an owner invites a viewer, who can then sign in', async ({ page, stack, org, openApp }) => {
  const email = generateEmail('sam');
  await openApp(org.owner);

  await page.getByRole('button', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Staff' }).click();
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect.poll(() => stack.smtp.findLatestEmail(email)?.subject).toMatch(/^Join Lakeside/);
  expect((await signIn(stack, email)).user).toMatchObject({ orgId: org.id, role: 'viewer' });
});

test('a removed viewer’s open app returns to Sign-in', async ({ page, org, openApp }) => {
  const site = await org.addSite();
  const viewer = await org.addViewer();
  await openApp(viewer);
  await expect(page.getByText(site.name)).toBeVisible();

  await requireData(
    org.owner.api.DELETE('/staff/{userId}', { params: { path: { userId: viewer.user.id } } }),
  );

  await expect(page.getByText('Sign in to Yardlight')).toBeVisible();
});
