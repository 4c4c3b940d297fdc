import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
  type Theme,
} from '@react-navigation/native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { THEMES } from '@/lib/theme/colors';

/** A NavigationContainer in the app's colors. */
export function NavigationProvider(
  props: Pick<NavigationContainerProps, 'children' | 'initialState' | 'onReady'>,
) {
  const colors = useThemeColors();
  const theme: Theme = {
    dark: colors === THEMES.dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.foreground,
      border: colors.border,
      notification: colors.emergency,
    },
  };
  return <NavigationContainer theme={theme} {...props} />;
}
