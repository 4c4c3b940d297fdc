import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRealtimeClient, useRealtimeMessage } from '@/hooks/useRealtimeMessage';
import { invalidatePaths } from '@/lib/api/query-client';
import { formatSiteChannel } from '@/lib/realtime/channels';

import { useSites } from './useSites';

/** Joins the channel of every site, and keeps the lists of sites, cameras and rules current. */
export function useSiteSubscriptions(): void {
  const queryClient = useQueryClient();
  const realtimeClient = useRealtimeClient();
  const { data: sites } = useSites();

  useEffect(() => {
    realtimeClient.setChannels(sites?.map(({ id }) => formatSiteChannel(id)) ?? []);
  }, [realtimeClient, sites]);

  useRealtimeMessage('site:update', () =>
    invalidatePaths(
      queryClient,
      '/sites',
      '/sites/{siteId}/alert-rules',
      '/sites/{siteId}/cameras',
      '/sites/{siteId}/gateway',
    ),
  );
}
