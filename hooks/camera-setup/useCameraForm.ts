import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { applyServerErrors } from '@/lib/forms/apply-server-errors';

interface CameraFormOptions<Input, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  sendRequest: (values: Output) => Promise<Result>;
  onSuccess?: (result: Result) => unknown;
}

/** A form that sends one request, and shows the server's errors beside its fields. */
export function useCameraForm<Input extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  sendRequest,
  onSuccess,
}: CameraFormOptions<Input, Output, Result>) {
  const methods = useForm({ resolver: zodResolver(schema), defaultValues });
  const mutation = useMutation({
    mutationFn: sendRequest,
    // The variables can hold a camera password.
    gcTime: 0,
    meta: { isErrorHandled: true },
    onError: (error) => applyServerErrors(methods, error),
    onSuccess,
  });
  return {
    methods,
    formError: methods.formState.errors.root?.message,
    hasChanges: methods.formState.isDirty,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    submitForm: methods.handleSubmit((values) => {
      if (!mutation.isPending) mutation.mutate(values);
    }),
  };
}
