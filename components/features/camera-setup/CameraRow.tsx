import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { CameraSnapshot } from '@/components/features/cameras/CameraSnapshot';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ThumbnailRow } from '@/components/ui/ThumbnailRow';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Camera } from '@/lib/api/types';
import { describeCameraStatus, listCameraProblems } from '@/lib/cameras/camera-status';

export function CameraRow({ camera }: { camera: Camera }) {
  const navigation = useNavigation();
  const { isGatewayOnline } = useCurrentSite();
  const [problem] = listCameraProblems(camera);
  return (
    <Card
      className="p-2.5"
      onPress={() => navigation.navigate('CameraSettings', { cameraId: camera.id })}
    >
      <ThumbnailRow
        thumbnail={<CameraSnapshot camera={camera} className="aspect-video rounded-[10px]" />}
        className="flex-row items-center"
      >
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={2}>
            {camera.name}
          </Text>
          {problem && isGatewayOnline ? (
            <Badge label={problem.title} icon={problem.icon} tone={problem.tone} />
          ) : (
            <Badge {...describeCameraStatus(camera, isGatewayOnline)} />
          )}
        </View>
        <Icon name="chevronRight" color="muted" />
      </ThumbnailRow>
    </Card>
  );
}
