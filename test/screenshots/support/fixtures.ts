import path from 'node:path';

import { type DemoGateways, startDemoGateways } from '@/dev/seed/demo-gateways';
import { seedDemoData } from '@/dev/seed/seed';
import { waitForCameras } from '@/dev/stack/sites';
import { test as base } from '@/test/e2e/support/fixtures';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
/** The page is left at the last entry of each list, which is how a test starts. */
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Longer than the app's transitions, which run in JavaScript, where Playwright cannot stop them. */
const TRANSITION_DURATION_MS = 500;

type Demo = Awaited<ReturnType<typeof seedDemoData>> & { gateways: DemoGateways };

interface TestFixtures {
  /** Writes the page as NAME-THEME-WIDTH.png, in both themes and at both widths. */
  captureScreen: (name: string, options?: { isLandscape: boolean }) => Promise<void>;
}

interface WorkerFixtures {
  /** The data and running gateways of `npm run dev`. A test that changes data uses `org`. */
  demo: Demo;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  demo: [
    async ({ stack }, provide) => {
      const gateways = await startDemoGateways(stack);
      const demo = await seedDemoData(stack, gateways);
      await waitForCameras(demo.owner, demo.site.id);
      await provide({ ...demo, gateways });
    },
    { scope: 'worker' },
  ],

  captureScreen: ({ page }, provide) =>
    provide(async (name, options) => {
      for (const viewport of VIEWPORTS) {
        const rotatedViewport = { width: viewport.height, height: viewport.width };
        await page.setViewportSize(options?.isLandscape ? rotatedViewport : viewport);
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          // The change event is dispatched in the next frame, before its callbacks.
          await page.evaluate(() => new Promise(requestAnimationFrame));
          const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
        }
        await page.setViewportSize(viewport);
      }
    }),
});

export { expect } from '@playwright/test';
