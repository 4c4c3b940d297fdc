import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import type { Tone } from '@/lib/theme/colors';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';
import { TONE_CLASSES } from '@/lib/theme/tones';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChoiceTilesProps<Value> {
  /** Read by screen readers; not drawn. */
  label: string;
  options: readonly { value: Value; label: string; icon: IconName; tone?: Tone }[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function ChoiceTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
}: ChoiceTilesProps<Value>) {
  const colors = useThemeColors();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? (option.tone ?? 'info') : 'neutral';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            haptic="selection"
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              'min-h-24 flex-1 items-center justify-center gap-1.5 rounded-xl',
              isSelected ? 'border-2 p-[7px]' : 'border p-2',
              TONE_CLASSES[tone].surface,
            )}
            style={isSelected && { borderColor: colors[tone] }}
          >
            <Icon name={option.icon} size={32} color={tone} />
            <Text
              variant="label"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              className="text-center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
