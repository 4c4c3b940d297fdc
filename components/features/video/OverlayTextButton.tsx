import type { ButtonProps } from '@/components/ui/Button';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';

type OverlayTextButtonProps = Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;

/** A text button in a video's control bar. */
export function OverlayTextButton({
  label,
  accessibilityLabel = label,
  onPress,
}: OverlayTextButtonProps) {
  return (
    <Pressable
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="h-11 min-w-11 items-center justify-center px-2"
    >
      <Text variant="label" color="white" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}
