import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { IconName } from '@/lib/theme/icons';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one choice of several, `checkbox` for any number, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'default';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onPress()}
      className="min-w-11 py-1"
    >
      <View
        className={mergeClasses(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text color={color} className="shrink font-medium">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** A horizontally scrolling row that extends through the screen's 16-point side padding. */
export function ChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
