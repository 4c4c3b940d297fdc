import { once } from 'node:events';
import { copyFile, rm } from 'node:fs/promises';
import http from 'node:http';

import { requireData } from '@/dev/stack/api-client';
import { isPortOpen } from '@/dev/stack/network';
import { DEFAULT_SITE } from '@/dev/stack/sites';
import type { Stack } from '@/dev/stack/stack';
import { waitFor } from '@/dev/stack/wait';

import { expect, test } from './support/faults/fixtures';
import { sumMetric } from './support/metrics';
import { withTemporaryStack } from './support/temporary-stack';

/** Sends SIGTERM, calls `action` once the server stops listening, and starts the server again. */
async function shutDownDuring({ server }: Stack, action: () => unknown) {
  const exit = server.process.stop();
  await waitFor('the port to close', async () => !(await isPortOpen(server.port)));
  action();
  const exitCode = await exit;
  await server.process.start();
  expect(exitCode).toBe(0);
}

test('SIGTERM lets a running request finish', async ({ org, stack }) => {
  const request = http.request(`${stack.server.url}/sites`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${org.owner.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  const response = once(request, 'response');
  await once(request, 'continue');

  await shutDownDuring(stack, () => request.end(JSON.stringify(DEFAULT_SITE)));

  expect((await response)[0].statusCode).toBe(201);
});

test('SIGTERM lets a running job record its result', async ({ org, stack }) => {
  const phone = await stack.push.registerPhone(org.owner);
  const provider = new EventTarget();
  phone.setFailure({ kind: 'unregistered', respondAfter: once(provider, 'respond') });
  await stack.server.runSubcommand('org', 'set-plan', '--org', org.id, '--plan', 'past_due');
  await phone.waitForRequest();
  phone.clearFailure();

  await shutDownDuring(stack, () => provider.dispatchEvent(new Event('respond')));

  expect((await requireData(org.owner.api.GET('/me'))).pushToken).toBeNull();
});

test('a second server on the same database exits with the reason', async ({ stack }) => {
  await expect(stack.server.runSubcommand('serve')).rejects.toThrow(/another server uses/);
});

test('a restored backup has the earlier events, and its site alerts again', async ({
  org,
  site,
  stack,
}, testInfo) => {
  const { server } = stack;
  const backupPath = testInfo.outputPath('backup.sqlite');
  const phone = await stack.push.registerPhone(org.owner);
  const earlierEventId = await site.raiseAlert();
  await phone.waitForPush();
  await server.runSubcommand('backup', backupPath);
  await org.addSite({ name: 'Added after the backup' });

  await server.process.stop('SIGKILL');
  for (const suffix of ['', '-wal', '-shm']) await rm(server.databasePath + suffix);
  await copyFile(backupPath, server.databasePath);
  await server.process.start();

  expect(await requireData(org.owner.api.GET('/sites'))).toMatchObject([{ id: site.id }]);
  expect(await site.getEvent(earlierEventId)).toMatchObject({ aiVerdict: 'verified' });
  await expect.poll(() => sumMetric(stack, 'gateways{state="connected"}')).toBe(1);
  await expect.poll(phone.listPushedEventIds).toContain(await site.raiseAlert());
});

test('the log has a JSON line with the request id of each response', async () => {
  const serverSettings = { YARDLIGHT_LOG_FORMAT: undefined };
  await withTemporaryStack({ serverSettings }, async ({ server }) => {
    const response = await fetch(`${server.url}/sites`);

    const lines = server.process.readLog().trim().split('\n');
    expect(lines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        fields: expect.objectContaining({ status: 401 }),
        span: expect.objectContaining({ request_id: response.headers.get('x-request-id') }),
      }),
    );
  });
});
