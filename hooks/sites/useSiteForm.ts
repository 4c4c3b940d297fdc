import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useForm } from 'react-hook-form';

import { useApi } from '@/hooks/useApi';
import { readBody } from '@/lib/api/client';
import type { Site } from '@/lib/api/types';
import { applyServerErrors } from '@/lib/forms/apply-server-errors';
import { DEFAULT_BUSINESS_HOURS } from '@/lib/sites/business-hours';
import { showToast } from '@/lib/stores/toast-store';
import { existingSiteSchema, newSiteSchema, type SiteFormValues } from '@/lib/validation/site';

const FALLBACK_TIME_ZONE = 'America/New_York';

function getInitialValues(site: Site | undefined): SiteFormValues {
  return {
    name: site?.name ?? '',
    address: site?.address ?? '',
    timeZone: site?.timeZone ?? getCalendars()[0].timeZone ?? FALLBACK_TIME_ZONE,
    businessHours: site?.businessHours ?? DEFAULT_BUSINESS_HOURS,
    pairingCode: '',
  };
}

/** The form that edits `site`, or that adds a site if there is none. */
export function useSiteForm(site?: Site) {
  const { client } = useApi();
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(site ? existingSiteSchema : newSiteSchema),
    defaultValues: getInitialValues(site),
  });

  function saveSite(values: SiteFormValues): Promise<Site> {
    const body = { ...values, pairingCode: values.pairingCode || undefined };
    if (!site) return readBody(client.POST('/sites', { body }));
    // Stored coordinates belong to the old address.
    const coordinates = values.address === site.address && { lat: site.lat, lng: site.lng };
    return readBody(
      client.PUT('/sites/{siteId}', {
        params: { path: { siteId: site.id } },
        body: { ...body, ...coordinates },
      }),
    );
  }

  const mutation = useMutation({
    mutationFn: saveSite,
    meta: { isErrorHandled: true },
    onError: (error) => applyServerErrors(form, error),
    onSuccess: async () => {
      // The time zone, the hours and the gateway affect most of a site's data.
      await queryClient.invalidateQueries();
      showToast({ message: site ? 'Site saved' : 'Site added' });
    },
  });

  return {
    control: form.control,
    formError: form.formState.errors.root?.message,
    hasChanges: form.formState.isDirty,
    isSaving: mutation.isPending,
    savedSite: mutation.data,
    submitForm: form.handleSubmit((values) => mutation.mutate(values)),
  };
}
