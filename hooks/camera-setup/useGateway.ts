import { useApi } from '@/hooks/useApi';

/** For a site that has a gateway. `site:update` refetches it. */
export function useGateway(siteId: string) {
  return useApi().useQuery('get', '/sites/{siteId}/gateway', { params: { path: { siteId } } });
}
