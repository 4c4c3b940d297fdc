import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { IconName } from '@/lib/theme/icons';
import { CONTENT_COLOR_NAMES, type ContentColor } from '@/lib/theme/tones';

import { IconGlyph } from './IconGlyph';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

export interface IconGlyphProps {
  name: IconName;
  size: number;
  hexColor: string;
}

/** A decorative icon. Screen readers skip it, so its control or its text carries the label. */
export function Icon({ name, size = 20, color = 'default' }: IconProps) {
  const colors = useThemeColors();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <IconGlyph name={name} size={size} hexColor={colors[CONTENT_COLOR_NAMES[color]]} />
    </View>
  );
}
