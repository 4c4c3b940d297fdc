import path from 'node:path';

import type { Page } from '@playwright/test';

import { type DemoGateways, startDemoGateways } from '@/dev/seed/demo-gateways';
import { seedDemoData } from '@/dev/seed/seed';
import { waitForCameras } from '@/dev/stack/sites';
import { MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { test as base } from '@/test/e2e/support/fixtures';

import { reportFontScale, scaleText } from './font-scale';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const SMALLEST_VIEWPORT = { width: 320, height: 640 };
/** The page is left in the last one, which is how a test starts. */
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Longer than the app's transitions, which run in JavaScript, where Playwright cannot stop them. */
const TRANSITION_DURATION_MS = 500;

type Demo = Awaited<ReturnType<typeof seedDemoData>> & { gateways: DemoGateways };

interface TestFixtures {
  /** Writes the page as NAME-THEME-WIDTH.png, in both themes and at both widths, and with 200% text. */
  captureScreen: (name: string, options?: { isLandscape: boolean }) => Promise<void>;
  /** Captures the page as NAME-offline without a network, and then reconnects. */
  captureOfflineScreen: (name: string) => Promise<void>;
}

interface WorkerFixtures {
  /** The data and running gateways of `npm run dev`. A test that changes data uses `org`. */
  demo: Demo;
}

async function saveScreenshot(page: Page, name: string) {
  // A change of theme or size is dispatched in the next frame, before its callbacks.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

async function saveLargeTextScreenshot(page: Page, name: string) {
  await reportFontScale(page, MAX_FONT_SCALE);
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  const restoreText = await scaleText(page, MAX_FONT_SCALE);
  await saveScreenshot(page, name);
  await restoreText();
  await reportFontScale(page, 1);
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
      for (const viewport of [DEFAULT_VIEWPORT, SMALLEST_VIEWPORT]) {
        const rotatedViewport = { width: viewport.height, height: viewport.width };
        await page.setViewportSize(options?.isLandscape ? rotatedViewport : viewport);
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        for (const colorScheme of COLOR_SCHEMES) {
          await page.emulateMedia({ colorScheme });
          await saveScreenshot(page, `${name}-${colorScheme}-${viewport.width}`);
        }
      }
      await saveLargeTextScreenshot(page, `${name}-large-text-${SMALLEST_VIEWPORT.width}`);
      await page.setViewportSize(DEFAULT_VIEWPORT);
    }),

  captureOfflineScreen: ({ context, captureScreen }, provide) =>
    provide(async (name) => {
      await context.setOffline(true);
      await captureScreen(`${name}-offline`);
      await context.setOffline(false);
    }),
});

export { expect } from '@playwright/test';
