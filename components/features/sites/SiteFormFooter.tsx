import { Button } from '@/components/ui/Button';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { usePermissions } from '@/hooks/auth/usePermissions';

interface SiteFormFooterProps {
  form: { formError: string | undefined; isSaving: boolean; submitForm: () => unknown };
  submitLabel: string;
}

export function SiteFormFooter({ form, submitLabel }: SiteFormFooterProps) {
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
