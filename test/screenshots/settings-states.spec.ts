import { openSettings } from '../e2e/support/arming';

import { REQUEST_STATES } from './support/api-states';
import { expect, test } from './support/fixtures';

/** Maps the name of a screenshot to the Settings row that opens its screen. */
const ROW_NAMES = {
  'manage-cameras': 'Cameras and gateway',
  'site-contacts': 'Emergency contacts',
  'dispatch-list': 'Help requests',
  plan: 'Plan status',
};

for (const [state, interceptRequests] of REQUEST_STATES) {
  test(`Settings screens: ${state}`, async ({ page, org, openApp, captureScreen }) => {
    await org.addSite();
    await interceptRequests(page, /\/(monitoring|cameras|contacts|dispatches)$/);
    await openApp(org.owner);
    await openSettings(page);
    await captureScreen(`settings-${state}`);

    // A stalled request times out after 15 s, so each screen starts from a new page.
    await interceptRequests(page, /^\/org$/);
    for (const [name, rowName] of Object.entries(ROW_NAMES)) {
      await openApp(org.owner);
      await openSettings(page);
      await page.getByRole('button', { name: rowName }).click();
      await captureScreen(`${name}-${state}`);
    }
  });
}

test('Settings screens of a new site, offline', async ({
  page,
  context,
  org,
  openApp,
  captureScreen,
}) => {
  await org.addSite();
  await openApp(org.owner);
  await openSettings(page);
  await expect(page.getByText('Not monitored')).toBeVisible();
  await context.setOffline(true);
  await captureScreen('settings-new-site-offline');
  for (const [name, rowName] of Object.entries({ ...ROW_NAMES, 'site-details': 'Site details' })) {
    await page.getByRole('button', { name: rowName }).click();
    await captureScreen(`${name}-new-site-offline`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});
