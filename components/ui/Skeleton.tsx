import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClasses } from '@/lib/theme/merge-classes';

/** A placeholder block, sized by `className`. Put it inside a SkeletonGroup. */
export function Skeleton({ className }: { className?: string }) {
  return <View className={mergeClasses('rounded-lg bg-neutral/25', className)} />;
}

/** Pulses its Skeleton blocks together, and reads as one "Loading" element. */
export function SkeletonGroup({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.65, { duration: 750 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View accessible aria-busy aria-label="Loading" style={pulseStyle}>
      <View className={mergeClasses('gap-3', className)}>{children}</View>
    </Animated.View>
  );
}

/** The skeleton of an icon with two lines of text. */
export function RowSkeleton({ className }: { className?: string }) {
  return (
    <View className={mergeClasses('flex-row items-center gap-3', className)}>
      <Skeleton className="h-9 w-9 rounded-full" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-4 w-2/5" />
        <Skeleton className="h-3 w-3/5" />
      </View>
    </View>
  );
}

/** The skeleton of a list of ListRow cards. */
export function ListSkeleton({
  rowCount = 4,
  className,
}: {
  rowCount?: number;
  className?: string;
}) {
  return (
    <SkeletonGroup className={mergeClasses('gap-2', className)}>
      {Array.from({ length: rowCount }, (_, index) => (
        <RowSkeleton key={index} className="rounded-2xl border border-border p-4" />
      ))}
    </SkeletonGroup>
  );
}
