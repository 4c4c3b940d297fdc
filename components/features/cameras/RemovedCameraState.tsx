import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';

export function RemovedCameraState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="cameraOff"
      title="This camera was removed"
      message="Its alerts and clips are still under Alerts."
      action={{ label: 'Go back', variant: 'outline', onPress: navigation.goBack }}
    />
  );
}
