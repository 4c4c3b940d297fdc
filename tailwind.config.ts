import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import createPlugin from 'tailwindcss/plugin';

import { THEMES, type ThemeColors } from './lib/theme/colors';
import { FONT_FAMILIES } from './lib/theme/font-families';

function formatChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createVariables(colors: ThemeColors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hexColor]) => [`--color-${name}`, formatChannels(hexColor)]),
  );
}

const colorClasses = Object.fromEntries(
  Object.keys(THEMES.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

export default {
  content: ['./{app,components,lib}/**/*.{ts,tsx}'],
  presets: [nativewindPreset],
  // `font-bold` and its siblings select a font family instead of a weight.
  corePlugins: { fontWeight: false },
  theme: { extend: { colors: colorClasses, fontFamily: FONT_FAMILIES } },
  plugins: [
    createPlugin(({ addBase }) =>
      addBase({
        ':root': createVariables(THEMES.light),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(THEMES.dark) },
      }),
    ),
  ],
} satisfies Config;
