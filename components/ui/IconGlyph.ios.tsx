import { SymbolView } from 'expo-symbols';

import { ICONS } from '@/lib/theme/icons';

import type { IconGlyphProps } from './Icon';

// An SF Symbol fills its frame, whereas a Material icon includes padding.
const SYMBOL_SCALE = 0.9;
const CHEVRON_SCALE = 0.65;

export function IconGlyph({ name, size, hexColor }: IconGlyphProps) {
  const [symbolName] = ICONS[name];
  const scale = symbolName.startsWith('chevron') ? CHEVRON_SCALE : SYMBOL_SCALE;
  return <SymbolView name={symbolName} size={size * scale} tintColor={hexColor} weight="medium" />;
}
