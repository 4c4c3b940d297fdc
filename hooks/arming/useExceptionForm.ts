import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { ArmingException } from '@/lib/api/types';
import { applyServerErrors } from '@/lib/forms/apply-server-errors';
import { showToast } from '@/lib/stores/toast-store';
import { ALL_DAY } from '@/lib/time/time-of-day-range';
import {
  createArmingExceptionSchema,
  type ArmingExceptionValues,
} from '@/lib/validation/arming-exception';

import { useSaveException } from './useArmingMutations';

const NEW_EXCEPTION_VALUES: ArmingExceptionValues = {
  armed: true,
  note: '',
  from: '',
  to: '',
  isAllDay: true,
  startTime: '18:00',
  endTime: '23:00',
  isBusinessClosed: true,
};

function getInitialValues(exception: ArmingException | undefined): ArmingExceptionValues {
  if (!exception) return NEW_EXCEPTION_VALUES;
  const { armed, note, from, to, startTime, endTime, isBusinessClosed } = exception;
  const values = { ...NEW_EXCEPTION_VALUES, armed, note, from, to, isBusinessClosed };
  if (!startTime && !endTime) return values;
  return {
    ...values,
    isAllDay: false,
    startTime: startTime ?? ALL_DAY.start,
    endTime: endTime ?? ALL_DAY.end,
  };
}

/** The form that edits `exception`, or that adds one if there is none. */
export function useExceptionForm(exception: ArmingException | undefined) {
  const { timeZone } = useCurrentSite();
  const mutation = useSaveException(exception?.id);
  const initialValues = getInitialValues(exception);
  const form = useForm({
    resolver: zodResolver(createArmingExceptionSchema(timeZone)),
    defaultValues: initialValues,
  });
  const values = { ...initialValues, ...useWatch({ control: form.control }) };

  return {
    control: form.control,
    values,
    errors: form.formState.errors,
    formError: form.formState.errors.root?.message,
    hasChanges: form.formState.isDirty,
    isSaving: mutation.isPending,
    isSaved: mutation.isSuccess,
    /** Also clears the errors, which may no longer apply. */
    updateValues: (changes: Partial<ArmingExceptionValues>) =>
      form.reset({ ...form.getValues(), ...changes }, { keepDefaultValues: true }),
    submitForm: form.handleSubmit((body) =>
      mutation.mutate(body, {
        onSuccess: () => showToast({ message: exception ? 'Exception saved' : 'Exception added' }),
        onError: (error) => applyServerErrors(form, error),
      }),
    ),
  };
}

export type ExceptionForm = ReturnType<typeof useExceptionForm>;
