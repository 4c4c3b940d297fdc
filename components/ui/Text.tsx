import { use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MaxFontScaleContext } from '@/lib/theme/font-scale';
import { mergeClasses } from '@/lib/theme/merge-classes';
import type { ContentColor } from '@/lib/theme/tones';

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

type Variant = keyof typeof VARIANT_CLASSES;

/** Titles grow less than body text, as the system's do, so that a long word still fits a line. */
const TITLE_MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  screenTitle: 1.3,
  metric: 1.4,
  title: 1.6,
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
  variant?: Variant;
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
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(maxFontScale, TITLE_MAX_FONT_SCALES[variant] ?? maxFontScale)}
      className={mergeClasses(VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      style={[isTabular && { fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
