import { Button } from '@/components/ui/Button';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { usePermissions } from '@/hooks/auth/usePermissions';
import type { SiteForm } from '@/hooks/sites/useSiteForm';

export function SiteFormFooter({ form, submitLabel }: { form: SiteForm; submitLabel: string }) {
  const { canEdit, editDisabledReason } = usePermissions();
  return (
    <>
      <ErrorBanner message={form.formError} />
      <DisabledReason reason={editDisabledReason} />
      <Button
        label={submitLabel}
        isDisabled={!canEdit}
        isLoading={form.isSaving}
        onPress={form.submitForm}
      />
    </>
  );
}
