import type { Zone } from '@/lib/alert-rules/zone';

import type { Session } from '../stack/accounts';
import { requireData } from '../stack/api-client';

const CAMERA_NAME = 'Loading Dock';

/** The pavement in front of the bays. It contains the path of each person in the dock's footage. */
const ZONE: Zone = [
  { x: 0, y: 0.46 },
  { x: 0.24, y: 0.4 },
  { x: 1, y: 0.66 },
  { x: 1, y: 1 },
  { x: 0.6, y: 1 },
  { x: 0, y: 0.7 },
];

export async function addDemoZone(owner: Session, siteId: string) {
  const cameras = await requireData(
    owner.api.GET('/sites/{siteId}/cameras', { params: { path: { siteId } } }),
  );
  const camera = cameras.find(({ name }) => name === CAMERA_NAME);
  if (!camera) throw new Error(`Site ${siteId} has no camera named ${CAMERA_NAME}`);
  await requireData(
    owner.api.PUT('/cameras/{cameraId}/alert-rule', {
      params: { path: { cameraId: camera.id } },
      body: {
        vehicles: true,
        intruders: true,
        loitering: true,
        afterHoursOnly: false,
        loiterSeconds: 60,
        zone: ZONE,
      },
    }),
  );
}
