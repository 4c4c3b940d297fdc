import { requireData } from '@/dev/stack/api-client';
import { createApiProxy } from '@/dev/stack/api-proxy';
import type { GatewayCamera } from '@/dev/stack/gateway';
import { LOOPBACK_ADDRESS, startListener } from '@/dev/stack/network';
import { createSite, waitForCameras } from '@/dev/stack/sites';
import type { Stack } from '@/dev/stack/stack';

import type { TestOrg } from '../test-org';

import { buildTrack, encodeUpload, extractPicture, type TrackUpload } from './scripted-tracks';

export type ObservedSite = Awaited<ReturnType<typeof addObservedSite>>;

export const EMPTY_LOT_CAMERA = { name: 'North Lot', footage: 'north-lot-empty.mp4' };

/** Sits between a gateway and the server, and notes its token and its acknowledged tracks. */
async function startGatewayProxy(serverPort: number) {
  const traffic = { authorization: '', acknowledgedTrackIds: new Set<string>() };
  const proxy = createApiProxy(serverPort).on('request', (request, response) => {
    traffic.authorization = request.headers.authorization ?? traffic.authorization;
    if (!request.url?.endsWith('/tracks')) return;
    let body = '';
    request.on('data', (chunk: Buffer) => (body += chunk.toString('latin1')));
    response.on('finish', () => {
      const trackId = /"trackId":"([\w-]+)"/.exec(body)?.[1];
      if (trackId && response.statusCode === 204) traffic.acknowledgedTrackIds.add(trackId);
    });
  });
  const { port, stop } = await startListener(proxy);
  return { url: `http://${LOOPBACK_ADDRESS}:${port}`, traffic, stop };
}

/**
 * An armed site with a real gateway. A test can upload scripted tracks for its first camera, whose
 * recording gives them their clips.
 */
export async function addObservedSite(
  stack: Stack,
  org: TestOrg,
  cameras: [GatewayCamera, ...GatewayCamera[]] = [EMPTY_LOT_CAMERA],
) {
  const { api } = org.owner;
  const proxy = await startGatewayProxy(stack.server.port);
  const gateway = await org.addGateway(cameras, { server_url: proxy.url });
  const { id } = await createSite(org.owner, {}, gateway);
  const siteCameras = await waitForCameras(org.owner, id);
  const cameraId = siteCameras.find(({ name }) => name === cameras[0].name)?.id;
  if (!cameraId) throw new Error(`Site ${id} has no camera ${cameras[0].name}`);
  const path = { siteId: id };
  const personPicture = extractPicture('person');

  async function uploadReport(upload: TrackUpload) {
    const response = await fetch(`${proxy.url}/gateway/cameras/${cameraId}/tracks`, {
      method: 'POST',
      headers: { authorization: proxy.traffic.authorization },
      body: encodeUpload(upload),
    });
    if (!response.ok) throw new Error(`Upload got ${response.status}: ${await response.text()}`);
  }

  /** No track joins a dismissed event, so the next one starts a new alert. */
  const dismissAlerts = () =>
    requireData(api.POST('/sites/{siteId}/events/dismiss-all', { params: { path } }));

  return {
    id,
    cameraId,
    gateway,
    acknowledgedTrackIds: proxy.traffic.acknowledgedTrackIds,
    getGatewayToken: () => proxy.traffic.authorization.replace('Bearer ', ''),
    uploadReport,
    dismissAlerts,

    /** Reports an intruder, and returns the id of the new event. */
    async raiseAlert() {
      await dismissAlerts();
      for (const upload of buildTrack(personPicture, 1)) await uploadReport(upload);
      const params = { path, query: { cameraId, limit: 1 } };
      const { events } = await requireData(api.GET('/sites/{siteId}/events', { params }));
      if (!events[0]) throw new Error('The acknowledged track has no event');
      return events[0].id;
    },

    getEvent: (eventId: string) =>
      requireData(api.GET('/events/{eventId}', { params: { path: { eventId } } })),

    stop: proxy.stop,
  };
}
