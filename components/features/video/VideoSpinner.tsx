import { View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';

export function VideoSpinner() {
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ pointerEvents: 'none' }}
    >
      <View className="h-12 w-12 items-center justify-center rounded-full bg-black/60">
        <Spinner label="Loading video" color="white" />
      </View>
    </View>
  );
}
