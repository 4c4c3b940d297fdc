import { usePermissions } from '@/hooks/auth/usePermissions';

import { Button } from './Button';
import { DisabledReason } from './DisabledReason';
import { ErrorBanner } from './ErrorBanner';

interface FormFooterProps {
  form: { formError: string | undefined; isSaving: boolean; submitForm: () => unknown };
  submitLabel: string;
}

/** The error and the submit button of a form that only an owner can save, and only online. */
export function FormFooter({ form, submitLabel }: FormFooterProps) {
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
