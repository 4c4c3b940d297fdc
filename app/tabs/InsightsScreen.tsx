import { useState } from 'react';

import { InsightsCards } from '@/components/features/insights/InsightsCards';
import { InsightsSkeleton } from '@/components/features/insights/InsightsSkeleton';
import { SiteHeader } from '@/components/features/sites/SiteHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useInsights } from '@/hooks/insights/useInsights';

const PERIOD_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));

export function InsightsScreen() {
  const [dayCount, setDayCount] = useState(7);
  const insightsQuery = useInsights(dayCount);
  return (
    <Screen hasGradient header={<SiteHeader title="Insights" />} onRefresh={insightsQuery.refetch}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
      <QueryState
        query={insightsQuery}
        skeleton={<InsightsSkeleton />}
        errorTitle="Insights didn’t load"
      >
        {(insights) => <InsightsCards key={dayCount} insights={insights} />}
      </QueryState>
    </Screen>
  );
}
