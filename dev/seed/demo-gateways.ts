import type { VideoSource } from '../stack/demo-camera';
import type { GatewayCamera } from '../stack/gateway';
import type { Stack } from '../stack/stack';

/** Each pause is longer than the 15 s after which an event ends, so every pass is a new event. */
const DEALERSHIP_CAMERAS: GatewayCamera[] = [
  { name: 'North Lot', footage: 'north-lot-red-car.mp4', idleSeconds: 200 },
  { name: 'Loading Dock', footage: 'loading-dock-person.mp4', idleSeconds: 16 },
  { name: 'Front Gate', footage: 'front-gate-white-car.mp4', idleSeconds: 120 },
  { name: 'Back Door', footage: 'entrance-night-loitering.mp4', idleSeconds: 240 },
];

/** Waits on the dealership's network for the owner to add it. */
const RECORDER_CHANNELS: VideoSource[] = [
  { footage: 'north-lot-empty.mp4' },
  { footage: 'loading-dock-night-two-people.mp4', idleSeconds: 120 },
];

const WAREHOUSE_CAMERAS: GatewayCamera[] = [
  { name: 'Receiving', footage: 'loading-dock-night-two-people.mp4', idleSeconds: 280 },
];

const GARDEN_CENTER_CAMERAS: GatewayCamera[] = [
  { name: 'Driveway', footage: 'front-gate-white-car.mp4', idleSeconds: 280 },
];

const SPARE_CAMERAS: GatewayCamera[] = [
  { name: 'Side Yard', footage: 'loading-dock-person.mp4', idleSeconds: 16 },
  { name: 'Customer Lot', footage: 'north-lot-empty.mp4' },
];

export type DemoGateways = Awaited<ReturnType<typeof startDemoGateways>>;

/** The seed pairs all but `spare`. `extraCameras` are added to the dealership. */
export async function startDemoGateways(stack: Stack, extraCameras: GatewayCamera[] = []) {
  const recorder = await stack.addOnvifRecorder('recorder', RECORDER_CHANNELS);
  const [dealership, warehouse, gardenCenter, spare] = await Promise.all([
    stack.addGateway({
      name: 'dealership',
      cameras: [...DEALERSHIP_CAMERAS, ...extraCameras],
      settings: recorder.gatewaySettings,
    }),
    stack.addGateway({ name: 'warehouse', cameras: WAREHOUSE_CAMERAS }),
    stack.addGateway({ name: 'garden-center', cameras: GARDEN_CENTER_CAMERAS }),
    stack.addGateway({ name: 'spare', cameras: SPARE_CAMERAS }),
  ]);
  return { dealership, warehouse, gardenCenter, spare };
}
