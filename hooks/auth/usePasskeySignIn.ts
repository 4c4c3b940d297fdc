import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { readBody } from '@/lib/api/client';
import { startSession } from '@/lib/auth/session';

export function usePasskeySignIn() {
  const services = useServices();
  const { client } = useApi();
  return useMutation({
    meta: { isErrorHandled: true },
    async mutationFn() {
      const { challengeId, options } = await readBody(
        client.POST('/auth/code/request', { body: { method: 'passkey' } }),
      );
      const credential = await services.passkeys.getCredential(options);
      if (credential === null) return;
      const body = { passkey: { challengeId, credential }, deviceName: services.deviceName };
      const { token } = await readBody(client.POST('/auth/code/verify', { body }));
      await startSession(services, token);
    },
  });
}
