import type { StackScreenProps } from '@react-navigation/stack';
import { useState } from 'react';

import { ExceptionFields } from '@/components/features/arming/ExceptionFields';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { FormFooter } from '@/components/ui/FormFooter';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useDeleteException } from '@/hooks/arming/useArmingMutations';
import { useExceptionForm } from '@/hooks/arming/useExceptionForm';
import { usePermissions } from '@/hooks/auth/usePermissions';
import type { RootStackParams } from '@/lib/navigation/params';
import { showToast } from '@/lib/stores/toast-store';

export function ArmingExceptionScreen({
  route,
}: StackScreenProps<RootStackParams, 'ArmingException'>) {
  const { exception } = route.params;
  const { canEdit } = usePermissions();
  const form = useExceptionForm(exception);
  const deletion = useDeleteException();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const deleteButton = exception && (
    <IconButton
      icon="delete"
      label="Delete"
      isDisabled={!canEdit}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <Screen
      header={
        <DetailHeader
          title={exception ? 'Edit exception' : 'New exception'}
          trailing={deleteButton}
        />
      }
      contentClassName="gap-4 pt-1"
      footer={<FormFooter form={form} submitLabel="Save exception" />}
    >
      <ExceptionFields form={form} />
      {exception && (
        <ConfirmSheet
          isOpen={isConfirmingDeletion && !deletion.isSuccess}
          title="Delete this exception?"
          message="The weekly schedule will apply on these days."
          confirmLabel="Delete exception"
          isDestructive
          isLoading={deletion.isPending}
          onClose={() => setIsConfirmingDeletion(false)}
          onConfirm={() =>
            deletion.mutate(exception.id, {
              onSuccess: () => showToast({ message: 'Exception deleted' }),
            })
          }
        />
      )}
      <UnsavedChangesGuard
        hasChanges={form.hasChanges}
        isSaved={form.isSaved || deletion.isSuccess}
      />
    </Screen>
  );
}
