import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers; not drawn. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  className,
}: SegmentedControlProps<Value>) {
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={mergeClasses('flex-row rounded-xl bg-muted', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            isDimmed={isDisabled && !isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            className={mergeClasses('min-h-11 p-[3px]', hasLargeText ? 'shrink grow' : 'flex-1')}
          >
            <View
              className={mergeClasses(
                'grow items-center justify-center rounded-[9px] border p-1',
                isSelected ? 'border-border bg-background' : 'border-muted bg-muted',
              )}
            >
              <Text
                color={isSelected ? 'default' : 'neutral'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                className={mergeClasses(
                  'text-center',
                  isSelected ? 'font-semibold' : 'font-medium',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
