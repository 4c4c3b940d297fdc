import { addViewer, createOrg, type OrgOptions, signIn } from '../stack/accounts';
import { createSite, MONDAY_TO_SATURDAY, type SiteInput } from '../stack/sites';
import type { Stack } from '../stack/stack';

import { armDemoSite } from './arm-demo-site';
import { saveDemoContacts } from './demo-contacts';
import { addDemoExceptions } from './demo-exceptions';
import type { DemoGateways } from './demo-gateways';
import { addDemoZone } from './demo-zone';
import { seedHistory } from './history/seed-history';
import { TEST_LOGINS } from './test-logins';

const ORGS: OrgOptions[] = [
  { name: 'Lakeside Auto Group', ownerEmail: TEST_LOGINS.owner.email, hasMonitoringAddon: true },
  { name: 'Harbor Marine Supply', ownerEmail: TEST_LOGINS.newOwner.email },
  { name: 'Elm Street Garden Center', ownerEmail: TEST_LOGINS.pastDue.email, plan: 'past_due' },
  { name: 'Ridge Self Storage', ownerEmail: TEST_LOGINS.inactive.email, plan: 'inactive' },
];

const DEALERSHIP: Partial<SiteInput> = {
  businessHours: MONDAY_TO_SATURDAY,
  lat: 41.9561,
  lng: -87.7312,
};

const WAREHOUSE: SiteInput = {
  name: 'Parts Warehouse',
  address: '82 Depot St, Denver, CO',
  timeZone: 'America/Denver',
  businessHours: MONDAY_TO_SATURDAY,
};

const GARDEN_CENTER: Partial<SiteInput> = {
  name: 'Elm Street Nursery',
  address: '210 Elm St, Madison, WI',
};

/** Creates the test logins and their sites, through the admin command and the API. */
export async function seedDemoData(stack: Stack, gateways: DemoGateways) {
  for (const org of ORGS) await createOrg(stack, org);

  const owner = await signIn(stack, TEST_LOGINS.owner.email);
  const viewer = await addViewer(stack, owner, TEST_LOGINS.viewer.email);
  const site = await createSite(owner, DEALERSHIP, gateways.dealership);
  await saveDemoContacts(owner, site.id);
  await addDemoExceptions(owner, site);
  await addDemoZone(owner, site.id);
  await armDemoSite(stack);
  await createSite(owner, WAREHOUSE, gateways.warehouse);

  const pastDueOwner = await signIn(stack, TEST_LOGINS.pastDue.email);
  await createSite(pastDueOwner, GARDEN_CENTER, gateways.gardenCenter);

  // Last, because it restarts the server, and pairing needs the gateways connected.
  await seedHistory(stack, owner, site);

  return { owner, viewer, pastDueOwner, site };
}
