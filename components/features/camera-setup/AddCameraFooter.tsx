import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { usePermissions } from '@/hooks/auth/usePermissions';
import type { Site } from '@/lib/api/types';
import { isSiteOffline } from '@/lib/sites/site-status';

/** Offers to add a camera, or first to pair the gateway that cameras need. */
export function AddCameraFooter({ site }: { site: Site }) {
  const navigation = useNavigation();
  const { editDisabledReason } = usePermissions();
  const disabledReason =
    editDisabledReason ??
    (isSiteOffline(site) ? 'Cameras can be added once the gateway is online.' : null);
  const isDisabled = disabledReason !== null;
  return (
    <>
      <DisabledReason reason={disabledReason} />
      {site.gatewayId ? (
        <Button
          label="Add camera"
          icon="add"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('AddCamera')}
        />
      ) : (
        <Button
          label="Pair gateway"
          icon="gateway"
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('EditSite')}
        />
      )}
    </>
  );
}
