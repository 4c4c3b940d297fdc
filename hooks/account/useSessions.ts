import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { invalidatePaths } from '@/lib/api/query-client';
import { endSession } from '@/lib/auth/session';
import { showToast } from '@/lib/stores/toast-store';

export function useSessions() {
  return useApi().useQuery('get', '/sessions', {}, { staleTime: 0 });
}

export function useEndOtherSession() {
  const queryClient = useQueryClient();
  return useApi().useMutation('delete', '/sessions/{sessionId}', {
    onSuccess: () => showToast({ message: 'Device signed out' }),
    onSettled: () => invalidatePaths(queryClient, '/sessions'),
  });
}

export function useEndAllSessions() {
  const services = useServices();
  return useApi().useMutation('delete', '/sessions', { onSuccess: () => endSession(services) });
}
