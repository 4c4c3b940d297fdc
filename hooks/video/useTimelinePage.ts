import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { RETENTION_MS, serializeRange, type TimeRange } from '@/lib/video/time-range';

export const TIMELINE_REFRESH_MS = 10 * SECOND_MS;
/** A longer event continues as a new one, so none that starts earlier reaches into a page. */
const MAX_EVENT_DURATION_MS = 6 * MINUTE_MS;

function usePageQueryOptions(page: TimeRange, now: number) {
  const isRecent = page.to > now - MAX_EVENT_DURATION_MS;
  return {
    enabled: useIsScreenVisible() && page.from < now && page.to > now - RETENTION_MS,
    refetchInterval: isRecent && TIMELINE_REFRESH_MS,
    staleTime: TIMELINE_REFRESH_MS,
    gcTime: MINUTE_MS,
    meta: { isPersisted: false },
  };
}

export function usePageCoverage(cameraId: string, page: TimeRange, now: number) {
  const { isGatewayOnline } = useCurrentSite();
  const options = usePageQueryOptions(page, now);
  return useApi().useQuery(
    'get',
    '/cameras/{cameraId}/timeline/coverage',
    { params: { path: { cameraId }, query: serializeRange(page) } },
    { ...options, enabled: options.enabled && isGatewayOnline },
  );
}

export function usePageEvents(cameraId: string, page: TimeRange, now: number) {
  const query = serializeRange({ from: page.from - MAX_EVENT_DURATION_MS, to: page.to });
  return useApi().useQuery(
    'get',
    '/cameras/{cameraId}/timeline/events',
    { params: { path: { cameraId }, query } },
    usePageQueryOptions(page, now),
  );
}
