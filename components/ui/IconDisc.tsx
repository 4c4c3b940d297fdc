import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';
import { TONE_CLASSES } from '@/lib/theme/tones';

import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'neutral', size = 36 }: IconDiscProps) {
  return (
    <View
      className={mergeClasses('items-center justify-center rounded-full', TONE_CLASSES[tone].tint)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} color={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}
