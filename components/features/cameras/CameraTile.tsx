import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { LiveBadge } from '@/components/features/video/LiveBadge';
import { LiveVideo } from '@/components/features/video/LiveVideo';
import { VideoScrim } from '@/components/features/video/VideoScrim';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useNow } from '@/hooks/useNow';
import type { Camera } from '@/lib/api/types';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { formatAge, MINUTE_MS } from '@/lib/time/durations';
import type { PlayerStatus } from '@/lib/video/player';
import { formatLastSeen } from '@/lib/video/video-problems';

import { CameraSnapshot } from './CameraSnapshot';

/** Shows the camera's snapshot, and its substream while `isStreaming`. */
export function CameraTile({ camera, isStreaming }: { camera: Camera; isStreaming: boolean }) {
  const navigation = useNavigation();
  const { timeZone } = useCurrentSite();
  const [status, setStatus] = useState<PlayerStatus>('loading');
  const lastSeen = camera.status === 'offline' ? formatLastSeen(camera, timeZone) : null;
  const labelParts = [
    camera.name,
    lastSeen && 'Offline',
    lastSeen,
    status === 'ready' && 'Live',
    camera.isLensCovered && 'View blocked',
  ];

  return (
    <Pressable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('CameraView', { cameraId: camera.id })}
      className="flex-1 overflow-hidden rounded-xl bg-muted"
    >
      {lastSeen ? (
        <View className="flex-1 items-center justify-center px-2">
          <Icon name="cameraOff" size={24} color="neutral" />
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {camera.name}
          </Text>
          <Text
            variant="caption"
            color="neutral"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="text-center"
          >
            {lastSeen}
          </Text>
        </View>
      ) : (
        <>
          <CameraSnapshot camera={camera} className="absolute inset-0" />
          {isStreaming && (
            <LiveVideo
              cameraId={camera.id}
              stream="sub"
              contentFit="cover"
              onStatusChange={setStatus}
            />
          )}
          <VideoScrim height={48} />
          <View className="flex-1 justify-between p-2">
            <View className="flex-row flex-wrap items-start gap-1">
              {status === 'ready' ? <LiveBadge camera={camera} /> : <SnapshotAge camera={camera} />}
              {camera.isLensCovered && (
                <Badge variant="alert" icon="visibilityOff" label="View blocked" />
              )}
            </View>
            <Text
              variant="label"
              color="white"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              className="px-0.5"
            >
              {camera.name}
            </Text>
          </View>
        </>
      )}
    </Pressable>
  );
}

function SnapshotAge({ camera: { snapshotAt } }: { camera: Camera }) {
  const now = useNow(MINUTE_MS);
  const { isOnline } = useConnectivity();
  return (
    snapshotAt && (
      <Badge
        variant="overlay"
        icon={isOnline ? 'image' : 'offline'}
        label={formatAge(snapshotAt, now)}
      />
    )
  );
}
