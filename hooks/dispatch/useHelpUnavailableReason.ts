import { useIsPlanPastDue } from '@/hooks/plan/usePlan';
import { useConnectivity } from '@/hooks/useConnectivity';

/** Returns why a request for responders would fail now, or null. */
export function useHelpUnavailableReason(): string | null {
  const isPastDue = useIsPlanPastDue();
  const { getOfflineReason } = useConnectivity();
  return isPastDue
    ? 'Request help is unavailable while payment is past due.'
    : getOfflineReason('Request help');
}
