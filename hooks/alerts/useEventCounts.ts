import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';

export function useEventCounts() {
  const siteId = useCurrentSite().id;
  return useApi().useQuery('get', '/sites/{siteId}/events/counts', {
    params: { path: { siteId } },
  });
}
