// Draws the PNG files in assets/ from the logo's paths.
import { chromium } from '@playwright/test';

import { THEMES } from '@/lib/theme/colors';
import { LOGO_BACKGROUND_COLORS, LOGO_PATHS } from '@/lib/theme/logo';
import { getChromiumLaunchOptions } from '@/test/e2e/support/chromium';

interface IconDefinition {
  fileName: string;
  pixelSize: number;
  /** Size of the logo relative to the canvas. */
  scale: number;
  color: string;
  hasBackground?: boolean;
}

const { brand, white } = THEMES.dark;

const ICON_DEFINITIONS: IconDefinition[] = [
  { fileName: 'icon.png', pixelSize: 1024, scale: 1, color: brand, hasBackground: true },
  // Android launchers may mask everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', pixelSize: 1024, scale: 0.66, color: brand },
  { fileName: 'adaptive-icon-monochrome.png', pixelSize: 1024, scale: 0.66, color: white },
  { fileName: 'notification-icon.png', pixelSize: 96, scale: 1.3, color: white },
  { fileName: 'splash-icon.png', pixelSize: 1024, scale: 0.9, color: brand },
];

function createSvg({ pixelSize, scale, color, hasBackground }: IconDefinition): string {
  const [topColor, bottomColor] = LOGO_BACKGROUND_COLORS;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <linearGradient id="beam" x2="0" y2="1">
      <stop stop-color="${color}" stop-opacity="0.4"/><stop offset="1" stop-color="${color}" stop-opacity="0"/>
    </linearGradient>
    <rect width="100" height="100" fill="${hasBackground ? 'url(#background)' : 'none'}"/>
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${LOGO_PATHS.beam}" fill="url(#beam)"/>
      <path d="${LOGO_PATHS.lamp}" fill="${color}"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const definition of ICON_DEFINITIONS) {
    await page.setContent(createSvg(definition));
    // The App Store refuses an icon with an alpha channel.
    await page.locator('svg').screenshot({
      path: `assets/${definition.fileName}`,
      omitBackground: !definition.hasBackground,
    });
  }
  await browser.close();
}

void renderIcons();
