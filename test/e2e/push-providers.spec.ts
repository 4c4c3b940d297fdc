import { generateKeyPairSync } from 'node:crypto';

import { SignJWT } from 'jose';

import { APNS_ACCOUNT, createApnsReceiver } from '@/dev/push/apns-receiver';
import { createFcmReceiver, FCM_ACCOUNT, FCM_SCOPE, JWT_GRANT_TYPE } from '@/dev/push/fcm-receiver';
import { PushInbox } from '@/dev/push/inbox';
import type { Session } from '@/dev/stack/accounts';
import { requireData } from '@/dev/stack/api-client';
import type { Stack } from '@/dev/stack/stack';

import { expect, test } from './support/fixtures';

async function sendTestAlert({ api }: Session) {
  return (await requireData(api.POST('/me/push-device/test'))).outcome;
}

/** Causes one push, which goes through the outbox. */
function deactivatePlan(stack: Stack, orgId: string) {
  return stack.server.runSubcommand('org', 'set-plan', '--org', orgId, '--plan', 'inactive');
}

for (const [platform, urgency] of [
  ['ios', 'time-sensitive'],
  ['android', 'time_sensitive'],
] as const) {
  test.describe(`the server's pushes to ${platform}`, () => {
    test('are accepted by the provider', async ({ org, stack }) => {
      const phone = await stack.push.registerPhone(org.owner, platform);

      expect(await sendTestAlert(org.owner)).toBe('accepted');

      expect(phone.listPushes()).toMatchObject([
        { title: 'Test alert', data: { kind: 'test' }, replacementKey: 'test', urgency },
      ]);
    });

    test('stop for an unregistered token', async ({ org, stack }) => {
      const phone = await stack.push.registerPhone(org.owner, platform);
      phone.setFailure({ kind: 'unregistered' });

      await sendTestAlert(org.owner);

      expect((await requireData(org.owner.api.GET('/me'))).pushToken).toBeNull();
    });

    for (const kind of ['unavailable', 'throttled'] as const) {
      test(`are retried when the provider is ${kind}`, async ({ org, stack }) => {
        const phone = await stack.push.registerPhone(org.owner, platform);
        phone.setFailure({ kind, retryAfterSeconds: 1 });
        await deactivatePlan(stack, org.id);
        await phone.waitForRequest();

        phone.clearFailure();

        expect(await phone.waitForPush()).toMatchObject({ data: { kind: 'plan' } });
      });
    }
  });
}

test('the server reuses its FCM access token', async ({ org, stack }) => {
  await stack.push.registerPhone(org.owner, 'android');
  await sendTestAlert(org.owner);
  const tokenCount = stack.push.fcmAccessTokens.size;

  await sendTestAlert(org.owner);

  expect(stack.push.fcmAccessTokens.size).toBe(tokenCount);
});

test('the server replaces a revoked FCM access token', async ({ org, stack }) => {
  const phone = await stack.push.registerPhone(org.owner, 'android');
  await sendTestAlert(org.owner);
  stack.push.fcmAccessTokens.clear();

  await deactivatePlan(stack, org.id);

  await expect.poll(phone.listPushes).toHaveLength(2);
});

test('a push that is in flight when the server is killed is sent again', async ({ org, stack }) => {
  const phone = await stack.push.registerPhone(org.owner);
  phone.setFailure({ kind: 'unavailable', respondAfter: new Promise(() => {}) });
  await deactivatePlan(stack, org.id);
  await phone.waitForRequest();

  await stack.server.process.stop('SIGKILL');
  phone.clearFailure();
  await stack.server.process.start();

  expect(await phone.waitForPush()).toMatchObject({ data: { kind: 'plan' } });
});

test.describe('the APNs receiver', () => {
  const createKeyPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const { privateKey, publicKey } = createKeyPair();
  const validRequest = {
    key: privateKey,
    tokenAgeSeconds: 0,
    deviceToken: 'ab'.repeat(32),
    title: 'Title',
    headers: {},
  };

  const invalidRequests: Record<string, Partial<typeof validRequest>> = {
    InvalidProviderToken: { key: createKeyPair().privateKey },
    ExpiredProviderToken: { tokenAgeSeconds: 3700 },
    BadDeviceToken: { deviceToken: 'abcd' },
    PayloadTooLarge: { title: 'x'.repeat(4096) },
    BadCollapseId: { headers: { 'apns-collapse-id': 'x'.repeat(65) } },
    BadExpirationDate: { headers: { 'apns-expiration': String(Date.now()) } },
    DeviceTokenNotForTopic: { headers: { 'apns-topic': 'com.example.other' } },
  };

  for (const [reason, overrides] of Object.entries(invalidRequests)) {
    test(`answers ${reason}`, async () => {
      const { key, tokenAgeSeconds, deviceToken, title, headers } = {
        ...validRequest,
        ...overrides,
      };
      const providerToken = await new SignJWT({ iss: APNS_ACCOUNT.teamId })
        .setProtectedHeader({ alg: 'ES256', kid: APNS_ACCOUNT.keyId })
        .setIssuedAt(Math.floor(Date.now() / 1000) - tokenAgeSeconds)
        .sign(key);

      const response = await createApnsReceiver(new PushInbox(), publicKey).request(
        `/3/device/${deviceToken}`,
        {
          method: 'POST',
          headers: {
            authorization: `bearer ${providerToken}`,
            'apns-topic': APNS_ACCOUNT.topic,
            'apns-push-type': 'alert',
            ...headers,
          },
          body: JSON.stringify({ aps: { alert: { title, body: 'Body' } } }),
        },
        { incoming: { stream: { session: {} } } },
      );

      expect(await response.json()).toEqual({ reason });
    });
  }
});

test.describe('the FCM receiver', () => {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const receiver = createFcmReceiver(new PushInbox(), publicKey, new Set(['access-token']));

  const invalidMessages = {
    'a data value that is not a string': { data: { count: 1 } },
    'a reserved data key': { data: { from: 'server' } },
    'a time to live without its unit': { data: {}, android: { ttl: '600' } },
    'more than 4,096 bytes': { data: { title: 'x'.repeat(4096) } },
  };

  for (const [description, message] of Object.entries(invalidMessages)) {
    test(`refuses ${description}`, async () => {
      const response = await receiver.request(
        `/v1/projects/${FCM_ACCOUNT.projectId}/messages:send`,
        {
          method: 'POST',
          headers: { authorization: 'Bearer access-token' },
          body: JSON.stringify({ message: { token: 'device-token', ...message } }),
        },
      );

      expect(await response.json()).toMatchObject({ error: { status: 'INVALID_ARGUMENT' } });
    });
  }

  test('refuses an assertion for another audience', async () => {
    const assertion = await new SignJWT({
      iss: FCM_ACCOUNT.clientEmail,
      scope: FCM_SCOPE,
      aud: 'other',
    })
      .setProtectedHeader({ alg: 'RS256' })
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(privateKey);

    const response = await receiver.request('/token', {
      method: 'POST',
      body: new URLSearchParams({ grant_type: JWT_GRANT_TYPE, assertion }),
    });

    expect(await response.json()).toEqual({ error: 'invalid_grant' });
  });
});
