import type { ReactNode } from 'react';
import { type FieldValues, FormProvider } from 'react-hook-form';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { FormFooter } from '@/components/ui/FormFooter';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Screen } from '@/components/ui/Screen';
import { usePermissions } from '@/hooks/auth/usePermissions';
import type { useCameraForm } from '@/hooks/camera-setup/useCameraForm';

interface CameraFormScreenProps<Input extends FieldValues, Output> {
  form: ReturnType<typeof useCameraForm<Input, Output, unknown>>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  children: ReactNode;
}

/** The frame of a screen that is one form. Its children can use `useFormContext`. */
export function CameraFormScreen<Input extends FieldValues, Output>({
  form,
  title,
  subtitle,
  submitLabel,
  children,
}: CameraFormScreenProps<Input, Output>) {
  const { isOwner, isViewer } = usePermissions();
  return (
    <Screen
      header={<DetailHeader title={title} subtitle={subtitle} />}
      footer={isOwner && <FormFooter form={form} submitLabel={submitLabel} />}
      contentClassName="gap-4 pt-1"
    >
      {isViewer && <ReadOnlyNotice />}
      <FormProvider {...form.methods}>{children}</FormProvider>
    </Screen>
  );
}
