import { useState } from 'react';
import { ScrollView } from 'react-native';

import { describeTimeZone, searchTimeZones } from '@/lib/time/time-zones';

import type { FieldProps } from './Field';
import { OptionRow } from './OptionRow';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

interface TimeZoneSelection {
  /** An IANA time zone name. */
  value: string;
  onChange: (value: string) => void;
}

function TimeZoneSearch({ value, onChange }: TimeZoneSelection) {
  const [searchText, setSearchText] = useState('');
  const options = searchTimeZones(searchText, value);
  return (
    <>
      <TextField
        label="Search time zones"
        isLabelHidden
        icon="search"
        placeholder="City, country or time zone"
        autoCorrect={false}
        maxLength={60}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScrollView
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        className="h-[420px] grow-0"
      >
        {options.map((option) => (
          <OptionRow
            key={option.name}
            title={option.label}
            subtitle={option.locationText}
            isSelected={option.aliases.includes(value)}
            onPress={() => onChange(option.name)}
          />
        ))}
        {options.length === 0 && (
          <Text color="muted" className="py-8 text-center">
            No time zone matches. Try the nearest large city.
          </Text>
        )}
      </ScrollView>
    </>
  );
}

/** A field that opens a searchable list of time zones in a sheet. */
export function TimeZoneField({
  value,
  onChange,
  ...fieldProps
}: FieldProps & TimeZoneSelection & { isDisabled?: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="globe"
        valueText={describeTimeZone(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        isScrollable={false}
      >
        <TimeZoneSearch
          value={value}
          onChange={(timeZone) => {
            onChange(timeZone);
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
