import { useApi } from '@/hooks/useApi';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { MINUTE_MS } from '@/lib/time/durations';

/** A site's cameras. `site:update` refetches them on a change, and the interval renews snapshots. */
export function useCameras(siteId: string) {
  return useApi().useQuery(
    'get',
    '/sites/{siteId}/cameras',
    { params: { path: { siteId } } },
    { refetchInterval: useIsScreenVisible() && MINUTE_MS },
  );
}
