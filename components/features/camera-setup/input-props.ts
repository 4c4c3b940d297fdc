import type { TextInputProps } from 'react-native';

/** Keeps the keyboard from changing what is typed. */
export const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} satisfies TextInputProps;

export const ADDRESS_INPUT_PROPS = {
  ...LITERAL_INPUT_PROPS,
  inputMode: 'url',
} satisfies TextInputProps;
