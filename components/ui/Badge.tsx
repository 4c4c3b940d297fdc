import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';
import { TONE_CLASSES } from '@/lib/theme/tones';

import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** `overlay` (dark) and `alert` (red) stay readable on top of video, and ignore `tone`. */
  variant?: 'tint' | 'overlay' | 'alert';
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, variant = 'tint', className }: BadgeProps) {
  const background = {
    tint: TONE_CLASSES[tone].tint,
    overlay: 'bg-black/70',
    alert: 'bg-emergency',
  }[variant];
  const color = variant === 'tint' ? tone : 'white';
  return (
    <View
      className={mergeClasses(
        'max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-[3px]',
        background,
        className,
      )}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text
        variant="caption"
        color={color}
        {...(variant !== 'tint' && { maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE })}
        className="shrink font-semibold"
      >
        {label}
      </Text>
    </View>
  );
}
