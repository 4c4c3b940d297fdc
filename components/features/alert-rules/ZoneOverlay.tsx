import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { Zone } from '@/lib/alert-rules/zone';

export interface PictureSize {
  width: number;
  height: number;
}

interface ZoneOverlayProps {
  zone: Zone;
  size: PictureSize;
  isInvalid?: boolean;
}

/** Outlines a zone on the picture under it, and dims the rest. */
export function ZoneOverlay({ zone, size, isInvalid = false }: ZoneOverlayProps) {
  const colors = useThemeColors();
  const color = isInvalid ? colors.danger : colors.info;
  const { width, height } = size;
  const outline = `M${zone.map(({ x, y }) => `${x * width} ${y * height}`).join('L')}Z`;
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={width} height={height}>
        <Path
          d={`M0 0H${width}V${height}H0Z${outline}`}
          fill="black"
          fillOpacity={0.5}
          fillRule="evenodd"
        />
        <Path
          d={outline}
          fill={color}
          fillOpacity={0.14}
          stroke={color}
          strokeLinejoin="round"
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
