import type { Page } from '@playwright/test';

import { DEFAULT_SITE } from '@/dev/stack/sites';
import { waitFor } from '@/dev/stack/wait';
import { HOUR_MS } from '@/lib/time/durations';
import { formatSiteTimeWithZone } from '@/lib/time/site-time';

import { addDockSite, requestDispatch, setPlan, waitForMonitoredEvent } from './support/dispatch';
import { expect, test } from './support/fixtures';

async function openSiteTab(page: Page, name: string) {
  await page.getByRole('button', { name: DEFAULT_SITE.name }).click();
  await page.getByRole('tab', { name }).click();
}

async function requestHelp(page: Page, service: string) {
  await page.getByRole('button', { name: 'Request help' }).click();
  await page.getByRole('radio', { name: service }).click();
  await page.getByRole('button', { name: 'Confirm: request' }).click();
}

test.afterEach(({ stack }) => stack.center.setCondition('working'));

test('acceptance check 8: a request for police becomes dispatched when the operator acts', async ({
  page,
  context,
  org,
  openApp,
  stack,
}) => {
  const { siteId } = await addDockSite(org);
  await openApp(org.owner);
  await openSiteTab(page, 'Alerts');
  await page
    .getByRole('button', { name: /Intrusion.*Loading Dock/ })
    .first()
    .click();

  await requestHelp(page, 'Police');

  await expect(page.getByRole('heading', { name: 'Police requested' })).toBeVisible();
  const dispatch = await waitFor('the dispatch to reach the center', () =>
    [...stack.center.records.dispatches.values()].find((received) => received.siteId === siteId),
  );
  expect(dispatch).toMatchObject({
    state: 'requested',
    eventId: expect.any(String),
    location: { address: DEFAULT_SITE.address },
  });

  const consolePage = await context.newPage();
  await consolePage.goto(stack.consoleUrl);
  const dispatchForm = consolePage.locator(`#dispatch-${dispatch.id}`);
  await dispatchForm.getByLabel('Note').fill('Officers have the gate code.');
  await dispatchForm.getByRole('button', { name: 'Mark dispatched' }).click();

  await expect(page.getByRole('heading', { name: 'Police dispatched' })).toBeVisible();
  await expect(page.getByText('Officers have the gate code.')).toBeVisible();
});

