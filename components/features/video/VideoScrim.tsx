import { LinearGradient } from 'expo-linear-gradient';

import { useThemeColors } from '@/hooks/useThemeColors';
import { applyOpacity } from '@/lib/theme/colors';

/** Darkens the bottom of a video, so that white text and icons are readable on it. */
export function VideoScrim({ height }: { height: number }) {
  const { black } = useThemeColors();
  return (
    <LinearGradient
      colors={[applyOpacity(black, 0), applyOpacity(black, 0.7)]}
      style={{ position: 'absolute', left: 0, right: 0, bottom: 0, height, pointerEvents: 'none' }}
    />
  );
}
