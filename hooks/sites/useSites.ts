import { useApi } from '@/hooks/useApi';

export function useSites() {
  return useApi().useQuery('get', '/sites');
}
