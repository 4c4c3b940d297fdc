import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';
import type { ContentColor } from '@/lib/theme/tones';

import { Icon } from './Icon';
import { Pressable } from './Pressable';

const VARIANTS = {
  ghost: { className: '', color: 'default' },
  secondary: { className: 'bg-neutral/[0.14]', color: 'neutral' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  /** For use on top of video. */
  overlay: { className: '', color: 'white' },
} satisfies Record<string, { className: string; color: ContentColor }>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not drawn. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  iconSize?: number;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'ghost',
  iconSize = 24,
  isDisabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        VARIANTS[variant].className,
        className,
      )}
    >
      <Icon name={icon} size={iconSize} color={VARIANTS[variant].color} />
    </Pressable>
  );
}
