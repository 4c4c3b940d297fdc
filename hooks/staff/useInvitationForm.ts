import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useApi } from '@/hooks/useApi';
import { invalidatePaths } from '@/lib/api/query-client';
import { applyServerErrors } from '@/lib/forms/apply-server-errors';
import { showToast } from '@/lib/stores/toast-store';
import { invitationSchema } from '@/lib/validation/invitation';

export function useInvitationForm(onSent: () => void) {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: '', role: 'viewer' as const },
  });
  const invitation = useApi().useMutation('post', '/staff', {
    meta: { isErrorHandled: true },
    async onSuccess({ email }) {
      await invalidatePaths(queryClient, '/staff');
      onSent();
      form.reset();
      showToast({ message: `Invitation sent to ${email}` });
    },
    onError: (error) => applyServerErrors(form, error),
  });
  return {
    control: form.control,
    formError: form.formState.errors.root?.message,
    isSubmitting: invitation.isPending,
    submitForm: form.handleSubmit((body) => invitation.mutate({ body })),
  };
}
