import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';

import { usePushPermission } from './usePushPermission';

/**
 * Gives the server this phone's token while notifications are allowed, and withdraws it otherwise,
 * so that the staff list shows who can be reached. The query's data is the token, or null.
 */
export function usePushRegistration() {
  const { client } = useApi();
  const { push } = useServices();
  const { permission } = usePushPermission();

  async function updateRegistration(): Promise<string | null> {
    if (permission !== 'granted') {
      await client.DELETE('/me/push-device');
      return null;
    }
    const token = await push.getToken();
    await client.PUT('/me/push-device', { body: { platform: push.platform, token } });
    return token;
  }

  return useQuery({
    queryKey: ['pushRegistration', permission],
    queryFn: updateRegistration,
    enabled: permission !== undefined,
    staleTime: HOUR_MS,
    // A cached result must not skip the request when the permission changes back.
    gcTime: 0,
    refetchInterval: ({ state }) => state.status === 'error' && MINUTE_MS,
    meta: { isPersisted: false },
  });
}
