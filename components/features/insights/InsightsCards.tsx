import { EmptyState } from '@/components/ui/EmptyState';
import type { Insights } from '@/lib/insights/insights-types';

import { BusiestHoursCard } from './BusiestHoursCard';
import { DailyEventsCard } from './DailyEventsCard';
import { FilteredEventsRow } from './FilteredEventsRow';
import { TopCamerasCard } from './TopCamerasCard';

export function InsightsCards({ insights }: { insights: Insights }) {
  if (insights.eventCount === 0) {
    return (
      <>
        <EmptyState
          icon="insights"
          title={`No activity in ${insights.days.length} days`}
          message="Trends appear here once your cameras see people or vehicles."
        />
        {insights.rejectedCount > 0 && <FilteredEventsRow insights={insights} />}
      </>
    );
  }
  return (
    <>
      <DailyEventsCard insights={insights} />
      <BusiestHoursCard insights={insights} />
      <TopCamerasCard insights={insights} />
      <FilteredEventsRow insights={insights} />
    </>
  );
}
