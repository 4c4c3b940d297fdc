import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { useIsPlanPastDue } from '@/hooks/plan/usePlan';
import { PLAN_STATUSES } from '@/lib/plan/plan-status';

export function PastDueBanner() {
  const navigation = useNavigation();
  if (!useIsPlanPastDue()) return null;
  const { title, icon, tone } = PLAN_STATUSES.past_due;
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={title}
      message="You can’t request help until it’s paid."
      onPress={() => navigation.navigate('PlanStatus')}
    />
  );
}
