import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

export function NoCamerasState() {
  const navigation = useNavigation();
  const { isOwner } = usePermissions();
  const hasGateway = Boolean(useCurrentSite().gatewayId);
  const props = { icon: 'camera', title: 'No cameras yet' } as const;
  if (!isOwner)
    return <EmptyState {...props} message="Ask an owner to connect this site’s cameras." />;
  if (hasGateway)
    return (
      <EmptyState
        {...props}
        message="The gateway is paired. Add the cameras that you already have."
        action={{
          label: 'Add camera',
          icon: 'add',
          onPress: () => navigation.navigate('AddCamera'),
        }}
      />
    );
  return (
    <EmptyState
      {...props}
      message="Pair this site with its gateway to connect your cameras."
      action={{
        label: 'Pair gateway',
        icon: 'gateway',
        onPress: () => navigation.navigate('EditSite'),
      }}
    />
  );
}
