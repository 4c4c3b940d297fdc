import { type KeyObject, randomUUID } from 'node:crypto';

import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { z } from 'zod';

import { createErrorResponse, MAX_PAYLOAD_BYTES, parseJson, readBearerToken } from './http';
import type { ProviderFailure, PushInbox } from './inbox';

export const FCM_ACCOUNT = {
  projectId: 'yardlight-dev',
  clientEmail: 'push@yardlight-dev.example.com',
};
export const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
export const JWT_GRANT_TYPE = 'urn:ietf:params:oauth:grant-type:jwt-bearer';
const TOKEN_LIFETIME_SECONDS = 3600;

const ERRORS = {
  invalid: { code: 400, status: 'INVALID_ARGUMENT', errorCode: 'INVALID_ARGUMENT' },
  unauthenticated: { code: 401, status: 'UNAUTHENTICATED', errorCode: null },
  unknownProject: { code: 404, status: 'NOT_FOUND', errorCode: null },
  unregistered: { code: 404, status: 'NOT_FOUND', errorCode: 'UNREGISTERED' },
  throttled: { code: 429, status: 'RESOURCE_EXHAUSTED', errorCode: 'QUOTA_EXCEEDED' },
  unavailable: { code: 503, status: 'UNAVAILABLE', errorCode: 'UNAVAILABLE' },
};

const RESERVED_DATA_KEY = /^(from$|message_type$|google\.|gcm\.notification\.)/;

const requestSchema = z.strictObject({
  message: z.strictObject({
    token: z.string().regex(/^[\w:-]+$/),
    android: z
      .strictObject({
        priority: z.enum(['NORMAL', 'HIGH', 'normal', 'high']).optional(),
        ttl: z
          .string()
          .regex(/^\d+(\.\d{1,9})?s$/)
          .optional(),
      })
      .optional(),
    data: z.record(
      z.string().refine((key) => !RESERVED_DATA_KEY.test(key)),
      z.string(),
    ),
  }),
});

function createRefusal(kind: keyof typeof ERRORS, failure?: ProviderFailure) {
  const { code, status, errorCode } = ERRORS[kind];
  const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
  const details = errorCode ? [{ '@type': type, errorCode }] : undefined;
  return createErrorResponse(
    code,
    { error: { code, status, details } },
    failure?.retryAfterSeconds,
  );
}

async function isValidAssertion(assertion: string, publicKey: KeyObject, tokenUrl: string) {
  const jwt = await jwtVerify(assertion, publicKey, {
    algorithms: ['RS256'],
    issuer: FCM_ACCOUNT.clientEmail,
    audience: tokenUrl,
    maxTokenAge: TOKEN_LIFETIME_SECONDS,
  }).catch(() => undefined);
  const { scope, iat = 0, exp = Infinity } = jwt?.payload ?? {};
  return scope === FCM_SCOPE && exp - iat <= TOKEN_LIFETIME_SECONDS;
}

/**
 * The HTTP v1 API of FCM for data messages, and Google's token endpoint for the service account
 * whose key matches `publicKey`. It accepts the tokens in `accessTokens`, and adds new ones there.
 */
export function createFcmReceiver(
  inbox: PushInbox,
  publicKey: KeyObject,
  accessTokens: Set<string>,
) {
  return new Hono()
    .post('/token', async ({ req: request }) => {
      const form = await request.parseBody();
      if (form.grant_type !== JWT_GRANT_TYPE) {
        return createErrorResponse(400, { error: 'unsupported_grant_type' });
      }
      if (!(await isValidAssertion(String(form.assertion), publicKey, request.url))) {
        return createErrorResponse(400, { error: 'invalid_grant' });
      }
      const accessToken = randomUUID();
      accessTokens.add(accessToken);
      return Response.json({
        access_token: accessToken,
        expires_in: TOKEN_LIFETIME_SECONDS,
        token_type: 'Bearer',
      });
    })
    .post('/v1/projects/:projectId/:method{messages:send}', async ({ req: request }) => {
      const message = parseJson(await request.text(), requestSchema)?.message;
      if (!accessTokens.has(readBearerToken(request.raw) ?? ''))
        return createRefusal('unauthenticated');
      if (request.param('projectId') !== FCM_ACCOUNT.projectId)
        return createRefusal('unknownProject');
      if (!message || Buffer.byteLength(JSON.stringify(message.data)) > MAX_PAYLOAD_BYTES) {
        return createRefusal('invalid');
      }

      const failure = await inbox.receivePush({
        platform: 'android',
        deviceToken: message.token,
        title: message.data.title ?? '',
        body: message.data.message ?? '',
        data: parseJson(message.data.body ?? '', z.looseObject({})),
        replacementKey: message.data.tag,
        urgency: message.data.channelId,
      });
      if (failure) return createRefusal(failure.kind, failure);
      return Response.json({ name: `projects/${FCM_ACCOUNT.projectId}/messages/${randomUUID()}` });
    });
}
