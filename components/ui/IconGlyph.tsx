import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { ICONS } from '@/lib/theme/icons';

import type { IconGlyphProps } from './Icon';

export function IconGlyph({ name, size, hexColor }: IconGlyphProps) {
  const [, materialName] = ICONS[name];
  return <MaterialIcons name={materialName} size={size} color={hexColor} />;
}
