import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { usePlan } from '@/hooks/plan/usePlan';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Plan } from '@/lib/api/types';
import { formatRenewalDate, PLAN_STATUSES } from '@/lib/plan/plan-status';

function summarizePlan(plan: Plan, timeZone: string): string {
  const { label } = PLAN_STATUSES[plan.planStatus];
  return plan.planStatus === 'active'
    ? `${label} · renews ${formatRenewalDate(plan, timeZone)}`
    : label;
}

export function PlanSettingsRow() {
  const navigation = useNavigation();
  const { timeZone } = useCurrentSite();
  const { data: plan } = usePlan();
  return (
    <ListRow
      icon="plan"
      title="Plan status"
      subtitle={plan && summarizePlan(plan, timeZone)}
      onPress={() => navigation.navigate('PlanStatus')}
    />
  );
}
