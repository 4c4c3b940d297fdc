import path from 'node:path';

import { expect } from '@playwright/test';

import type { Session } from '@/dev/stack/accounts';
import { requireData } from '@/dev/stack/api-client';
import { withDatabaseFile } from '@/dev/stack/database';
import { startDemoCamera } from '@/dev/stack/demo-camera';
import { RECORDER_LOGIN } from '@/dev/stack/onvif-recorder';
import { S3_SETTINGS } from '@/dev/stack/s3';
import { createSite } from '@/dev/stack/sites';
import type { Stack } from '@/dev/stack/stack';
import { waitFor } from '@/dev/stack/wait';
import { openSocket } from '@/test/e2e/support/socket';
import { createTestOrg } from '@/test/e2e/support/test-org';

import { createMediaUrls, getMediaToken } from './media-urls';

const CAMERA_LOGIN = { username: 'admin', password: 'camerapassword8675309' };

function addCameraLogin(streamUrl: string) {
  return streamUrl.replace('://', `://${CAMERA_LOGIN.username}:${CAMERA_LOGIN.password}@`);
}

/** Fails with a missing stream and a wrong password, and then adds the recorder's channel. */
async function addCameras(stack: Stack, { api }: Session, siteId: string, address: string) {
  const channel = { type: 'onvif', address, channelToken: '0' } as const;
  const missingStream = {
    type: 'rtsp',
    mainUrl: addCameraLogin(stack.relay.getStreamUrl('missing')),
  } as const;
  const errorCodes = [];
  for (const camera of [
    { source: missingStream },
    { source: channel, login: CAMERA_LOGIN },
    { source: channel, login: RECORDER_LOGIN },
  ]) {
    const { error } = await api.POST('/sites/{siteId}/cameras', {
      params: { path: { siteId } },
      body: { name: 'North Lot', ...camera },
    });
    errorCodes.push(error?.code);
  }
  expect(errorCodes).toEqual(['camera_stream_not_found', 'camera_wrong_password', undefined]);
}

async function requestHelpForAlert({ center }: Stack, { api }: Session, siteId: string) {
  const event = await waitFor('an alert with a clip', async () => {
    const { events } = await requireData(
      api.GET('/sites/{siteId}/events', { params: { path: { siteId } } }),
    );
    return events.find(({ isUnread, clipKey }) => isUnread && clipKey);
  });
  const body = { siteId, cameraId: event.cameraId, eventId: event.id, service: 'police' } as const;
  const dispatch = await requireData(api.POST('/dispatches', { body }));
  await waitFor('the webhook', () => center.records.dispatches.has(dispatch.id));
  return event;
}

/**
 * Signs in, pairs a gateway, adds cameras, and follows an alert to its pushes, dispatch and video.
 * Then the camera and S3 fail, since errors are the likeliest lines to quote a secret.
 */
export async function runFullFlow(stack: Stack, gatewayCommandPrefix: string[]) {
  const org = await createTestOrg(stack);
  const { owner } = org;
  const viewer = await org.addViewer();
  const phones = [
    await stack.push.registerPhone(owner, 'ios'),
    await stack.push.registerPhone(viewer, 'android'),
  ];
  const socket = await openSocket(stack, owner);
  const recorder = await stack.addOnvifRecorder('recorder', [{ footage: 'north-lot-empty.mp4' }]);
  const camera = await startDemoCamera(stack.relay, path.join(stack.directory, 'dock'), {
    footage: 'loading-dock-person.mp4',
  });
  const gateway = await stack.addGateway({
    name: 'gateway',
    cameras: [{ name: 'Loading Dock', mainUrl: addCameraLogin(camera.url) }],
    commandPrefix: gatewayCommandPrefix,
  });
  const pairingCode = await gateway.waitForPairingCode();
  const site = await createSite(owner, {}, gateway);
  await addCameras(stack, owner, site.id, recorder.address);

  const event = await requestHelpForAlert(stack, owner, site.id);
  await Promise.all(phones.map((phone) => phone.waitForPush()));
  const clip = await stack.center.operator.openClip(event.id);
  const mediaUrls = Object.values(await createMediaUrls(owner, event.cameraId));
  for (const url of [clip.url, ...mediaUrls]) {
    const response = await fetch(url);
    await response.arrayBuffer();
    expect(response.status, url).toBe(200);
  }

  socket.close();
  await Promise.all([camera.stop(), stack.s3.stop()]);
  await waitFor('a storage error', () =>
    stack.server.process.readLog().includes('cannot put object'),
  );
  await stack.server.stop();
  await gateway.stop();

  const { serverSettings: centerSettings } = stack.center;
  const identity = withDatabaseFile(gateway.databasePath, (database) =>
    database.get('SELECT token FROM identity'),
  );
  return {
    gatewayLog: gateway.process.readLog(),
    cameraAddresses: [recorder.address, new URL(camera.url).host],
    signInCodes: stack.smtp.emails.flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []),
    secrets: {
      'camera password': [CAMERA_LOGIN.password, RECORDER_LOGIN.password],
      'device token': phones.map(({ token }) => token),
      'FCM access token': [...stack.push.fcmAccessTokens],
      'gateway token': [String(identity?.token)],
      'media token': mediaUrls.map(getMediaToken),
      'operator token': [centerSettings.YARDLIGHT_MONITORING_OPERATOR_TOKEN],
      'pairing code': [pairingCode],
      'S3 secret key': [S3_SETTINGS.YARDLIGHT_S3_SECRET_ACCESS_KEY],
      'session token': [owner.token, viewer.token],
      'webhook secret': [centerSettings.YARDLIGHT_MONITORING_WEBHOOK_SECRET],
    },
  };
}
