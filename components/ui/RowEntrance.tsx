import { type ReactNode, useEffect, useState } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

/** Later rows are off screen when a list opens, and must not fade in during a scroll. */
const ANIMATED_ROW_COUNT = 7;
const DELAY_PER_ROW_MS = 40;
const DURATION_MS = 200;
const RISE_DISTANCE = 12;

/** Fades the first rows of a list in, one after another. A recycled row does not repeat it. */
export function RowEntrance({ index, children }: { index: number; children: ReactNode }) {
  const [initialIndex] = useState(index);
  const progress = useSharedValue(initialIndex < ANIMATED_ROW_COUNT ? 0 : 1);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(
      withDelay(initialIndex * DELAY_PER_ROW_MS, withTiming(1, { duration: DURATION_MS })),
    );
  }, [initialIndex, progress]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
