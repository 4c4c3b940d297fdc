import { useApi } from '@/hooks/useApi';

import { useStoreDispatch } from './useDispatch';

export function useCancelDispatch() {
  return useApi().useMutation('post', '/dispatches/{dispatchId}/cancel', {
    meta: { isErrorHandled: true },
    onSuccess: useStoreDispatch(),
  });
}
