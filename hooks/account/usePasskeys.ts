import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { readBody } from '@/lib/api/client';
import { invalidatePaths } from '@/lib/api/query-client';
import { showToast } from '@/lib/stores/toast-store';

export function usePasskeys(isEnabled = true) {
  return useApi().useQuery('get', '/passkeys', {}, { enabled: isEnabled });
}

export function useAddPasskey() {
  const { passkeys, deviceName } = useServices();
  const { client } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await readBody(client.POST('/passkey-challenges'));
      const credential = await passkeys.createCredential(options);
      if (credential === null) return;
      await client.POST('/passkeys', {
        body: { passkey: { challengeId, credential }, deviceName },
      });
      await invalidatePaths(queryClient, '/passkeys');
      showToast({ message: 'Passkey added' });
    },
  });
}

export function useRemovePasskey() {
  const queryClient = useQueryClient();
  return useApi().useMutation('delete', '/passkeys/{passkeyId}', {
    onSuccess: () => showToast({ message: 'Passkey removed' }),
    onSettled: () => invalidatePaths(queryClient, '/passkeys'),
  });
}
