import type { Session } from '@/dev/stack/accounts';
import { requireData } from '@/dev/stack/api-client';
import type { Stack } from '@/dev/stack/stack';
import { waitFor } from '@/dev/stack/wait';
import type { Schemas } from '@/lib/api/types';

import type { TestOrg } from './test-org';

/** Creates a site with one camera that shows an intruder, and returns the ids that a dispatch needs. */
export async function addDockSite(org: TestOrg) {
  const { site, cameras } = await org.addSiteWithCameras([
    { name: 'Loading Dock', footage: 'loading-dock-person.mp4' },
  ]);
  const [camera] = cameras;
  if (!camera) throw new Error(`Site ${site.id} has no camera`);
  return { siteId: site.id, cameraId: camera.id };
}

export function requestDispatch(session: Session, body: Schemas['DispatchRequest']) {
  return requireData(session.api.POST('/dispatches', { body }));
}

export function setPlan(stack: Stack, org: TestOrg, ...args: string[]) {
  return stack.server.runSubcommand('org', 'set-plan', '--org', org.id, ...args);
}

/** Returns the first event of the site that the monitoring center has accepted. */
export function waitForMonitoredEvent({ center }: Stack, siteId: string) {
  return waitFor('an event.detected webhook', () =>
    [...center.records.webhooks.values()]
      .filter((webhook) => webhook.type === 'event.detected')
      .map(({ data }) => data.event)
      .find((event) => event.siteId === siteId),
  );
}
