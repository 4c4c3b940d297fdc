import { View } from 'react-native';

import type { BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusCard } from '@/components/ui/StatusCard';
import { Text } from '@/components/ui/Text';
import { useRenewalDate } from '@/hooks/plan/useRenewalDate';
import type { Plan } from '@/lib/api/types';
import { PLAN_STATUSES } from '@/lib/plan/plan-status';

const FEATURE_BADGES = {
  available: { label: 'Included', tone: 'success', icon: 'check' },
  locked: { label: 'Locked', tone: 'warning', icon: 'lock' },
  absent: { label: 'Not included', tone: 'neutral' },
} satisfies Record<string, BadgeProps>;

function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4">
      <Text color="muted">{label}</Text>
      <Text variant="label" className="shrink">
        {value}
      </Text>
    </View>
  );
}

function FeatureRow({ status, ...props }: ListRowProps & { status: keyof typeof FEATURE_BADGES }) {
  return <ListRow {...props} variant="plain" badge={FEATURE_BADGES[status]} />;
}

export function PlanDetails({ plan }: { plan: Plan }) {
  const renewalDate = useRenewalDate(plan);
  const { icon, tone, title, message } = PLAN_STATUSES[plan.planStatus];
  const baseStatus = plan.planStatus === 'inactive' ? 'locked' : 'available';
  return (
    <>
      <StatusCard icon={icon} tone={tone} title={title} message={message} />
      <Card className="gap-3">
        <FactRow label="Business" value={plan.name} />
        <FactRow label="Plan" value="Monthly service" />
        <FactRow label="Renewal date" value={renewalDate} />
      </Card>
      <Section label="In your plan">
        <Card className="py-1.5">
          <FeatureRow icon="camera" title="Video and alerts" status={baseStatus} />
          <FeatureRow
            icon="police"
            title="Help requests"
            status={plan.planStatus === 'active' ? 'available' : 'locked'}
          />
        </Card>
      </Section>
      <Section label="Add-ons">
        <Card className="py-1.5">
          <FeatureRow
            icon="monitoring"
            title="Professional monitoring"
            status={plan.monitoringAddon ? baseStatus : 'absent'}
          />
        </Card>
      </Section>
      <Text variant="caption" color="muted" className="px-4 text-center">
        To pay for or change your plan, contact the company that provides your Yardlight service.
      </Text>
    </>
  );
}
