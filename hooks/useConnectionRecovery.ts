import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidatePaths } from '@/lib/api/query-client';

import { useApi } from './useApi';
import { useConnectivity } from './useConnectivity';
import { useIsAppActive } from './useIsAppActive';
import { useRealtimeMessage } from './useRealtimeMessage';

const PROBE_INTERVAL_MS = 5000;

/** Detects that the server or the session is gone or back, and refetches what was missed. */
export function useConnectionRecovery(): void {
  const queryClient = useQueryClient();
  const { isOnline } = useConnectivity();
  const isAppActive = useIsAppActive();
  // GET /me is the probe: the API client records each outcome, and ends the session on a 401.
  const { refetch: probeServer } = useApi().useQuery('get', '/me', undefined, {
    refetchInterval: isOnline ? false : PROBE_INTERVAL_MS,
  });

  useEffect(() => {
    if (!isOnline && isAppActive) void probeServer();
  }, [isOnline, isAppActive, probeServer]);

  // A WebSocket does not expose the status code of a refused handshake.
  useRealtimeMessage('disconnected', () => probeServer({ cancelRefetch: false }));
  useRealtimeMessage('reconnected', () => queryClient.invalidateQueries());
  useRealtimeMessage('org:update', () => invalidatePaths(queryClient, '/me', '/staff'));
}
