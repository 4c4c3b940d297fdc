import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import { mergeClasses } from '@/lib/theme/merge-classes';
import { TONE_CLASSES } from '@/lib/theme/tones';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers; not drawn. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ progress, label, tone = 'info' }: ProgressBarProps) {
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 overflow-hidden rounded-full bg-muted"
    >
      <View
        className={mergeClasses('h-full rounded-full', TONE_CLASSES[tone].fill)}
        style={{ width: `${percentage}%` }}
      />
    </View>
  );
}
