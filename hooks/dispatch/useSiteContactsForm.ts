import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useApi } from '@/hooks/useApi';
import { invalidatePaths } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import { applyServerErrors } from '@/lib/forms/apply-server-errors';
import { showToast } from '@/lib/stores/toast-store';
import { siteContactsSchema, toSiteContactsValues } from '@/lib/validation/site-contacts';

const PATH = '/sites/{siteId}/contacts';

/** Newer `contacts` replace the values of the fields that the user has not edited. */
export function useSiteContactsForm(siteId: string, contacts: Schemas['SiteContacts'] | undefined) {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(siteContactsSchema),
    values: contacts && toSiteContactsValues(contacts),
    resetOptions: { keepDirtyValues: true },
  });
  const mutation = useApi().useMutation('put', PATH, {
    meta: { isErrorHandled: true },
    onError: (error) => applyServerErrors(form, error),
    onSuccess: async () => {
      await invalidatePaths(queryClient, PATH);
      showToast({ message: 'Emergency contacts saved' });
    },
  });

  return {
    control: form.control,
    formError: form.formState.errors.root?.message,
    hasChanges: Object.keys(form.formState.dirtyFields).length > 0,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    submitForm: form.handleSubmit((body) =>
      mutation.mutate({ params: { path: { siteId } }, body }),
    ),
  };
}

export type SiteContactsForm = ReturnType<typeof useSiteContactsForm>;
