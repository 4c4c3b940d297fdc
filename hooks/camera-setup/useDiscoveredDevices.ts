import { useApi } from '@/hooks/useApi';

/** Has the gateway search the site's network. */
export function useDiscoveredDevices(siteId: string) {
  return useApi().useQuery(
    'get',
    '/sites/{siteId}/devices',
    { params: { path: { siteId } } },
    { gcTime: 0, meta: { isPersisted: false } },
  );
}
