import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';
import { readBody, type Api } from '@/lib/api/client';
import { invalidatePaths } from '@/lib/api/query-client';
import type { ArmingSchedule, Schemas } from '@/lib/api/types';
import type { WeeklySlot } from '@/lib/arming/weekly-periods';

type ArmingRequest<Input> = (
  client: Api['client'],
  path: { siteId: string },
  input: Input,
) => Promise<{ data?: ArmingSchedule; response: Response }>;

/** Every arming route answers with the whole schedule, which replaces the cached one. */
function useArmingMutation<Input = void>(
  sendRequest: ArmingRequest<Input>,
  meta?: { isErrorHandled: boolean },
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = { siteId: useCurrentSite().id };
  const { queryKey } = api.queryOptions('get', '/sites/{siteId}/arming', { params: { path } });
  return useMutation({
    meta,
    mutationFn: (input: Input) => readBody(sendRequest(api.client, path, input)),
    onSuccess: (schedule) => {
      queryClient.setQueryData(queryKey, schedule);
      void invalidatePaths(queryClient, '/sites');
    },
  });
}

export function useReplaceSlots() {
  return useArmingMutation((client, path, slots: WeeklySlot[]) =>
    client.PUT('/sites/{siteId}/arming/slots', { params: { path }, body: { slots } }),
  );
}

export function useStartOverride() {
  return useArmingMutation((client, path, body: Schemas['ArmingOverrideInput']) =>
    client.POST('/sites/{siteId}/arming/override', { params: { path }, body }),
  );
}

export function useEndOverride() {
  return useArmingMutation((client, path) =>
    client.DELETE('/sites/{siteId}/arming/override', { params: { path } }),
  );
}

/** Adds an exception if `exceptionId` is undefined. The caller shows any error. */
export function useSaveException(exceptionId: string | undefined) {
  return useArmingMutation(
    (client, path, body: Schemas['ArmingExceptionInput']) =>
      exceptionId === undefined
        ? client.POST('/sites/{siteId}/arming/exceptions', { params: { path }, body })
        : client.PUT('/sites/{siteId}/arming/exceptions/{exceptionId}', {
            params: { path: { ...path, exceptionId } },
            body,
          }),
    { isErrorHandled: true },
  );
}

export function useDeleteException() {
  return useArmingMutation((client, path, exceptionId: string) =>
    client.DELETE('/sites/{siteId}/arming/exceptions/{exceptionId}', {
      params: { path: { ...path, exceptionId } },
    }),
  );
}
