import { generateKeyPairSync } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import http2 from 'node:http2';
import path from 'node:path';

import { createAdaptorServer } from '@hono/node-server';

import type { Schemas } from '../../lib/api/types';
import type { ApiClient } from '../stack/api-client';
import { LOOPBACK_ADDRESS, startListener } from '../stack/network';

import { APNS_ACCOUNT, createApnsReceiver } from './apns-receiver';
import { createFcmReceiver, FCM_ACCOUNT } from './fcm-receiver';
import { PushInbox } from './inbox';
import { registerPhone } from './phone';

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' } as const;

async function startApns(inbox: PushInbox, directory: string) {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { port, stop } = await startListener(
    createAdaptorServer({
      fetch: createApnsReceiver(inbox, publicKey).fetch,
      createServer: http2.createServer,
      overrideGlobalObjects: false,
    }),
  );
  const keyPath = path.join(directory, 'apns-key.p8');
  await writeFile(keyPath, privateKey.export(PEM_FORMAT));
  const settings = {
    YARDLIGHT_APNS_URL: `http://${LOOPBACK_ADDRESS}:${port}`,
    YARDLIGHT_APNS_KEY_PATH: keyPath,
    YARDLIGHT_APNS_KEY_ID: APNS_ACCOUNT.keyId,
    YARDLIGHT_APNS_TEAM_ID: APNS_ACCOUNT.teamId,
    YARDLIGHT_APNS_TOPIC: APNS_ACCOUNT.topic,
  };
  return { settings, stop };
}

async function startFcm(inbox: PushInbox, directory: string) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessTokens = new Set<string>();
  const { port, stop } = await startListener(
    createAdaptorServer({
      fetch: createFcmReceiver(inbox, publicKey, accessTokens).fetch,
      overrideGlobalObjects: false,
    }),
  );
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const accountPath = path.join(directory, 'fcm-service-account.json');
  const serviceAccount = {
    type: 'service_account',
    project_id: FCM_ACCOUNT.projectId,
    private_key_id: 'dev-key',
    private_key: privateKey.export(PEM_FORMAT),
    client_email: FCM_ACCOUNT.clientEmail,
    token_uri: `${url}/token`,
  };
  await writeFile(accountPath, JSON.stringify(serviceAccount));
  const settings = { YARDLIGHT_FCM_URL: url, YARDLIGHT_FCM_SERVICE_ACCOUNT_PATH: accountPath };
  return { accessTokens, settings, stop };
}

/** Starts stand-ins for APNs and FCM, and writes new keys for the server into `directory`. */
export async function startPushReceivers(directory: string) {
  await mkdir(directory, { recursive: true });
  const inbox = new PushInbox();
  const apns = await startApns(inbox, directory);
  const fcm = await startFcm(inbox, directory);
  return {
    inbox,
    fcmAccessTokens: fcm.accessTokens,
    serverSettings: { ...apns.settings, ...fcm.settings },
    registerPhone: ({ api }: { api: ApiClient }, platform: Schemas['PushPlatform'] = 'ios') =>
      registerPhone(inbox, api, platform),
    async stop() {
      await Promise.all([apns.stop(), fcm.stop()]);
    },
  };
}
