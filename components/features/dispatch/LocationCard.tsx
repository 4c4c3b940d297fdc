import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Site } from '@/lib/api/types';

/** The address to which responders go. */
export function LocationCard({ site, cameraName }: { site: Site; cameraName: string }) {
  return (
    <View accessible className="flex-row items-center gap-3 rounded-xl bg-muted p-3.5">
      <Icon name="location" size={22} />
      <View className="flex-1">
        <Text variant="heading">{site.address}</Text>
        <Text color="neutral">{`${site.name} · ${cameraName}`}</Text>
      </View>
    </View>
  );
}
