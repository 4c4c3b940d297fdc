import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';

export function useArmingSchedule() {
  const siteId = useCurrentSite().id;
  return useApi().useQuery('get', '/sites/{siteId}/arming', { params: { path: { siteId } } });
}
