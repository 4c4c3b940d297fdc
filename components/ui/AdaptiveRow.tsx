import { View, type ViewProps } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { mergeClasses } from '@/lib/theme/merge-classes';

/** A row that becomes a column with large text. Give a child that fills it `w-full shrink`. */
export function AdaptiveRow({ className, ...props }: ViewProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View
      {...props}
      className={mergeClasses(
        'flex-row items-center gap-3',
        className,
        hasLargeText && 'flex-col items-stretch',
      )}
    />
  );
}
