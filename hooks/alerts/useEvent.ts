import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { fetchEvent, getEventKey, selectLatestVersion } from '@/lib/alerts/event-cache';

/** One event, which socket messages keep current. */
export function useEvent(eventId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getEventKey(eventId),
    queryFn: async ({ client, queryKey }) => {
      const event = await fetchEvent(api, eventId);
      return selectLatestVersion(client.getQueryData(queryKey), event);
    },
    staleTime: 0,
  });
}
