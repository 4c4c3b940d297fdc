import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import { LOGO_BACKGROUND_COLORS, LOGO_PATHS } from '@/lib/theme/logo';

export function AppLogo() {
  const { brand, neutral } = useThemeColors();
  const [topColor, bottomColor] = LOGO_BACKGROUND_COLORS;
  return (
    <Svg aria-hidden width={64} height={64} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id="background" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={topColor} />
          <Stop offset="1" stopColor={bottomColor} />
        </LinearGradient>
        <LinearGradient id="beam" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={brand} stopOpacity={0.4} />
          <Stop offset="1" stopColor={brand} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect
        x={1}
        y={1}
        width={98}
        height={98}
        rx={24}
        fill="url(#background)"
        stroke={neutral}
        strokeOpacity={0.4}
      />
      <Path d={LOGO_PATHS.beam} fill="url(#beam)" />
      <Path d={LOGO_PATHS.lamp} fill={brand} />
    </Svg>
  );
}
