import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { usePlan } from '@/hooks/plan/usePlan';
import { useRenewalDate } from '@/hooks/plan/useRenewalDate';
import type { Plan } from '@/lib/api/types';
import { PLAN_STATUSES } from '@/lib/plan/plan-status';

function summarizePlan(plan: Plan, renewalDate: string): string {
  const { label } = PLAN_STATUSES[plan.planStatus];
  return plan.planStatus === 'active' ? `${label} · renews ${renewalDate}` : label;
}

export function PlanSettingsRow() {
  const navigation = useNavigation();
  const { data: plan } = usePlan();
  const renewalDate = useRenewalDate(plan);
  return (
    <ListRow
      icon="plan"
      title="Plan status"
      subtitle={plan && summarizePlan(plan, renewalDate)}
      onPress={() => navigation.navigate('PlanStatus')}
    />
  );
}
