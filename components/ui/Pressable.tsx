import type { Ref } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { playHaptic, type HapticEffect } from '@/lib/haptics';

const PRESS_SPRING = { damping: 30, stiffness: 400, mass: 1 };
const PRESSED_SCALE_REDUCTION = 0.025;
const PRESSED_OPACITY_REDUCTION = 0.2;
const DISABLED_OPACITY = 0.45;

interface PressableProps extends Omit<NativePressableProps, 'style'> {
  haptic?: HapticEffect;
  /** False keeps a disabled control readable, for one that shows a value or progress. */
  isDimmed?: boolean;
  style?: StyleProp<ViewStyle>;
}

// NativeWind styles only the JSX that it compiles, so Reanimated wraps this component instead of
// React Native's.
function StyledPressable(props: NativePressableProps & { ref?: Ref<View> }) {
  return <NativePressable {...props} />;
}

const AnimatedPressable = Animated.createAnimatedComponent(StyledPressable);

/** The base of every control: adds press motion, a haptic, and dimming while `disabled`. */
export function Pressable({
  haptic = 'light',
  role = 'button',
  disabled,
  isDimmed = Boolean(disabled),
  style,
  onPress,
  onPressIn,
  onPressOut,
  ...props
}: PressableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));

  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      style={[style, pressStyle]}
      onPress={(event) => {
        playHaptic(haptic);
        onPress?.(event);
      }}
      onPressIn={(event) => {
        pressProgress.set(withSpring(1, PRESS_SPRING));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressProgress.set(withSpring(0, PRESS_SPRING));
        onPressOut?.(event);
      }}
    />
  );
}
