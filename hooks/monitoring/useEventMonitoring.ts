import { useApi } from '@/hooks/useApi';

/** What the monitoring center did about an event. */
export function useEventMonitoring(eventId: string) {
  return useApi().useQuery('get', '/events/{eventId}/monitoring', {
    params: { path: { eventId } },
  });
}
