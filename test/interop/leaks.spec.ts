import { expect, test } from '@playwright/test';

import { withTemporaryStack } from '@/test/e2e/support/temporary-stack';

import { runFullFlow } from './support/full-flow';
import { buildStracePrefix, listDestinations } from './support/strace';

const VERBOSE_LOG_PREFIX = [
  'env',
  'YARDLIGHT_LOG_FILTER=info,yardlight_server=trace,yardlight_gateway=trace',
];
const SERVICE_URL_SETTINGS = [
  'YARDLIGHT_APNS_URL',
  'YARDLIGHT_FCM_URL',
  'YARDLIGHT_MONITORING_WEBHOOK_URL',
  'YARDLIGHT_S3_ENDPOINT',
  'YARDLIGHT_SMTP_URL',
];
/** The gateway prints this line for the person who installs it. */
const PAIRING_LINE_PATTERN = /^Pairing code: .*$/gm;
const JWT_PATTERN = /eyJ[\w-]+\.eyJ/;

function observeFullFlow(serverTracePath: string, gatewayTracePath: string) {
  const buildPrefix = (tracePath: string) => [
    ...VERBOSE_LOG_PREFIX,
    ...buildStracePrefix(tracePath),
  ];
  return withTemporaryStack(
    { serverCommandPrefix: buildPrefix(serverTracePath) },
    async (stack) => {
      const flow = await runFullFlow(stack, buildPrefix(gatewayTracePath));
      return {
        ...flow,
        server: stack.server,
        logs: stack.server.process.readLog() + flow.gatewayLog.replace(PAIRING_LINE_PATTERN, ''),
        serverDestinations: listDestinations(serverTracePath),
        gatewayDestinations: listDestinations(gatewayTracePath),
      };
    },
  );
}

let flow: Awaited<ReturnType<typeof observeFullFlow>>;

test.beforeAll(async ({}, testInfo) => {
  flow = await observeFullFlow(
    testInfo.outputPath('server.strace'),
    testInfo.outputPath('gateway.strace'),
  );
});

test('the logs hold no token, pairing code, password or key', () => {
  const leakedKinds = Object.entries(flow.secrets)
    .filter(([, values]) => values.some((value) => flow.logs.includes(value)))
    .map(([kind]) => kind);

  expect(leakedKinds).toEqual([]);
});

test('the logs hold no sign-in code', () => {
  // Times, durations and ids also hold runs of six digits, but only inside a longer word.
  const words = new Set(flow.logs.match(/\w+([.-]\w+)*/g));

  expect(flow.signInCodes).toHaveLength(2);
  expect(flow.signInCodes.filter((code) => words.has(code))).toEqual([]);
});

test('the logs hold no signed URL or signed token', () => {
  expect(flow.logs).not.toContain('Signature=');
  expect(flow.logs).not.toMatch(JWT_PATTERN);
});

test('the server connects to exactly the services in its settings', () => {
  const urls = SERVICE_URL_SETTINGS.map((name) => new URL(String(flow.server.environment[name])));

  expect(flow.serverDestinations).toEqual(new Set(urls.map(({ host }) => host)));
});

test('the gateway and its ffmpeg connect to exactly the server and the cameras', () => {
  const expected = new Set([new URL(flow.server.url).host, ...flow.cameraAddresses]);

  expect(flow.gatewayDestinations).toEqual(expected);
});
