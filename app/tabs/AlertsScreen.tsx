import { useState } from 'react';
import { View } from 'react-native';

import { AlertsEmptyState } from '@/components/features/alerts/AlertsEmptyState';
import { CountTiles } from '@/components/features/alerts/CountTiles';
import { DismissAllButton } from '@/components/features/alerts/DismissAllButton';
import { EventFeed } from '@/components/features/alerts/EventFeed';
import { SiteHeader } from '@/components/features/sites/SiteHeader';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { useEventCounts } from '@/hooks/alerts/useEventCounts';
import { useEventList } from '@/hooks/alerts/useEventList';
import { ALERT_FILTERS, DEFAULT_ALERT_FILTER } from '@/lib/alerts/alert-filters';

export function AlertsScreen() {
  const [selectedFilter, setSelectedFilter] = useState(DEFAULT_ALERT_FILTER);
  const list = useEventList(selectedFilter.filter);
  const countsQuery = useEventCounts();
  return (
    <Screen hasGradient isScrollable={false} header={<SiteHeader title="Alerts" />}>
      <EventFeed
        list={list}
        onRefresh={() => Promise.all([list.reloadList(), countsQuery.refetch()])}
        // Under a type filter, Dismiss all would also dismiss alerts that are not listed.
        headingAction={
          !selectedFilter.filter.type && (
            <DismissAllButton unreadCount={countsQuery.data?.unreadCount ?? 0} />
          )
        }
        emptyState={
          <AlertsEmptyState selectedFilter={selectedFilter} onSelectFilter={setSelectedFilter} />
        }
        header={
          <View className="gap-2 px-4">
            <CountTiles counts={countsQuery.data} />
            <ChipRow>
              {ALERT_FILTERS.map((alertFilter) => (
                <Chip
                  key={alertFilter.label}
                  role="radio"
                  label={alertFilter.label}
                  isSelected={alertFilter === selectedFilter}
                  onPress={() => setSelectedFilter(alertFilter)}
                />
              ))}
            </ChipRow>
          </View>
        }
      />
    </Screen>
  );
}
