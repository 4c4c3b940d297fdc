import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Camera } from '@/lib/api/types';
import { listCameraProblems } from '@/lib/cameras/camera-status';

/** The camera's faults. Each opens its settings. */
export function CameraNotices({ camera }: { camera: Camera }) {
  const navigation = useNavigation();
  const { isGatewayOnline } = useCurrentSite();
  if (!isGatewayOnline) return null;
  return listCameraProblems(camera).map(({ advice, ...problem }) => (
    <Banner
      key={problem.title}
      {...problem}
      message={advice}
      onPress={() => navigation.navigate('CameraSettings', { cameraId: camera.id })}
      className="mx-4"
    />
  ));
}
