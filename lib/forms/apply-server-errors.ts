import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { ApiError, getErrorMessage } from '@/lib/api/errors';
import { playHaptic } from '@/lib/haptics';

/**
 * Shows a failed request in `form`: each field error beside the form field with the same path, and
 * any other error in `formState.errors.root`. The entered values stay.
 */
export function applyServerErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  playHaptic('error');
  const fieldErrors = error instanceof ApiError ? Object.entries(error.fields) : [];
  if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });

  fieldErrors.forEach(([requestPath, message], index) => {
    const fieldPath = requestPath.replace(/\[(\d+)\]/g, '.$1') as FieldPath<Values>;
    const isFormField = get(form.getValues(), fieldPath) !== undefined;
    form.setError(isFormField ? fieldPath : 'root', { message }, { shouldFocus: index === 0 });
  });
}
