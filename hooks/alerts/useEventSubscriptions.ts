import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useRealtimeMessage } from '@/hooks/useRealtimeMessage';
import { cacheEventChange, catchUpSiteEvents, refetchEventCounts } from '@/lib/alerts/event-cache';
import type { SiteEvent } from '@/lib/api/types';
import { parseSiteChannel } from '@/lib/realtime/channels';

/** A burst of changes within this time causes one refetch of the counts. */
const COUNT_REFETCH_DELAY_MS = 1000;

/** Applies the socket's event messages to the cached lists, events and counts. */
export function useEventSubscriptions(): void {
  const queryClient = useQueryClient();
  const [areCountsStale, setAreCountsStale] = useState(false);

  useEffect(() => {
    if (!areCountsStale) return;
    const timer = setTimeout(() => {
      setAreCountsStale(false);
      void refetchEventCounts(queryClient);
    }, COUNT_REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [areCountsStale, queryClient]);

  function handleEventMessage({ event }: { event: SiteEvent }) {
    cacheEventChange(queryClient, event);
    setAreCountsStale(true);
  }

  useRealtimeMessage('event:new', handleEventMessage);
  useRealtimeMessage('event:verified', handleEventMessage);
  useRealtimeMessage('event:update', handleEventMessage);
  useRealtimeMessage('event:bulk_update', ({ siteId }) => {
    void catchUpSiteEvents(queryClient, siteId);
    setAreCountsStale(true);
  });
  useRealtimeMessage('joined', ({ channel }) =>
    catchUpSiteEvents(queryClient, parseSiteChannel(channel)),
  );
}
