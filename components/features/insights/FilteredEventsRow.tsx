import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenCountedEvents } from '@/hooks/insights/useOpenCountedEvents';
import { formatCount } from '@/lib/format-count';
import type { Insights } from '@/lib/insights/insights-types';

export function FilteredEventsRow({ insights }: { insights: Insights }) {
  const openEvents = useOpenCountedEvents(insights);
  return (
    <ListRow
      leading={<IconDisc icon="ai" tone="success" size={40} />}
      title={`AI filtered out ${formatCount(insights.rejectedCount, 'event')}`}
      subtitle="Animals and false alarms, left out of alerts and charts"
      onPress={() => openEvents('Filtered out by AI', { scope: 'rejected' })}
    />
  );
}
