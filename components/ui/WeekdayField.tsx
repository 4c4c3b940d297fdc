import { View } from 'react-native';

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Field } from './Field';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface WeekdayFieldProps<Day> {
  options: readonly { value: Day; name: string }[];
  value: Day[];
  onChange: (value: Day[]) => void;
}

/** Selects one or more days of the week. */
export function WeekdayField<Day>({ options, value, onChange }: WeekdayFieldProps<Day>) {
  const isNarrow = useIsNarrowLayout();

  function toggleDay(day: Day) {
    onChange(value.includes(day) ? value.filter((otherDay) => otherDay !== day) : [...value, day]);
  }

  return (
    <Field label="Days" error={value.length === 0 ? 'Choose at least one day.' : undefined}>
      <View className="-m-0.5 flex-row flex-wrap">
        {options.map(({ value: day, name }) => {
          const isSelected = value.includes(day);
          return (
            <Pressable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => toggleDay(day)}
              className={mergeClasses('p-0.5', isNarrow ? 'w-1/4' : 'flex-1')}
            >
              <View
                className={mergeClasses(
                  'h-11 items-center justify-center rounded-lg border',
                  isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
                )}
              >
                <Text
                  variant="caption"
                  color={isSelected ? 'onPrimary' : 'default'}
                  maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  className="font-semibold"
                >
                  {name.slice(0, 3)}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
