import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { invalidatePaths } from '@/lib/api/query-client';
import { storeLatestRevision } from '@/lib/api/store-latest-revision';
import type { Dispatch } from '@/lib/api/types';

import { useDispatches } from './useDispatches';

const PATH = '/dispatches/{dispatchId}';
/** A dead socket is noticed too late for someone who waits for an operator. */
const POLL_INTERVAL_MS = 5000;

/** Until it has loaded, or offline, the dispatch comes from the site's list. */
export function useDispatch(siteId: string, dispatchId: string) {
  const listedDispatch = useDispatches(siteId).data?.find(({ id }) => id === dispatchId);
  const { data, error, refetch } = useApi().useQuery(
    'get',
    PATH,
    { params: { path: { dispatchId } } },
    {
      refetchInterval: ({ state }) => state.data?.state === 'requested' && POLL_INTERVAL_MS,
    },
  );
  return { data: data ?? listedDispatch, error, refetch };
}

/** Returns a function that applies a changed dispatch to every query that shows it. */
export function useStoreDispatch() {
  const api = useApi();
  const queryClient = useQueryClient();
  return (dispatch: Dispatch) => {
    const { queryKey } = api.queryOptions('get', PATH, {
      params: { path: { dispatchId: dispatch.id } },
    });
    void invalidatePaths(queryClient, '/sites/{siteId}/dispatches', '/events/{eventId}/monitoring');
    return storeLatestRevision(queryClient, queryKey, dispatch);
  };
}
