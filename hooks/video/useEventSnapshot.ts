import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { readBody } from '@/lib/api/client';
import type { SiteEvent } from '@/lib/api/types';

const SNAPSHOT_PATH = '/events/{eventId}/snapshot';

/** Loads again when a better view replaces the event's snapshot. */
export function useEventSnapshot({ id, snapshotAt, clipExpired }: SiteEvent) {
  const { client } = useApi();
  return useQuery({
    queryKey: ['get', SNAPSHOT_PATH, id, snapshotAt],
    queryFn: ({ signal }) =>
      readBody(client.GET(SNAPSHOT_PATH, { params: { path: { eventId: id } }, signal })),
    enabled: snapshotAt !== null && !clipExpired,
    placeholderData: keepPreviousData,
  }).data;
}
