import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CompactText } from '@/components/ui/CompactText';
import { QueryState } from '@/components/ui/QueryState';
import { RowEntrance } from '@/components/ui/RowEntrance';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { EventListState } from '@/hooks/alerts/useEventList';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useNow } from '@/hooks/useNow';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { insertDayHeadings, type DayHeading } from '@/lib/alerts/day-headings';
import { MINUTE_MS } from '@/lib/time/durations';
import { formatSiteDay, formatZoneAbbreviation } from '@/lib/time/site-time';

import { EventListSkeleton } from './EventCard';
import { EventRow } from './EventRow';

function DayHeadingRow({ heading, action }: { heading: DayHeading; action: ReactNode }) {
  const { timeZone } = useCurrentSite();
  const day = formatSiteDay(heading.startedAt, timeZone, useNow(MINUTE_MS));
  return (
    <View className="min-h-9 flex-row items-center justify-between pl-4 pr-2">
      <CompactText>
        <SectionLabel
          label={`${day} · ${formatZoneAbbreviation(heading.startedAt, timeZone)}`}
          className="shrink"
        />
        {heading.isFirst && action}
      </CompactText>
    </View>
  );
}

interface EventFeedProps {
  list: EventListState;
  emptyState: ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Shown beside the first day heading. */
  headingAction?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A paged list of events under day headings, with its loading, empty and error states. */
export function EventFeed({
  list,
  emptyState,
  header,
  headingAction,
  onRefresh = list.reloadList,
}: EventFeedProps) {
  const { timeZone } = useCurrentSite();
  const bottomInset = useBottomInset();
  const items = useMemo(
    () => insertDayHeadings(list.events ?? [], timeZone),
    [list.events, timeZone],
  );
  // FlashList keeps the first visible key in place, which must not carry over to another filter.
  const keyPrefix = JSON.stringify(list.filter);
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => keyPrefix + id}
      getItemType={({ type }) => (type === 'heading' ? 'heading' : 'event')}
      renderItem={({ item, index }) =>
        item.type === 'heading' ? (
          <DayHeadingRow heading={item} action={headingAction} />
        ) : (
          <RowEntrance index={index}>
            <EventRow event={item} timeZone={timeZone} />
          </RowEntrance>
        )
      }
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 40 }}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState
          query={{ data: list.events, error: list.error, refetch: onRefresh }}
          skeleton={<EventListSkeleton />}
          errorTitle="Alerts didn’t load"
        >
          {() => !list.hasMore && emptyState}
        </QueryState>
      }
      ListFooterComponent={
        <View className="px-4 pb-4" style={{ marginBottom: bottomInset }}>
          {list.hasMore && (
            <Button
              label="Show older"
              variant="ghost"
              size="small"
              isLoading={list.isLoadingMore}
              onPress={list.loadMore}
            />
          )}
        </View>
      }
    />
  );
}
