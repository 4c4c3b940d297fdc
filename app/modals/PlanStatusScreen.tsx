import { PlanDetails } from '@/components/features/plan/PlanDetails';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StatusCardSkeleton } from '@/components/ui/StatusCard';
import { usePlan } from '@/hooks/plan/usePlan';

export function PlanStatusScreen() {
  const planQuery = usePlan();
  return (
    <Screen header={<DetailHeader title="Plan status" />} onRefresh={planQuery.refetch}>
      <QueryState
        query={planQuery}
        skeleton={<StatusCardSkeleton />}
        errorTitle="Your plan didn’t load"
      >
        {(plan) => <PlanDetails plan={plan} />}
      </QueryState>
    </Screen>
  );
}
