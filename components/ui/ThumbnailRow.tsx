import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { AdaptiveRow } from './AdaptiveRow';

interface ThumbnailRowProps {
  /** Fills the width that it is given. */
  thumbnail: ReactNode;
  /** Applies to the column of `children`. */
  className?: string;
  children: ReactNode;
}

/** A thumbnail beside its text, or above it with large text. */
export function ThumbnailRow({ thumbnail, className, children }: ThumbnailRowProps) {
  return (
    <AdaptiveRow>
      <View className={useHasLargeText() ? 'w-full' : 'w-[37%]'}>{thumbnail}</View>
      <View className={mergeClasses('w-full shrink gap-0.5', className)}>{children}</View>
    </AdaptiveRow>
  );
}
