import { signIn } from '../stack/accounts';
import { requireData } from '../stack/api-client';
import { DEFAULT_SITE } from '../stack/sites';
import type { Stack } from '../stack/stack';

import { TEST_LOGINS } from './test-logins';

/** Applies "Arm now" to the first demo site, so that its alerts are also sent in business hours. */
export async function armDemoSite(stack: Stack) {
  const { api } = await signIn(stack, TEST_LOGINS.owner.email);
  const sites = await requireData(api.GET('/sites'));
  const site = sites.find(({ name }) => name === DEFAULT_SITE.name);
  if (site && !site.armed) {
    const request = { params: { path: { siteId: site.id } }, body: { armed: true } };
    await requireData(api.POST('/sites/{siteId}/arming/override', request));
  }
  await requireData(api.POST('/auth/sign-out'));
}
