import { randomUUID } from 'node:crypto';

import { addViewer, createOrg, type OrgOptions, signIn } from '@/dev/stack/accounts';
import type { Gateway, GatewayCamera, GatewayOptions } from '@/dev/stack/gateway';
import { createSite, type SiteInput, waitForCameras } from '@/dev/stack/sites';
import type { Stack } from '@/dev/stack/stack';

export type TestOrg = Awaited<ReturnType<typeof createTestOrg>>;

function generateName(prefix: string) {
  return `${prefix}-${randomUUID().slice(0, 6)}`;
}

export function generateEmail(prefix: string) {
  return `${generateName(prefix)}@example.com`;
}

/** Creates an org with an active plan, the monitoring add-on, a signed-in owner and no site. */
export async function createTestOrg(stack: Stack, overrides: Partial<OrgOptions> = {}) {
  const options = {
    name: 'Lakeside Auto Group',
    ownerEmail: generateEmail('owner'),
    hasMonitoringAddon: true,
    ...overrides,
  };
  const id = await createOrg(stack, options);
  const owner = await signIn(stack, options.ownerEmail);
  const gateways: Gateway[] = [];

  /** Starts an unpaired gateway. */
  async function addGateway(cameras: GatewayCamera[], settings?: GatewayOptions['settings']) {
    const gateway = await stack.addGateway({ name: generateName('gateway'), cameras, settings });
    gateways.push(gateway);
    return gateway;
  }

  return {
    id,
    owner,
    addGateway,
    addViewer: () => addViewer(stack, owner, generateEmail('viewer')),
    /** Creates a site without a gateway. */
    addSite: (details?: Partial<SiteInput>) => createSite(owner, details),

    /** Creates a site with a real gateway, and waits until its cameras are online. */
    async addSiteWithCameras(cameras: GatewayCamera[], details?: Partial<SiteInput>) {
      const gateway = await addGateway(cameras);
      const site = await createSite(owner, details, gateway);
      return { site, gateway, cameras: await waitForCameras(owner, site.id) };
    },

    stopGateways: () => Promise.all(gateways.map((gateway) => gateway.stop())),
  };
}
