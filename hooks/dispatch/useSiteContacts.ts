import { useApi } from '@/hooks/useApi';

export function useSiteContacts(siteId: string | null) {
  return useApi().useQuery(
    'get',
    '/sites/{siteId}/contacts',
    { params: { path: { siteId: siteId ?? '' } } },
    { enabled: siteId !== null },
  );
}
