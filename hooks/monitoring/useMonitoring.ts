import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { storeLatestRevision } from '@/lib/api/store-latest-revision';
import type { MonitoringSetting } from '@/lib/api/types';

const PATH = '/sites/{siteId}/monitoring';

export function useMonitoring(siteId: string) {
  return useApi().useQuery('get', PATH, { params: { path: { siteId } } });
}

/** Returns a function that caches a changed setting. */
export function useStoreMonitoring() {
  const api = useApi();
  const queryClient = useQueryClient();
  return (setting: MonitoringSetting) => {
    const { queryKey } = api.queryOptions('get', PATH, {
      params: { path: { siteId: setting.siteId } },
    });
    return storeLatestRevision(queryClient, queryKey, setting);
  };
}
