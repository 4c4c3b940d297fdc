import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** The subtitle, and any banners under it. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a top-level screen. Use it with Screen's `hasGradient`. */
export function TabHeader({ title, children, trailing }: TabHeaderProps) {
  const isTextScaled = useWindowDimensions().fontScale > 1.2;
  return (
    <View className="px-4 py-3">
      <View
        className={mergeClasses(
          'min-h-11 flex-row items-center justify-between gap-x-3',
          isTextScaled && 'flex-wrap pb-2',
        )}
      >
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <View className="max-w-full shrink flex-row items-center gap-2">{trailing}</View>
      </View>
      <View className="-mt-1 gap-2">{children}</View>
    </View>
  );
}
