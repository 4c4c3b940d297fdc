import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Drawn before the text, such as a thumbnail or an IconDisc. */
  leading?: ReactNode;
  /** Drawn after the text, or under it with large text. */
  badge?: BadgeProps;
  /** Drawn last. Defaults to a chevron when `onPress` is set and `badge` is not. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** `plain` has no frame, for rows inside a Card or a Sheet. */
  variant?: 'card' | 'plain';
  isDestructive?: boolean;
  className?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  badge,
  onPress,
  trailing = onPress && !badge && <Icon name="chevronRight" color="muted" />,
  variant = 'card',
  isDestructive = false,
  className,
}: ListRowProps) {
  // Large text takes the width of `icon` and `leading`, which repeat what it says.
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText && (
        <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'muted'} />
      )}
      {!hasLargeText && leading}
      <View className="flex-1">
        <Text variant="heading" color={isDestructive ? 'danger' : 'default'}>
          {title}
        </Text>
        {subtitle !== undefined && <Text color="muted">{subtitle}</Text>}
        {badge && hasLargeText && <Badge {...badge} className="mt-1" />}
      </View>
      {badge && !hasLargeText && <Badge {...badge} className="self-center" />}
      {trailing}
    </>
  );
  const rowClassName = mergeClasses(
    'flex-row items-center gap-3',
    variant === 'card' ? 'min-h-14 py-3' : 'min-h-12 py-1.5',
    className,
  );

  if (variant === 'card') {
    return (
      <Card onPress={onPress} className={rowClassName}>
        {content}
      </Card>
    );
  }
  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Pressable onPress={() => onPress()} className={rowClassName}>
      {content}
    </Pressable>
  );
}
