import { useThemeStore } from '@/lib/stores/theme-store';
import { THEMES, type ThemeColors } from '@/lib/theme/colors';

/** Returns the current theme's hex colors, for props that take no class name. */
export function useThemeColors(): ThemeColors {
  return useThemeStore(({ isDark }) => (isDark ? THEMES.dark : THEMES.light));
}
