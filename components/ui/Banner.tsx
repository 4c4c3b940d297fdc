import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { AdaptiveRow } from './AdaptiveRow';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** A button at the trailing edge. */
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading' | 'isDisabled'>;
  /** Makes the whole banner a button with a chevron. Not for use with `action`. */
  onPress?: () => void;
  className?: string;
}

export function Banner({
  tone = 'info',
  icon = 'info',
  title,
  message,
  action,
  onPress,
  className,
}: BannerProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Card
      tone={tone}
      onPress={onPress}
      className={mergeClasses(
        'min-h-11 flex-row items-center gap-2.5 rounded-xl px-3 py-2.5',
        className,
      )}
    >
      {!hasLargeText && <Icon name={icon} color={tone} />}
      <AdaptiveRow className="flex-1 gap-2.5">
        <View className="w-full shrink">
          {title !== undefined && <Text variant="label">{title}</Text>}
          {message !== undefined && (
            <Text color={title === undefined ? 'default' : 'neutral'}>{message}</Text>
          )}
        </View>
        {action && <Button variant="outline" size="small" {...action} />}
      </AdaptiveRow>
      {onPress && <Icon name="chevronRight" color="neutral" />}
    </Card>
  );
}
