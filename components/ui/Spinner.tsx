import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { CONTENT_COLOR_NAMES, type ContentColor } from '@/lib/theme/tones';

interface SpinnerProps {
  label?: string;
  color?: ContentColor;
}

export function Spinner({ label = 'Loading', color = 'muted' }: SpinnerProps) {
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={label} color={colors[CONTENT_COLOR_NAMES[color]]} />;
}
