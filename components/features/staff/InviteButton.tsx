import { useState } from 'react';
import { Controller } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useInvitationForm } from '@/hooks/staff/useInvitationForm';

import { RoleOptions } from './RoleOptions';

/** Holds the form outside its sheet, so that closing the sheet keeps what was typed. */
export function InviteButton() {
  const { canEdit, editDisabledReason } = usePermissions();
  const [isOpen, setIsOpen] = useState(false);
  const { control, formError, isSubmitting, submitForm } = useInvitationForm(() =>
    setIsOpen(false),
  );
  return (
    <>
      <DisabledReason reason={editDisabledReason} />
      <Button
        label="Invite someone"
        icon="invite"
        isDisabled={!canEdit}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Invite someone"
        subtitle="They get access to all your sites."
        footer={<Button label="Send invitation" isLoading={isSubmitting} onPress={submitForm} />}
      >
        <ErrorBanner message={formError} />
        <FormTextField
          control={control}
          name="email"
          label="E-mail"
          icon="mail"
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RoleOptions value={field.value} onChange={field.onChange} />}
        />
      </Sheet>
    </>
  );
}
