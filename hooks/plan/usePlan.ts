import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';

export function usePlan(options: { refetchInterval?: number } = {}) {
  const planService = useServices().createPlanService(useApi());
  return useQuery({ queryKey: ['get', '/org'], queryFn: () => planService.getPlan(), ...options });
}

export function useIsPlanInactive(): boolean {
  return usePlan().data?.planStatus === 'inactive';
}

export function useIsPlanPastDue(): boolean {
  return usePlan().data?.planStatus === 'past_due';
}
