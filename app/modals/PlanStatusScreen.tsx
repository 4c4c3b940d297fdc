import { PlanDetails } from '@/components/features/plan/PlanDetails';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StatusCardSkeleton } from '@/components/ui/StatusCard';
import { usePlan } from '@/hooks/plan/usePlan';
import { useSites } from '@/hooks/sites/useSites';
import { useSiteStore } from '@/lib/stores/site-store';

export function PlanStatusScreen() {
  const planQuery = usePlan();
  const selectedSiteId = useSiteStore((state) => state.selectedSiteId);
  const { data: sites = [] } = useSites();
  const site = sites.find(({ id }) => id === selectedSiteId) ?? sites[0];
  return (
    <Screen header={<DetailHeader title="Plan status" />} onRefresh={planQuery.refetch}>
      <QueryState
        query={planQuery}
        skeleton={<StatusCardSkeleton />}
        errorTitle="Your plan didn’t load"
      >
        {(plan) => <PlanDetails plan={plan} timeZone={site?.timeZone} />}
      </QueryState>
    </Screen>
  );
}
