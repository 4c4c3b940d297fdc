import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/lib/theme/merge-classes';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface DetailHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The header of a pushed screen, with the back button. */
export function DetailHeader({ title, subtitle, trailing }: DetailHeaderProps) {
  const navigation = useNavigation();
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-1 p-2',
        subtitle !== undefined && 'pb-3.5',
      )}
    >
      <IconButton icon="back" label="Back" onPress={() => navigation.goBack()} />
      <View className="flex-1 pr-2">
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
