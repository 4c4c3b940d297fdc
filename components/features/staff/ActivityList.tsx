import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconDisc } from '@/components/ui/IconDisc';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryState } from '@/components/ui/QueryState';
import { RowSkeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSites } from '@/hooks/sites/useSites';
import { useActivityLog } from '@/hooks/staff/useActivityLog';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useNow } from '@/hooks/useNow';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { Schemas } from '@/lib/api/types';
import { ACTIVITY_ACTIONS } from '@/lib/staff/activity-actions';
import { formatAge, MINUTE_MS } from '@/lib/time/durations';
import { formatSiteDateTime } from '@/lib/time/site-time';

function ActivityRow({ entry }: { entry: Schemas['ActivityEntry'] }) {
  const { label, icon, tone } = ACTIVITY_ACTIONS[entry.action];
  const now = useNow(MINUTE_MS);
  const sites = useSites().data ?? [];
  const site = sites.find(({ id }) => id === entry.siteId);
  // An entry without a site, such as a sign-in, is shown in the first site's time.
  const timeZone = (site ?? sites[0])?.timeZone;
  const details = [...new Set([entry.subject, site?.name])].filter(Boolean).join(' · ');
  return (
    <View accessible className="flex-row gap-3 border-b border-border py-3">
      <IconDisc icon={icon} tone={tone} size={36} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label">{label}</Text>
          <Text variant="caption" color="muted" isTabular>
            {timeZone
              ? formatSiteDateTime(entry.createdAt, timeZone, now)
              : formatAge(entry.createdAt, now)}
          </Text>
        </View>
        {details !== '' && <Text color="neutral">{details}</Text>}
        <Text variant="caption" color="muted">
          {entry.actorKind === 'operator' ? 'By operator' : 'By'} {entry.actorName}
        </Text>
      </View>
    </View>
  );
}

function ActivitySkeleton() {
  return (
    <SkeletonGroup className="gap-0">
      {[0, 1, 2, 3, 4, 5].map((index) => (
        <RowSkeleton key={index} className="border-b border-border py-4" />
      ))}
    </SkeletonGroup>
  );
}

export function ActivityList() {
  const bottomInset = useBottomInset();
  const activityQuery = useActivityLog();
  const { data: entries, hasNextPage, isFetching, fetchNextPage } = activityQuery;
  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <ActivityRow entry={item} />}
      contentContainerStyle={{ paddingHorizontal: 16 }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useRefreshControl(activityQuery.refetch)}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListEmptyComponent={
        <QueryState
          query={activityQuery}
          skeleton={<ActivitySkeleton />}
          errorTitle="Activity didn’t load"
        >
          {() => (
            <EmptyState
              icon="activityLog"
              title="No activity yet"
              message="Sign-ins, video views and changes appear here."
            />
          )}
        </QueryState>
      }
      ListFooterComponent={
        <View className="pb-4 pt-2" style={{ marginBottom: bottomInset }}>
          <NextPageButton label="Show older entries" query={activityQuery} />
        </View>
      }
    />
  );
}
