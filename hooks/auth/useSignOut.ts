import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { endSession } from '@/lib/auth/session';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Ends the session on the server, and on this phone even if the server cannot be reached. */
export function useSignOut() {
  const services = useServices();
  const mutation = useApi().useMutation('post', '/auth/sign-out', {
    meta: { isErrorHandled: true },
    onSettled: () => endSession(services),
  });
  return {
    signOut: () => mutation.mutate({ signal: AbortSignal.timeout(SIGN_OUT_TIMEOUT_MS) }),
    isSigningOut: mutation.isPending,
  };
}
