import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryState } from '@/components/ui/QueryState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { useDispatches } from '@/hooks/dispatch/useDispatches';
import { useRefreshControl } from '@/hooks/useRefreshControl';

import { DispatchRow } from './DispatchRow';

export function DispatchList({ query }: { query: ReturnType<typeof useDispatches> }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);
  const loadNextPage = () => void query.fetchNextPage({ cancelRefetch: false });

  return (
    <QueryState query={query} skeleton={<ListSkeleton />} errorTitle="Help requests didn’t load">
      {(dispatches) =>
        dispatches.length === 0 ? (
          <EmptyState
            icon="police"
            title="No help requests"
            message="To ask for police, fire or medical help, open an alert or a camera and tap Request help."
          />
        ) : (
          <FlashList
            data={dispatches}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <DispatchRow dispatch={item} className="mb-2" />}
            maintainVisibleContentPosition={{ disabled: true }}
            refreshControl={refreshControl}
            onEndReached={query.hasNextPage ? loadNextPage : null}
            ListFooterComponent={<NextPageButton label="Show older requests" query={query} />}
            contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: insets.bottom + 16 }}
          />
        )
      }
    </QueryState>
  );
}
