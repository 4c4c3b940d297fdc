import { View } from 'react-native';

import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Button, type ButtonProps } from './Button';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next step. */
  action?: ButtonProps;
  className?: string;
}

export function EmptyState({ icon, tone, title, message, action, className }: EmptyStateProps) {
  return (
    <View className={mergeClasses('grow items-center justify-center gap-5 px-6 py-10', className)}>
      <IconDisc icon={icon} tone={tone} size={80} />
      <View className="max-w-[300px] gap-1.5">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button className="min-w-40" {...action} />}
    </View>
  );
}
