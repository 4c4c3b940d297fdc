import { cp } from 'node:fs/promises';
import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import type { Session } from '@/dev/stack/accounts';
import { findFreePort } from '@/dev/stack/network';
import type { Stack } from '@/dev/stack/stack';

import { getChromiumLaunchOptions } from './chromium';
import { startPreviewServer } from './preview-server';
import { withTemporaryStack } from './temporary-stack';
import { createTestOrg, type TestOrg } from './test-org';

interface TestFixtures {
  /** A new org on the shared stack. Its gateways stop when the test ends. */
  org: TestOrg;
  /** Loads the app in `page`: signed in as `session`, or signed out without one. */
  openApp: (session?: Session) => Promise<void>;
}

interface WorkerFixtures {
  previewPort: number;
  previewUrl: string;
  /** One server with its stand-ins, which the tests share. */
  stack: Stack;
}

/** Passkeys need a host name; WebAuthn refuses an IP address. */
const getPreviewUrl = (port: number) => `http://localhost:${port}`;

export const test = base.extend<TestFixtures, WorkerFixtures>({
  launchOptions: [
    ({ launchOptions }, provide) => provide({ ...launchOptions, ...getChromiumLaunchOptions() }),
    { scope: 'worker' },
  ],

  previewPort: [async ({}, provide) => provide(await findFreePort()), { scope: 'worker' }],

  previewUrl: [
    async ({ previewPort }, provide) => {
      const server = await startPreviewServer(previewPort);
      await provide(getPreviewUrl(previewPort));
      await server.stop();
    },
    { scope: 'worker' },
  ],

  stack: [
    ({ previewPort }, provide) =>
      withTemporaryStack(
        { serverSettings: { YARDLIGHT_PASSKEY_ORIGIN: getPreviewUrl(previewPort) } },
        provide,
      ),
    { scope: 'worker' },
  ],

  async org({ stack }, provide, testInfo) {
    const org = await createTestOrg(stack);
    await provide(org);
    await org.stopGateways();
    if (testInfo.status !== testInfo.expectedStatus) {
      await cp(path.join(stack.directory, 'logs'), testInfo.outputPath('logs'), {
        recursive: true,
      });
    }
  },

  async openApp({ page, previewUrl, stack }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));

    await provide(async (session) => {
      // A file of the same origin gives access to the app's storage before the app starts.
      await page.goto(`${previewUrl}/metadata.json`);
      await page.evaluate(
        ({ apiUrl, token }) => {
          localStorage.clear();
          localStorage.setItem('yardlight.apiUrl', apiUrl);
          if (token) localStorage.setItem('yardlight.sessionToken', token);
        },
        { apiUrl: stack.apiUrl, token: session?.token },
      );
      await page.goto(previewUrl);
    });

    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
