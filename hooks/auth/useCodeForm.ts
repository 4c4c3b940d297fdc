import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { startSession } from '@/lib/auth/session';
import { applyServerErrors } from '@/lib/forms/apply-server-errors';
import { setPasskeyOfferPending } from '@/lib/stores/passkey-offer-store';
import { codeFormSchema, signInCodeSchema } from '@/lib/validation/sign-in';

/** The second step of sign-in: exchanges the code for a session. The sixth digit submits it. */
export function useCodeForm(email: string) {
  const services = useServices();
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const verification = useApi().useMutation('post', '/auth/code/verify', {
    meta: { isErrorHandled: true },
    onSuccess({ token }) {
      setPasskeyOfferPending(true);
      return startSession(services, token);
    },
    onError: (error) => applyServerErrors(form, error),
  });
  const submitForm = form.handleSubmit(({ code }) => {
    if (!verification.isPending)
      verification.mutate({ body: { email, code, deviceName: services.deviceName } });
  });

  const completeCode = signInCodeSchema.safeParse(
    useWatch({ control: form.control, name: 'code' }),
  ).data;
  const submitCompleteCode = useEffectEvent(() => void submitForm());
  useEffect(() => {
    if (completeCode !== undefined) submitCompleteCode();
  }, [completeCode]);

  return {
    control: form.control,
    formError: form.formState.errors.root?.message,
    isSubmitting: verification.isPending,
    submitForm,
  };
}
