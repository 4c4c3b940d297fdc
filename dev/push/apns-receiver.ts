import { type KeyObject, randomUUID } from 'node:crypto';

import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { z } from 'zod';

import { createErrorResponse, MAX_PAYLOAD_BYTES, parseJson, readBearerToken } from './http';
import type { ProviderFailure, PushInbox } from './inbox';

export const APNS_ACCOUNT = {
  keyId: 'DEVKEY0001',
  teamId: 'DEVTEAM001',
  topic: 'com.yardlight.app',
};

const MAX_COLLAPSE_ID_BYTES = 64;
const MAX_TOKEN_AGE_SECONDS = 60 * 60;
const MIN_TOKEN_RENEWAL_SECONDS = 20 * 60;

const STATUS_BY_REASON = {
  BadCollapseId: 400,
  BadDeviceToken: 400,
  BadExpirationDate: 400,
  BadPriority: 400,
  DeviceTokenNotForTopic: 400,
  InvalidPushType: 400,
  MissingTopic: 400,
  PayloadEmpty: 400,
  ExpiredProviderToken: 403,
  InvalidProviderToken: 403,
  MissingProviderToken: 403,
  BadPath: 404,
  Unregistered: 410,
  PayloadTooLarge: 413,
  TooManyProviderTokenUpdates: 429,
  TooManyRequests: 429,
  ServiceUnavailable: 503,
};
type Reason = keyof typeof STATUS_BY_REASON;

const REASON_BY_FAILURE: Record<ProviderFailure['kind'], Reason> = {
  unregistered: 'Unregistered',
  throttled: 'TooManyRequests',
  unavailable: 'ServiceUnavailable',
};

/** Stricter than APNs, which passes on a misspelled key that iOS then ignores. */
const payloadSchema = z.object({
  aps: z.strictObject({
    alert: z.strictObject({ title: z.string(), body: z.string() }),
    'interruption-level': z.enum(['passive', 'active', 'time-sensitive']).optional(),
    sound: z.string().optional(),
    'thread-id': z.string().optional(),
  }),
  body: z.looseObject({}).optional(),
});

function createRefusal(reason: Reason, retryAfterSeconds?: number) {
  const timestamp = reason === 'Unregistered' ? Date.now() : undefined;
  return createErrorResponse(STATUS_BY_REASON[reason], { reason, timestamp }, retryAfterSeconds);
}

function findHeaderError(headers: Headers): Reason | undefined {
  if (!headers.has('apns-topic')) return 'MissingTopic';
  if (headers.get('apns-topic') !== APNS_ACCOUNT.topic) return 'DeviceTokenNotForTopic';
  if (headers.get('apns-push-type') !== 'alert') return 'InvalidPushType';
  if (!['1', '5', '10'].includes(headers.get('apns-priority') ?? '10')) return 'BadPriority';
  if (!/^\d{1,10}$/.test(headers.get('apns-expiration') ?? '0')) return 'BadExpirationDate';
  const collapseId = headers.get('apns-collapse-id') ?? '';
  return Buffer.byteLength(collapseId) > MAX_COLLAPSE_ID_BYTES ? 'BadCollapseId' : undefined;
}

/** The provider API of APNs, for the account whose signing key matches `publicKey`. */
export function createApnsReceiver(inbox: PushInbox, publicKey: KeyObject) {
  const issueTimesByConnection = new WeakMap<object, number>();

  async function findTokenError(request: Request, connection: object): Promise<Reason | undefined> {
    const token = readBearerToken(request);
    if (!token) return 'MissingProviderToken';
    const options = { algorithms: ['ES256'], issuer: APNS_ACCOUNT.teamId };
    const jwt = await jwtVerify(token, publicKey, options).catch(() => undefined);
    const issuedAt = jwt?.payload.iat;
    const now = Date.now() / 1000;
    if (jwt?.protectedHeader.kid !== APNS_ACCOUNT.keyId || !issuedAt || issuedAt > now) {
      return 'InvalidProviderToken';
    }
    if (now - issuedAt > MAX_TOKEN_AGE_SECONDS) return 'ExpiredProviderToken';

    const renewalSeconds = issuedAt - (issueTimesByConnection.get(connection) ?? issuedAt);
    if (renewalSeconds > 0 && renewalSeconds < MIN_TOKEN_RENEWAL_SECONDS) {
      return 'TooManyProviderTokenUpdates';
    }
    issueTimesByConnection.set(connection, issuedAt);
    return undefined;
  }

  return new Hono<{ Bindings: { incoming: { stream: { session: object } } } }>()
    .post('/3/device/:deviceToken', async ({ req: request, env: { incoming } }) => {
      const deviceToken = request.param('deviceToken');
      const payloadText = await request.text();
      const tokenError = await findTokenError(request.raw, incoming.stream.session);
      const reason = tokenError ?? findHeaderError(request.raw.headers);
      if (reason) return createRefusal(reason);
      if (!/^([\da-f]{2}){32,100}$/i.test(deviceToken)) return createRefusal('BadDeviceToken');
      if (Buffer.byteLength(payloadText) > MAX_PAYLOAD_BYTES)
        return createRefusal('PayloadTooLarge');
      const payload = parseJson(payloadText, payloadSchema);
      if (!payload) return createRefusal('PayloadEmpty');

      const failure = await inbox.receivePush({
        platform: 'ios',
        deviceToken,
        ...payload.aps.alert,
        data: payload.body,
        replacementKey: request.header('apns-collapse-id'),
        urgency: payload.aps['interruption-level'],
      });
      if (failure) return createRefusal(REASON_BY_FAILURE[failure.kind], failure.retryAfterSeconds);
      return new Response(null, { headers: { 'apns-id': randomUUID() } });
    })
    .notFound(() => createRefusal('BadPath'));
}
