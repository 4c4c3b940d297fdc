import { useConnectivity } from '@/hooks/useConnectivity';
import { READ_ONLY_MESSAGE } from '@/lib/api/errors';

import { useCurrentUser } from './useCurrentUser';

/** Says which controls to offer. The server enforces the same rules. */
export function usePermissions() {
  const role = useCurrentUser()?.role;
  const { isOnline, getOfflineReason } = useConnectivity();
  return {
    isOwner: role === 'owner',
    isViewer: role === 'viewer',
    /** True for an owner who is online. */
    canEdit: role === 'owner' && isOnline,
    /** Why editing is disabled, for DisabledReason. */
    editDisabledReason: role === 'viewer' ? READ_ONLY_MESSAGE : getOfflineReason('Editing'),
  };
}
