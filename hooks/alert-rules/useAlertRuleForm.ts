import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';

import { useApi } from '@/hooks/useApi';
import type { AlertRule, AlertRuleInput } from '@/lib/alert-rules/rule';
import { readBody } from '@/lib/api/client';
import { invalidatePaths } from '@/lib/api/query-client';
import { formatCount } from '@/lib/format-count';
import { applyServerErrors } from '@/lib/forms/apply-server-errors';
import { showToast } from '@/lib/stores/toast-store';

interface RuleSubmission {
  values: AlertRuleInput;
  /** The cameras that also get the rule. */
  copyCameraIds: string[];
}

export function useAlertRuleForm({ id, cameraId, ...savedValues }: AlertRule) {
  const { client } = useApi();
  const queryClient = useQueryClient();
  // A newer saved rule replaces a cached one, except in the fields that have been edited.
  const form = useForm<AlertRuleInput>({
    values: savedValues,
    resetOptions: { keepDirtyValues: true },
  });
  const draft = useWatch({ control: form.control, compute: (values: AlertRuleInput) => values });

  async function saveRule({ values, copyCameraIds }: RuleSubmission) {
    const params = { path: { cameraId } };
    await readBody(client.PUT('/cameras/{cameraId}/alert-rule', { params, body: values }));
    if (copyCameraIds.length === 0) return;
    const body = { cameraIds: copyCameraIds };
    await readBody(client.POST('/cameras/{cameraId}/alert-rule/copy', { params, body }));
  }

  const mutation = useMutation({
    mutationFn: saveRule,
    meta: { isErrorHandled: true },
    onError: (error) => applyServerErrors(form, error),
    onSuccess: async (_, { copyCameraIds: { length: copyCount } }) => {
      await invalidatePaths(queryClient, '/sites/{siteId}/alert-rules');
      const copyMessage = `Rules saved and copied to ${formatCount(copyCount, 'camera')}`;
      showToast({ message: copyCount > 0 ? copyMessage : 'Rules saved' });
    },
  });

  function submitAndCopy(copyCameraIds: string[]) {
    return form.handleSubmit((values) => mutation.mutate({ values, copyCameraIds }))();
  }

  return {
    control: form.control,
    draft,
    formError: form.formState.errors.root?.message,
    hasChanges: form.formState.isDirty,
    isSaved: mutation.isSuccess,
    isSaving: mutation.isPending,
    submitAndCopy,
    submitForm: () => submitAndCopy([]),
  };
}

export type AlertRuleForm = ReturnType<typeof useAlertRuleForm>;
