/** A status color. Each tone has a fill, and a text color with 4.5:1 contrast on the fill's tint. */
export type Tone = 'danger' | 'warning' | 'info' | 'accent' | 'success' | 'neutral';

const sharedColors = {
  emergency: '#dc2626',
  danger: '#ef4444',
  warning: '#f59e0b',
  info: '#3b82f6',
  accent: '#8b5cf6',
  success: '#10b981',
  neutral: '#64748b',
  brand: '#fbbf24',
  white: '#ffffff',
  black: '#000000',
};

const light = {
  ...sharedColors,
  background: '#ffffff',
  card: '#ffffff',
  foreground: '#020817',
  muted: '#f1f5f9',
  'muted-foreground': '#64748b',
  border: '#e2e8f0',
  primary: '#0f172a',
  'primary-foreground': '#f8fafc',
  'danger-text': '#b91c1c',
  'warning-text': '#b45309',
  'info-text': '#1d4ed8',
  'accent-text': '#6d28d9',
  'success-text': '#047857',
  'neutral-text': '#475569',
};

export type ThemeColors = typeof light;
export type ColorName = keyof ThemeColors;

const dark: ThemeColors = {
  ...sharedColors,
  background: '#020817',
  card: '#0b1324',
  foreground: '#f8fafc',
  muted: '#1e293b',
  'muted-foreground': '#94a3b8',
  border: '#1e293b',
  primary: '#f8fafc',
  'primary-foreground': '#0f172a',
  'danger-text': '#f87171',
  'warning-text': '#fbbf24',
  'info-text': '#60a5fa',
  'accent-text': '#a78bfa',
  'success-text': '#34d399',
  'neutral-text': '#94a3b8',
};

/** Every color of the app. tailwind.config.ts turns each name into a class, such as `bg-card`. */
export const THEMES = { light, dark };

/** Appends `opacity` (0 to 1) to a six-digit hex color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
