import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { useCameras } from '@/hooks/cameras/useCameras';
import { useConnectivity } from '@/hooks/useConnectivity';
import type { SiteEvent } from '@/lib/api/types';
import { EVENT_LEAD_MS } from '@/lib/video/player';
import { serializeTime } from '@/lib/video/time-range';

/** Opens an event's camera, live or at the event. Shows nothing once the camera is removed. */
export function EventVideoLinks({ event }: { event: SiteEvent }) {
  const navigation = useNavigation();
  const offlineReason = useConnectivity().getOfflineReason('Live video');
  const { data: cameras } = useCameras(event.siteId);
  const { cameraId } = event;
  if (cameras?.every(({ id }) => id !== cameraId)) return null;

  const at = serializeTime(Date.parse(event.startedAt) - EVENT_LEAD_MS);
  const buttonProps = {
    variant: 'outline',
    size: 'small',
    isDisabled: offlineReason !== null,
    className: 'grow',
  } as const;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...buttonProps}
          icon="camera"
          label="Watch live"
          onPress={() => navigation.navigate('CameraView', { cameraId })}
        />
        {!event.clipExpired && (
          <Button
            {...buttonProps}
            icon="history"
            label="Open in timeline"
            onPress={() => navigation.navigate('CameraView', { cameraId, at })}
          />
        )}
      </View>
      <DisabledReason reason={offlineReason} />
    </View>
  );
}
