import type { Page } from '@playwright/test';

import { saveDemoContacts } from '@/dev/seed/demo-contacts';
import { DEFAULT_SITE } from '@/dev/stack/sites';
import { formatSiteTime } from '@/lib/time/site-time';
import {
  addDockSite,
  requestDispatch,
  setPlan,
  waitForMonitoredEvent,
} from '@/test/e2e/support/dispatch';

import { openSettings } from '../e2e/support/arming';

import { REQUEST_STATES } from './support/api-states';
import { test } from './support/fixtures';
import { closeSheet, goBack, pressButton } from './support/navigation';

function waitForText(page: Page, text: string) {
  return page.getByText(text).last().waitFor();
}

test.afterEach(({ stack }) => stack.center.setCondition('working'));

test('Request help and Dispatch status', async ({
  page,
  context,
  org,
  openApp,
  stack,
  captureScreen,
  captureOfflineScreen,
}) => {
  test.slow();
  const { operator } = stack.center;
  const target = await addDockSite(org);
  await saveDemoContacts(org.owner, target.siteId);
  await org.owner.api.PUT('/sites/{siteId}/monitoring', {
    params: { path: target },
    body: { mode: 'always' },
  });
  const event = await waitForMonitoredEvent(stack, target.siteId);
  await operator.addEventNote(event.id, 'One person at the dock door. No vehicle in view.');
  await openApp(org.owner);
  await pressButton(page, DEFAULT_SITE.name);
  await pressButton(page, /Intrusion.*Loading Dock/);

  await pressButton(page, 'Request help');
  await captureScreen('request-help');
  await page.getByRole('radio', { name: 'Police' }).click();
  await captureScreen('request-help-confirmation');
  await page.route('**/dispatches', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Confirm: request police');
  await waitForText(page, 'Try again');
  await captureScreen('request-help-not-confirmed');
  await pressButton(page, 'Try again');
  await page.getByRole('heading', { name: 'Police requested' }).waitFor();
  await captureScreen('dispatch-requested');

  const { id } = await requestDispatch(org.owner, {
    ...target,
    eventId: event.id,
    service: 'police',
  });
  await operator.updateDispatch(id, { state: 'accepted' });
  await operator.updateDispatch(id, {
    state: 'dispatched',
    note: 'One person confirmed on video. Officers have the gate code.',
  });
  await captureScreen('dispatch-dispatched');
  await captureOfflineScreen('dispatch');
  await pressButton(page, 'Ask to cancel');
  await captureScreen('dispatch-cancel-confirmation');
  await pressButton(page, 'Yes, ask to cancel');
  await waitForText(page, 'Cancellation requested');
  await captureScreen('dispatch-cancel-requested');

  await goBack(page);
  await page.getByText('No vehicle in view.').scrollIntoViewIfNeeded();
  await captureScreen('alert-detail-operator-actions');
  await context.setOffline(true);
  await captureScreen('request-help-offline');
  await pressButton(page, 'Call for help');
  await captureScreen('request-help-dialer');
  await closeSheet(page);
  await context.setOffline(false);
  await goBack(page);
  await captureScreen('dispatch-banner');

  await stack.center.setCondition('erroring');
  const fireDispatch = await requestDispatch(org.owner, { ...target, service: 'fire' });
  await pressButton(page, 'Fire department request not confirmed');
  await captureScreen('dispatch-not-confirmed');
  await operator.updateDispatch(fireDispatch.id, {
    state: 'failed',
    note: 'The fire department’s line is down.',
  });
  await captureScreen('dispatch-failed');
  await goBack(page);
  await pressButton(page, '1 more help request');
  await captureScreen('dispatch-list');
  await operator.updateDispatch(id, {
    state: 'closed',
    note: 'Canceled with Maria Ortiz by phone.',
  });
  await pressButton(page, 'Police request closed');
  await captureScreen('dispatch-closed');

  for (const [state, interceptRequests] of REQUEST_STATES) {
    await interceptRequests(page, /\/dispatches/);
    await openApp(org.owner);
    await pressButton(page, DEFAULT_SITE.name);
    await page
      .getByRole('button', {
        name: `Loading Dock, ${formatSiteTime(event.startedAt, DEFAULT_SITE.timeZone)}`,
      })
      .last()
      .click();
    await pressButton(page, 'Police request closed');
    await captureScreen(`dispatch-${state}`);
  }
});

test('Professional monitoring and Emergency contacts', async ({
  page,
  org,
  openApp,
  captureScreen,
}) => {
  const site = await org.addSite();
  await openApp(org.owner);
  await openSettings(page);
  await waitForText(page, 'Not monitored');
  await captureScreen('monitoring-off');
  await page.getByRole('radio', { name: 'Schedule' }).click();
  await pressButton(page, 'Start now');
  await waitForText(page, 'On demand');
  await captureScreen('monitoring-on-demand');

  await pressButton(page, 'Help requests');
  await captureScreen('dispatch-list-empty');
  await goBack(page);
  await saveDemoContacts(org.owner, site.id);
  await pressButton(page, 'Maria Ortiz and Sam Lee');
  await captureScreen('site-contacts');
  await page.getByLabel('Local emergency number').fill('555-0100');
  await pressButton(page, 'Save');
  await waitForText(page, 'with its area code');
  await captureScreen('site-contacts-invalid');

  await openApp(await org.addViewer());
  await openSettings(page);
  await waitForText(page, 'On demand');
  await captureScreen('monitoring-viewer');
  await pressButton(page, 'Emergency contacts');
  await captureScreen('site-contacts-viewer');
});

test('Plan status', async ({ page, org, openApp, stack, captureScreen }) => {
  await org.addSite();
  await openApp(org.owner);
  await openSettings(page);
  await pressButton(page, 'Plan status');
  await captureScreen('plan-active');

  await setPlan(
    stack,
    org,
    '--plan=past_due',
    '--monitoring-addon=false',
    `--renews-at=${new Date().toISOString()}`,
  );
  await page.getByRole('heading', { name: 'Payment is past due' }).waitFor();
  await captureScreen('plan-past-due');
  await goBack(page);
  await captureScreen('plan-past-due-banner');

  await setPlan(stack, org, '--plan=inactive');
  await waitForText(page, 'Your plan is inactive');
  await captureScreen('plan-inactive');
});
