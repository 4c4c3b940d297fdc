import { View } from 'react-native';

import { CameraSnapshot } from '@/components/features/cameras/CameraSnapshot';
import { SiteOfflineBanner } from '@/components/features/sites/SiteOfflineBanner';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Camera } from '@/lib/api/types';
import { describeCameraStatus, listCameraProblems } from '@/lib/cameras/camera-status';
import { formatLastSeen } from '@/lib/video/video-problems';

/** A camera's picture and state, and what to do about its faults. */
export function CameraOverview({ camera }: { camera: Camera }) {
  const { isGatewayOnline, timeZone } = useCurrentSite();
  const status = describeCameraStatus(camera, isGatewayOnline);
  const isOffline = status.tone === 'danger';
  return (
    <View className="gap-2">
      <CameraSnapshot camera={camera} className="aspect-video rounded-2xl">
        {isOffline && camera.snapshotAt !== null && (
          <View className="absolute inset-0 bg-black/40" />
        )}
        <View className="flex-row flex-wrap gap-1.5 p-3">
          <Badge {...status} variant={isOffline ? 'alert' : 'overlay'} />
          {isOffline && <Badge variant="overlay" label={formatLastSeen(camera, timeZone)} />}
        </View>
      </CameraSnapshot>
      <SiteOfflineBanner />
      {isGatewayOnline &&
        listCameraProblems(camera).map(({ title, advice, icon, tone }) => (
          <Banner key={title} title={title} message={advice} icon={icon} tone={tone} />
        ))}
    </View>
  );
}
