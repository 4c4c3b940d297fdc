import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';
import { useRealtimeClient } from '@/hooks/useRealtimeMessage';
import type { EventFilter } from '@/lib/alerts/event-filter';
import { truncateForStorage } from '@/lib/alerts/event-list';
import { createEventListLoader, type EventListLoader } from '@/lib/alerts/event-list-loader';

/** A paged list of the selected site's events, which socket messages keep current. */
export function useEventList(filter: EventFilter) {
  const site = useCurrentSite();
  const api = useApi();
  const queryClient = useQueryClient();
  const realtimeClient = useRealtimeClient();
  const loader = createEventListLoader({ api, queryClient, realtimeClient, site, filter });

  const query = useQuery({
    queryKey: loader.queryKey,
    queryFn: ({ signal }) => loader.loadList(signal),
    // A list that was not on screen during a reconnect must catch up when it is shown again.
    staleTime: 0,
    // Structural sharing compares by index, so an insertion would give every event a new identity.
    structuralSharing: false,
    meta: { prepareForStorage: truncateForStorage },
  });
  const nextPage = useMutation({
    mutationFn: (pageLoader: EventListLoader) => pageLoader.loadNextPage(),
    meta: { isErrorHandled: true },
  });
  const hasMore = Boolean(query.data?.nextPage);

  return {
    filter,
    events: query.data?.events,
    error: query.error,
    hasMore,
    isLoadingMore: nextPage.isPending,
    loadMore: () => {
      if (hasMore && !nextPage.isPending) nextPage.mutate(loader);
    },
    reloadList: loader.reloadList,
  };
}

export type EventListState = ReturnType<typeof useEventList>;
