import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Field, FIELD_FRAME_CLASSES, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface PickerFieldProps extends FieldProps {
  /** The formatted value, or null to show `placeholder`. */
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button in the shape of a text field, which opens a picker. */
export function PickerField({
  valueText,
  placeholder = 'Choose',
  icon,
  isDisabled = false,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Pressable
        aria-label={`${fieldProps.label}, ${text}`}
        disabled={isDisabled}
        isDimmed={false}
        onPress={() => onPress()}
        className={mergeClasses(
          FIELD_FRAME_CLASSES,
          'py-2 pr-2',
          fieldProps.error && 'border-danger',
          isDisabled && 'bg-muted',
        )}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text
          variant="bodyLarge"
          color={valueText === null ? 'muted' : 'default'}
          className="flex-1"
        >
          {text}
        </Text>
        {!isDisabled && <Icon name="chevronDown" color="muted" />}
      </Pressable>
    </Field>
  );
}