test('acceptance check 10: the monitoring controls are read-only for a viewer', async ({
  page,
  org,
  openApp,
}) => {
  await org.addSite();
  await openApp(await org.addViewer());

  await openSiteTab(page, 'Settings');

  await expect(page.getByText('You have view-only access').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start now' })).toBeDisabled();
  await expect(
    page
      .getByRole('radiogroup', { name: 'Monitoring mode' })
      .getByRole('radio', { disabled: true }),
  ).toHaveCount(3);
});

test('acceptance check 11: Start now shows on demand with an end 2 hours ahead', async ({
  page,
  org,
  openApp,
  stack,
}) => {
  const site = await org.addSite();
  await openApp(org.owner);
  await openSiteTab(page, 'Settings');
  const pressedAt = Date.now();

  await page.getByRole('button', { name: 'Start now' }).click();

  const end = await waitFor(
    'the change to reach the center',
    () => stack.center.records.settings.get(site.id)?.onDemandUntil,
  );
  expect(Date.parse(end) - 2 * HOUR_MS).toBeGreaterThanOrEqual(pressedAt);
  expect(Date.parse(end) - 2 * HOUR_MS).toBeLessThanOrEqual(Date.now());
  await expect(page.getByText('On demand', { exact: true })).toBeVisible();
  await expect(page.getByText(`Until ${formatSiteTimeWithZone(end, site.timeZone)}`)).toBeVisible();
});

test('a center that is down, slow or erroring leads to the dialer within 60 seconds', async ({
  page,
  org,
  openApp,
  stack,
}) => {
  await addDockSite(org);
  await org.stopGateways();
  await openApp(org.owner);
  await openSiteTab(page, 'Cameras');
  await page.getByRole('button', { name: /^Loading Dock/ }).click();

  // Each condition has its own service, so that no request joins an earlier dispatch.
  for (const [condition, service] of [
    ['down', 'Police'],
    ['slow', 'Fire'],
    ['erroring', 'Medical'],
  ] as const) {
    await test.step(condition, async () => {
      await stack.center.setCondition(condition);
      await requestHelp(page, service);

      await expect(page.getByRole('button', { name: 'Call local emergency services' })).toBeVisible(
        { timeout: 55_000 },
      );
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    });
  }
});

test('a server killed between commit and delivery delivers under the same webhook id', async ({
  org,
  stack,
}) => {
  const { center, server } = stack;
  const target = await addDockSite(org);
  await org.stopGateways();
  await center.setCondition('slow');
  const dispatch = await requestDispatch(org.owner, { ...target, service: 'police' });
  const listAttempts = () =>
    center.attempts.filter(({ webhook }) => webhook.data.site.id === target.siteId);
  const unansweredAttempt = await waitFor('the first attempt', () => listAttempts()[0]);

  await server.process.stop('SIGKILL');
  await center.setCondition('working');
  await server.process.start();

  await waitFor('the center to accept the dispatch', () =>
    center.records.dispatches.has(dispatch.id),
  );
  expect(listAttempts()).toEqual([unansweredAttempt, unansweredAttempt]);
});

test('Alert detail shows what an operator did with a monitored event', async ({
  page,
  org,
  openApp,
  stack,
}) => {
  const { siteId } = await addDockSite(org);
  await org.owner.api.PUT('/sites/{siteId}/monitoring', {
    params: { path: { siteId } },
    body: { mode: 'always' },
  });
  const event = await waitForMonitoredEvent(stack, siteId);
  await expect(() => stack.center.operator.openClip(event.id)).toPass();
  await org.stopGateways();
  await openApp(org.owner);
  await openSiteTab(page, 'Alerts');
  await page
    .getByRole('button', { name: /Intrusion.*Loading Dock/ })
    .first()
    .click();

  await stack.center.operator.addEventNote(event.id, 'A delivery driver.');

  await expect(page.getByText('An operator opened the clip')).toBeVisible();
  await expect(page.getByText('A delivery driver.')).toBeVisible();
});

test('an operator watches live video during an open dispatch', async ({ page, org, stack }) => {
  const dispatch = await requestDispatch(org.owner, {
    ...(await addDockSite(org)),
    service: 'police',
  });
  await page.goto(stack.consoleUrl);

  await page.locator(`#dispatch-${dispatch.id}`).getByRole('link', { name: 'Watch live' }).click();

  const countFrames = (video: HTMLVideoElement) => video.getVideoPlaybackQuality().totalVideoFrames;
  await expect.poll(() => page.locator('video').evaluate(countFrames)).toBeGreaterThan(10);
});

test('a plan change from the admin command is pushed', async ({ org, stack }) => {
  const phone = await stack.push.registerPhone(org.owner, 'android');

  await setPlan(stack, org, '--plan=inactive');

  expect((await phone.waitForPush(/Your plan is inactive/)).body).toContain('Lakeside Auto Group');
});

test('each plan change takes effect in an open app', async ({ page, org, openApp, stack }) => {
  await org.addSite();
  await openApp(org.owner);
  await openSiteTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Start now' })).toBeVisible();

  await setPlan(stack, org, '--monitoring-addon=false');
  await expect(page.getByRole('button', { name: 'Start now' })).toBeHidden();

  await setPlan(stack, org, '--plan=past_due');
  await expect(page.getByRole('button', { name: 'Payment is past due' })).toBeVisible();

  await setPlan(stack, org, '--plan=inactive');
  await expect(page.getByRole('heading', { name: 'Your plan is inactive' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName('Sign out');

  await setPlan(stack, org, '--plan=active');
  await expect(page.getByRole('button', { name: DEFAULT_SITE.name })).toBeVisible();
});
