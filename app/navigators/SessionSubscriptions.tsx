import { useEventSubscriptions } from '@/hooks/alerts/useEventSubscriptions';
import { useArmingSubscriptions } from '@/hooks/arming/useArmingSubscriptions';
import { useDispatchSubscriptions } from '@/hooks/dispatch/useDispatchSubscriptions';
import { useMonitoringSubscriptions } from '@/hooks/monitoring/useMonitoringSubscriptions';
import { usePlanSubscriptions } from '@/hooks/plan/usePlanSubscriptions';
import { usePushSubscriptions } from '@/hooks/push/usePushSubscriptions';
import { useSiteSubscriptions } from '@/hooks/sites/useSiteSubscriptions';
import { useConnectionRecovery } from '@/hooks/useConnectionRecovery';

/** Runs the hooks that last as long as the session, whichever screen is open. */
export function SessionSubscriptions() {
  useArmingSubscriptions();
  useConnectionRecovery();
  useDispatchSubscriptions();
  useEventSubscriptions();
  useMonitoringSubscriptions();
  usePlanSubscriptions();
  usePushSubscriptions();
  useSiteSubscriptions();
  return null;
}
