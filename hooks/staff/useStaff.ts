import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { invalidatePaths } from '@/lib/api/query-client';
import type { Role } from '@/lib/api/types';
import { showToast } from '@/lib/stores/toast-store';

export function useStaff() {
  return useApi().useQuery('get', '/staff', {}, { staleTime: 0 });
}

export function useStaffActions(userId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { userId } };
  const createOptions = (message: string) => ({
    onSuccess: () => showToast({ message }),
    onSettled: () => invalidatePaths(queryClient, '/staff', '/me'),
  });
  const roleChange = api.useMutation('patch', '/staff/{userId}', createOptions('Role changed'));
  const resend = api.useMutation(
    'post',
    '/staff/{userId}/invitation',
    createOptions('Invitation sent again'),
  );
  const removal = api.useMutation('delete', '/staff/{userId}', createOptions('Access removed'));
  return {
    changeRole: (role: Role) => roleChange.mutate({ params, body: { role } }),
    isChangingRole: roleChange.isPending,
    resendInvitation: () => resend.mutate({ params }),
    isResending: resend.isPending,
    removeMember: () => removal.mutate({ params }),
    isRemoving: removal.isPending,
  };
}
