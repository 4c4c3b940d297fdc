import type { components } from '../../lib/api/schema';

import type { Session } from './accounts';
import { requireData } from './api-client';
import type { Gateway } from './gateway';
import { waitFor } from './wait';

export type SiteInput = components['schemas']['SiteInput'];

const OPENING_HOURS = { open: '08:00', close: '18:00' };

export const MONDAY_TO_SATURDAY: SiteInput['businessHours'] = {
  mon: OPENING_HOURS,
  tue: OPENING_HOURS,
  wed: OPENING_HOURS,
  thu: OPENING_HOURS,
  fri: OPENING_HOURS,
  sat: OPENING_HOURS,
};

/** Without business hours, a site is always armed and every person is an intrusion. */
export const DEFAULT_SITE: SiteInput = {
  name: 'Lakeside Auto, North',
  address: '4100 Foundry Rd, Chicago, IL',
  timeZone: 'America/Chicago',
  businessHours: {},
};

/** Creates a site through the API, paired with `gateway` if one is given. */
export async function createSite(
  owner: Session,
  details: Partial<SiteInput> = {},
  gateway?: Gateway,
) {
  const pairingCode = await gateway?.waitForPairingCode();
  return requireData(
    owner.api.POST('/sites', { body: { ...DEFAULT_SITE, ...details, pairingCode } }),
  );
}

/** Returns the site's cameras once each of them is online and has a snapshot. */
export function waitForCameras(session: Session, siteId: string) {
  return waitFor('the cameras to be online', async () => {
    const cameras = await requireData(
      session.api.GET('/sites/{siteId}/cameras', { params: { path: { siteId } } }),
    );
    const isReady = cameras.every((camera) => camera.status === 'online' && camera.snapshotUrl);
    return isReady && cameras.length > 0 ? cameras : undefined;
  });
}
