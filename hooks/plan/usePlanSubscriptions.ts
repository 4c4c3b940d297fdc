import { useRealtimeMessage } from '@/hooks/useRealtimeMessage';

import { usePlan } from './usePlan';

/** Applies a plan change while the app is open. */
export function usePlanSubscriptions(): void {
  const { refetch } = usePlan();
  useRealtimeMessage('org:update', () => refetch());
  // The server closes and refuses the sockets of an inactive plan.
  useRealtimeMessage('disconnected', () => refetch({ cancelRefetch: false }));
}
