import { Appearance } from 'react-native';
import { create } from 'zustand';

/**
 * Follows the system's theme with one listener. `useColorScheme` would add one per icon, and reads
 * the theme on every render, which makes Chromium drop a pending change event.
 */
export const useThemeStore = create<{ isDark: boolean }>((setState) => {
  Appearance.addChangeListener(({ colorScheme }) => setState({ isDark: colorScheme === 'dark' }));
  return { isDark: Appearance.getColorScheme() === 'dark' };
});
