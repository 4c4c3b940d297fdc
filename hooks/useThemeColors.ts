import { useColorScheme } from 'react-native';

import { THEMES, type ThemeColors } from '@/lib/theme/colors';

/** Returns the current theme's hex colors, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
