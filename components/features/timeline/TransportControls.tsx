import { View } from 'react-native';

import { StepControls } from '@/components/features/video/StepControls';
import { IconButton } from '@/components/ui/IconButton';
import { useConnectivity } from '@/hooks/useConnectivity';
import type { CameraPlayback } from '@/hooks/video/useCameraPlayback';

interface TransportControlsProps {
  playback: CameraPlayback;
  onOpenAdjacentEvent: (direction: 'previous' | 'next') => void;
}

export function TransportControls({ playback, onOpenAdjacentEvent }: TransportControlsProps) {
  const { isOnline } = useConnectivity();
  return (
    <View className="flex-row items-center justify-between px-6">
      <IconButton
        icon="previous"
        label="Previous event"
        iconSize={28}
        isDisabled={!isOnline}
        onPress={() => onOpenAdjacentEvent('previous')}
      />
      <StepControls playback={playback} />
      <IconButton
        icon="next"
        label="Next event"
        iconSize={28}
        isDisabled={!isOnline || playback.isLive}
        onPress={() => onOpenAdjacentEvent('next')}
      />
    </View>
  );
}
