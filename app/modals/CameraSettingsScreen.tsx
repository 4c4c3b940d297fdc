import type { StackScreenProps } from '@react-navigation/stack';

import { CameraDetailsForm } from '@/components/features/camera-setup/CameraDetailsForm';
import { CameraLoader } from '@/components/features/cameras/CameraLoader';
import type { RootStackParams } from '@/lib/navigation/params';

export function CameraSettingsScreen({
  route,
}: StackScreenProps<RootStackParams, 'CameraSettings'>) {
  return (
    <CameraLoader cameraId={route.params.cameraId} title="Camera settings">
      {(camera) => <CameraDetailsForm camera={camera} />}
    </CameraLoader>
  );
}
