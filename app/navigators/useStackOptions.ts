import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** The default of 50 points takes drags that start on the timeline, a chart or a row of chips. */
const BACK_GESTURE_WIDTH = 24;

/** Options of every stack. Screens draw their own headers. */
export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    gestureResponseDistance: BACK_GESTURE_WIDTH,
    ...(isMotionReduced && { animation: 'fade' }),
  };
}
