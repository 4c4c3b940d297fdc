import type { StackScreenProps } from '@react-navigation/stack';

import { CameraConnectionForm } from '@/components/features/camera-setup/CameraConnectionForm';
import { CameraLoader } from '@/components/features/cameras/CameraLoader';
import type { RootStackParams } from '@/lib/navigation/params';

export function CameraConnectionScreen({
  route,
}: StackScreenProps<RootStackParams, 'CameraConnection'>) {
  return (
    <CameraLoader cameraId={route.params.cameraId} title="Connection">
      {(camera) => <CameraConnectionForm camera={camera} />}
    </CameraLoader>
  );
}
