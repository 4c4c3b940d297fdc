import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useThemeColors } from '@/hooks/useThemeColors';
import { MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Field, FIELD_FRAME_CLASSES, type FieldProps } from './Field';
import { Icon } from './Icon';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'editable'> {
  icon?: IconName;
  trailing?: ReactNode;
  isDisabled?: boolean;
  inputClassName?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  className,
  icon,
  trailing,
  isDisabled = false,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const hasLargeText = useHasLargeText();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
      className={className}
    >
      <View
        className={mergeClasses(
          FIELD_FRAME_CLASSES,
          isFocused && 'border-info',
          error && 'border-danger',
          isDisabled && 'bg-muted',
        )}
      >
        {icon && !hasLargeText && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          editable={!isDisabled}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors['muted-foreground']}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          // `text-base` would also set a line height, which shifts single-line text on iOS.
          className={mergeClasses(
            'min-w-0 flex-1 self-stretch px-0 py-3 font-normal text-[16px] text-foreground',
            inputProps.multiline && 'min-h-24',
            inputClassName,
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
