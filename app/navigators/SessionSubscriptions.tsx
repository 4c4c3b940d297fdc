import { useEventSubscriptions } from '@/hooks/alerts/useEventSubscriptions';
import { useSiteSubscriptions } from '@/hooks/sites/useSiteSubscriptions';
import { useConnectionRecovery } from '@/hooks/useConnectionRecovery';

/** Runs the hooks that last as long as the session, whichever screen is open. */
export function SessionSubscriptions() {
  useConnectionRecovery();
  useEventSubscriptions();
  useSiteSubscriptions();
  return null;
}
