import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';
import type { ContentColor } from '@/lib/theme/tones';

export const MAX_FONT_SCALE = 2;

const VARIANT_CLASSES = {
  screenTitle: 'font-bold text-3xl tracking-[-0.6px]',
  metric: 'font-bold text-2xl tracking-[-0.4px]',
  title: 'font-bold text-xl tracking-[-0.3px]',
  heading: 'font-semibold text-base',
  bodyLarge: 'font-normal text-base',
  body: 'font-normal text-sm',
  label: 'font-semibold text-sm',
  caption: 'font-normal text-xs',
};

const COLOR_CLASSES: Record<ContentColor, string> = {
  default: 'text-foreground',
  muted: 'text-muted-foreground',
  onPrimary: 'text-primary-foreground',
  white: 'text-white',
  danger: 'text-danger-text',
  warning: 'text-warning-text',
  info: 'text-info-text',
  accent: 'text-accent-text',
  success: 'text-success-text',
  neutral: 'text-neutral-text',
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Use `neutral` instead of `muted` on a filled or tinted surface. */
  color?: ContentColor;
  /** Gives all digits one width, for times and counters. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'default',
  isTabular = false,
  className,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      style={[isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
