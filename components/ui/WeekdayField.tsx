import { View } from 'react-native';

import { Chip } from './Chip';
import { Field } from './Field';

interface WeekdayFieldProps<Day> {
  options: readonly { value: Day; name: string }[];
  value: Day[];
  onChange: (value: Day[]) => void;
}

/** Selects one or more days of the week. */
export function WeekdayField<Day>({ options, value, onChange }: WeekdayFieldProps<Day>) {
  function toggleDay(day: Day) {
    onChange(value.includes(day) ? value.filter((otherDay) => otherDay !== day) : [...value, day]);
  }

  return (
    <Field label="Days" error={value.length === 0 ? 'Choose at least one day.' : undefined}>
      <View className="flex-row flex-wrap gap-x-2">
        {options.map(({ value: day, name }) => (
          <Chip
            key={name}
            role="checkbox"
            label={name.slice(0, 3)}
            accessibilityLabel={name}
            isSelected={value.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </View>
    </Field>
  );
}
