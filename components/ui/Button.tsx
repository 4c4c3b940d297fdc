import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';
import type { ContentColor } from '@/lib/theme/tones';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  outline: { className: 'border border-border bg-card', color: 'default' },
  secondary: { className: 'bg-muted', color: 'default' },
  ghost: { className: '', color: 'default' },
  link: { className: 'px-2', color: 'info' },
  danger: { className: 'bg-emergency', color: 'white' },
  dangerOutline: { className: 'border border-border bg-card', color: 'danger' },
} satisfies Record<string, { className: string; color: ContentColor }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const { className: variantClassName, color } = VARIANTS[variant];
  const hasLargeText = useHasLargeText();
  const isSmall = size === 'small';
  return (
    <Pressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled}
      haptic={variant === 'danger' ? 'medium' : 'light'}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row items-center justify-center rounded-xl py-2',
        isSmall ? 'min-h-11 gap-1.5 px-3.5' : 'min-h-12 gap-2 px-4',
        variantClassName,
        className,
      )}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && !hasLargeText && icon && (
        <Icon name={icon} size={isSmall ? 18 : 20} color={color} />
      )}
      <Text variant={isSmall ? 'label' : 'heading'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
