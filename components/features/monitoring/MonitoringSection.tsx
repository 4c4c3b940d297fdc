import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useMonitoring } from '@/hooks/monitoring/useMonitoring';
import { usePlan } from '@/hooks/plan/usePlan';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { getErrorMessage } from '@/lib/api/errors';

import { MonitoringCard } from './MonitoringCard';

function MonitoringContent() {
  const site = useCurrentSite();
  const { data: setting, error, refetch, isFetching } = useMonitoring(site.id);
  if (setting) return <MonitoringCard site={site} setting={setting} />;
  if (error) {
    return (
      <Banner
        tone="danger"
        icon="error"
        title="Monitoring didn’t load"
        message={getErrorMessage(error)}
        action={{ label: 'Try again', onPress: refetch, isLoading: isFetching }}
      />
    );
  }
  return (
    <Card className="p-3.5">
      <SkeletonGroup>
        <Skeleton className="h-12 w-3/5" />
        <Skeleton className="h-11" />
        <Skeleton className="h-11" />
      </SkeletonGroup>
    </Card>
  );
}

/** Renders nothing unless the plan has the monitoring add-on. */
export function MonitoringSection() {
  if (!usePlan().data?.monitoringAddon) return null;
  return (
    <Section label="Professional monitoring">
      <MonitoringContent />
    </Section>
  );
}
