import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { readBody } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { playHaptic } from '@/lib/haptics';

import { useStoreDispatch } from './useDispatch';

const REQUEST_TIMEOUT_MS = 10_000;

/** Sends a request for responders once. It is never queued, and only the user retries it. */
export function useRequestDispatch() {
  const { client } = useApi();
  const storeDispatch = useStoreDispatch();

  function sendRequest(body: Schemas['DispatchRequest']) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    return readBody(client.POST('/dispatches', { body, signal: controller.signal })).finally(() =>
      clearTimeout(timer),
    );
  }

  return useMutation({
    mutationFn: sendRequest,
    meta: { isErrorHandled: true },
    onError: () => playHaptic('error'),
    onSuccess: (dispatch) => {
      playHaptic('success');
      return storeDispatch(dispatch);
    },
  });
}
