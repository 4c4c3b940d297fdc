import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSites } from '@/hooks/sites/useSites';
import { useRealtimeMessage } from '@/hooks/useRealtimeMessage';
import { invalidatePaths } from '@/lib/api/query-client';
import { DAY_MS, SECOND_MS } from '@/lib/time/durations';

/** Limits the request rate while the phone's clock is ahead of the server's. */
const MIN_REFETCH_DELAY_MS = 5 * SECOND_MS;
/** setTimeout fires at once for a delay of more than 24 days. */
const MAX_REFETCH_DELAY_MS = DAY_MS;

/** Refetches the armed state when someone edits a schedule, and at each scheduled change. */
export function useArmingSubscriptions(): void {
  const queryClient = useQueryClient();
  const { data: sites = [], dataUpdatedAt } = useSites();
  const nextChangeAt = Math.min(
    ...sites.map(({ armedChangesAt }) => (armedChangesAt ? Date.parse(armedChangesAt) : Infinity)),
  );

  useRealtimeMessage('site:update', () => invalidatePaths(queryClient, '/sites/{siteId}/arming'));

  useEffect(() => {
    const delayMs = Math.max(nextChangeAt - Date.now(), MIN_REFETCH_DELAY_MS);
    const timer = setTimeout(
      () => invalidatePaths(queryClient, '/sites', '/sites/{siteId}/arming'),
      Math.min(delayMs, MAX_REFETCH_DELAY_MS),
    );
    return () => clearTimeout(timer);
  }, [queryClient, nextChangeAt, dataUpdatedAt]);
}
