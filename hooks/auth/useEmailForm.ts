import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { useApi } from '@/hooks/useApi';
import { applyServerErrors } from '@/lib/forms/apply-server-errors';
import { emailFormSchema, emailSchema } from '@/lib/validation/sign-in';

/** The first step of sign-in: requests a code for the entered address. */
export function useEmailForm(onCodeSent: (email: string) => void) {
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });
  const email = useWatch({ control: form.control, name: 'email' });
  const codeRequest = useApi().useMutation('post', '/auth/code/request', {
    meta: { isErrorHandled: true },
    onError: (error) => applyServerErrors(form, error),
  });
  return {
    control: form.control,
    formError: form.formState.errors.root?.message,
    isEmailValid: emailSchema.safeParse(email).success,
    isSubmitting: codeRequest.isPending,
    submitForm: form.handleSubmit((body) =>
      codeRequest.mutate({ body }, { onSuccess: () => onCodeSent(body.email) }),
    ),
  };
}
