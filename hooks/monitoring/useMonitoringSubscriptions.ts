import { useQueryClient } from '@tanstack/react-query';

import { useRealtimeMessage } from '@/hooks/useRealtimeMessage';
import { invalidatePaths } from '@/lib/api/query-client';

import { useStoreMonitoring } from './useMonitoring';

export function useMonitoringSubscriptions(): void {
  const queryClient = useQueryClient();
  const storeMonitoring = useStoreMonitoring();
  useRealtimeMessage('monitoring:update', ({ monitoring }) => storeMonitoring(monitoring));
  useRealtimeMessage('operator:update', () =>
    invalidatePaths(queryClient, '/events/{eventId}/monitoring'),
  );
}
