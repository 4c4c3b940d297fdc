import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';
import { readBody } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import type { SearchQuery } from '@/lib/search/search-types';

const HISTORY_PATH = '/sites/{siteId}/search/history';

type HistoryPages = InfiniteData<Schemas['SearchHistoryPage'], string | null>;

const EMPTY_HISTORY: HistoryPages = {
  pages: [{ searches: [], nextCursor: null }],
  pageParams: [null],
};

function listOldestFirst({ pages }: HistoryPages): SearchQuery[] {
  return pages.flatMap(({ searches }) => searches).reverse();
}

function prependSearch(history: HistoryPages, search: SearchQuery): HistoryPages {
  const pages = history.pages.map((page, index) => {
    const otherSearches = page.searches.filter(({ id }) => id !== search.id);
    return { ...page, searches: index === 0 ? [search, ...otherSearches] : otherSearches };
  });
  return { ...history, pages };
}

export type SearchHistory = ReturnType<typeof useSearchHistory>;

/** The user's past searches of the current site. `query.data` is oldest first. */
export function useSearchHistory() {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { siteId: useCurrentSite().id };
  const queryKey = ['get', HISTORY_PATH, path];

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      readBody(
        api.client.GET(HISTORY_PATH, {
          params: { path, query: { cursor: pageParam ?? undefined } },
          signal,
        }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listOldestFirst,
  });

  async function updateHistory(update: (history: HistoryPages) => HistoryPages) {
    const wasLoaded = queryClient.getQueryData(queryKey) !== undefined;
    // A response that is on its way would undo the update.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<HistoryPages>(queryKey, (history = EMPTY_HISTORY) => update(history));
    if (!wasLoaded) void queryClient.invalidateQueries({ queryKey });
  }

  const clearMutation = api.useMutation('delete', HISTORY_PATH, {
    onSuccess: () => updateHistory(() => EMPTY_HISTORY),
  });

  return {
    query,
    addSearch: (search: SearchQuery) => updateHistory((history) => prependSearch(history, search)),
    clearHistory: (onSuccess: () => void) =>
      clearMutation.mutate({ params: { path } }, { onSuccess }),
    isClearing: clearMutation.isPending,
  };
}
