import { useApi } from '@/hooks/useApi';
import type { User } from '@/lib/api/types';

/** Returns the signed-in user, or undefined until it has loaded. */
export function useCurrentUser(): User | undefined {
  return useApi().useQuery('get', '/me').data;
}
