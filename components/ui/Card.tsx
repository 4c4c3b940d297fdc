import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { applyOpacity, type Tone } from '@/lib/theme/colors';
import { mergeClasses } from '@/lib/theme/merge-classes';
import { TONE_CLASSES } from '@/lib/theme/tones';

import { Pressable } from './Pressable';

interface CardProps extends AccessibilityProps {
  children: ReactNode;
  /** Tints the background and the border. */
  tone?: Tone;
  /** Draws a gradient border, which marks a card that needs attention. */
  gradientTone?: Tone;
  onPress?: () => void;
  className?: string;
}

function GradientBorder({ tone }: { tone: Tone }) {
  const hexColor = useThemeColors()[tone];
  return (
    <LinearGradient
      colors={[hexColor, applyOpacity(hexColor, 0.55), applyOpacity(hexColor, 0.25)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.gradient}
    >
      <View className="flex-1 rounded-[14.5px] bg-card" />
    </LinearGradient>
  );
}

export function Card({
  children,
  tone,
  gradientTone,
  onPress,
  className,
  ...accessibilityProps
}: CardProps) {
  const props = {
    ...accessibilityProps,
    className: mergeClasses(
      'rounded-2xl border p-4',
      tone ? TONE_CLASSES[tone].surface : 'border-border bg-card',
      className,
    ),
    style: tone ? undefined : styles.shadow,
  };
  const content = (
    <>
      {gradientTone && <GradientBorder tone={gradientTone} />}
      {children}
    </>
  );
  if (!onPress) return <View {...props}>{content}</View>;
  return (
    <Pressable {...props} onPress={() => onPress()}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 1px 4px rgba(2, 8, 23, 0.06)' },
  // The negative offsets cover the card's own 1-point border.
  gradient: {
    position: 'absolute',
    top: -1,
    right: -1,
    bottom: -1,
    left: -1,
    padding: 1.5,
    borderRadius: 16,
    pointerEvents: 'none',
  },
});
