import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showToast } from '@/lib/stores/toast-store';
import { DAY_MS, SECOND_MS } from '@/lib/time/durations';

import { getErrorMessage, hasErrorCode } from './errors';
import type { paths } from './schema';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** False keeps the query out of the offline cache. */
      isPersisted?: boolean;
      /** Reduces the query's data to what the offline cache keeps. */
      prepareForStorage?(data: unknown): unknown;
    };
    mutationMeta: {
      /** True if the caller shows the error. Otherwise a failed mutation shows a toast. */
      isErrorHandled?: boolean;
    };
  }
}

/** Marks every cached GET of `apiPaths` as stale, whatever its parameters, and refetches those in use. */
export async function invalidatePaths(
  queryClient: QueryClient,
  ...apiPaths: (keyof paths)[]
): Promise<void> {
  await Promise.all(
    apiPaths.map((path) => queryClient.invalidateQueries({ queryKey: ['get', path] })),
  );
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // With networkMode 'always', an offline request fails at once. It is never queued for later.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: 30 * SECOND_MS,
        gcTime: DAY_MS,
        refetchOnReconnect: 'always',
        retry: false,
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.isErrorHandled)
          showToast({ tone: 'danger', message: getErrorMessage(error) });
        // The cached role is out of date if the app offered an action that the server forbids.
        if (hasErrorCode(error, 'forbidden')) void invalidatePaths(queryClient, '/me');
      },
    }),
  });
  return queryClient;
}
