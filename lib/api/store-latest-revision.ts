import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Caches `data` unless the cached copy is newer. Replies and socket messages arrive in any order. */
export async function storeLatestRevision<Data extends { revision: number }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: Data,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<Data>(queryKey, (cached) =>
    cached && cached.revision > data.revision ? cached : data,
  );
}
