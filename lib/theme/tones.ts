import type { ColorName, Tone } from './colors';

interface ToneClasses {
  fill: string;
  /** Background of badges and icon discs. */
  tint: string;
  /** Background and border color of tiles, notices and tinted cards. */
  surface: string;
}

export const TONE_CLASSES: Record<Tone, ToneClasses> = {
  danger: {
    fill: 'bg-danger',
    tint: 'bg-danger/[0.12]',
    surface: 'border-danger/25 bg-danger/[0.07]',
  },
  warning: {
    fill: 'bg-warning',
    tint: 'bg-warning/[0.12]',
    surface: 'border-warning/30 bg-warning/[0.08]',
  },
  info: { fill: 'bg-info', tint: 'bg-info/[0.12]', surface: 'border-info/25 bg-info/[0.07]' },
  accent: {
    fill: 'bg-accent',
    tint: 'bg-accent/[0.12]',
    surface: 'border-accent/25 bg-accent/[0.07]',
  },
  success: {
    fill: 'bg-success',
    tint: 'bg-success/[0.12]',
    surface: 'border-success/25 bg-success/[0.07]',
  },
  neutral: {
    fill: 'bg-neutral',
    tint: 'bg-neutral/[0.14]',
    surface: 'border-neutral/20 bg-neutral/[0.08]',
  },
};

/** A color that is readable as text or as an icon. */
export type ContentColor = Tone | 'default' | 'muted' | 'onPrimary' | 'white';

export const CONTENT_COLOR_NAMES: Record<ContentColor, ColorName> = {
  default: 'foreground',
  muted: 'muted-foreground',
  onPrimary: 'primary-foreground',
  white: 'white',
  danger: 'danger-text',
  warning: 'warning-text',
  info: 'info-text',
  accent: 'accent-text',
  success: 'success-text',
  neutral: 'neutral-text',
};
