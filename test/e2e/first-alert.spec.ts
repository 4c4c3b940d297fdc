import { requireData } from '@/dev/stack/api-client';
import { DEFAULT_SITE } from '@/dev/stack/sites';

import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/sign-in';

test('an owner signs in, sees a verified alert arrive and plays its clip', async ({
  page,
  stack,
  org,
  openApp,
}) => {
  const site = await org.addSite();

  await test.step('sign in with the e-mailed code', async () => {
    await openApp();
    await signInWithCode(page, stack, org.owner.user.email);
    await page.getByRole('button', { name: site.name }).click();
    await expect(page.getByRole('heading', { name: 'Alerts', exact: true })).toBeVisible();
  });

  await test.step('connect a camera that a person walks past', async () => {
    const gateway = await org.addGateway([
      { name: 'Loading Dock', footage: 'loading-dock-person.mp4' },
    ]);
    const body = { ...DEFAULT_SITE, pairingCode: await gateway.waitForPairingCode() };
    await requireData(
      org.owner.api.PUT('/sites/{siteId}', { params: { path: { siteId: site.id } }, body }),
    );
  });

  await page
    .getByRole('button', { name: /^Intrusion, Loading Dock, .*, Verified, new$/ })
    .click({ timeout: 90_000 });

  await expect(page.getByText(/^A person in red/)).toBeVisible();
  const getPlaybackTime = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  const initialTime = await getPlaybackTime();
  await expect.poll(getPlaybackTime).toBeGreaterThan(initialTime + 1);
});
