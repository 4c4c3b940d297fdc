import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { formatCount } from '@/lib/format-count';

export function ManageCamerasRow() {
  const navigation = useNavigation();
  const { cameraCount, offlineCameraCount } = useCurrentSite();
  const offlineSuffix = offlineCameraCount > 0 ? ` · ${offlineCameraCount} offline` : '';
  return (
    <ListRow
      icon="camera"
      title="Cameras and gateway"
      subtitle={
        cameraCount > 0 ? formatCount(cameraCount, 'camera') + offlineSuffix : 'No cameras yet'
      }
      onPress={() => navigation.navigate('ManageCameras')}
    />
  );
}
