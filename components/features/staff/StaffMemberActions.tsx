import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useStaffActions } from '@/hooks/staff/useStaff';
import type { StaffMember } from '@/lib/api/types';

import { RoleOptions } from './RoleOptions';

const REMOVAL_TEXTS = {
  button: 'Remove from staff',
  title: 'Remove this person?',
  consequence: 'will be signed out right away, and lose alerts and video.',
  confirmation: 'Remove access',
};

const REVOCATION_TEXTS = {
  button: 'Revoke invitation',
  title: 'Revoke this invitation?',
  consequence: 'will no longer be able to sign in.',
  confirmation: 'Revoke access',
};

const OWN_ACCESS_REASON = 'Another owner can change your role or remove you.';

export function StaffMemberActions({
  member,
  isCurrentUser,
}: {
  member: StaffMember;
  isCurrentUser: boolean;
}) {
  const { editDisabledReason } = usePermissions();
  const actions = useStaffActions(member.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const disabledReason = isCurrentUser ? OWN_ACCESS_REASON : editDisabledReason;
  const isDisabled = disabledReason !== null;
  const texts = member.hasJoined ? REMOVAL_TEXTS : REVOCATION_TEXTS;
  return (
    <>
      <RoleOptions
        value={member.role}
        onChange={actions.changeRole}
        isDisabled={isDisabled || actions.isChangingRole}
      />
      <View className="gap-2">
        {!member.hasJoined && (
          <Button
            label="Send invitation again"
            icon="mail"
            variant="outline"
            isDisabled={isDisabled}
            isLoading={actions.isResending}
            onPress={actions.resendInvitation}
          />
        )}
        <Button
          label={texts.button}
          variant="dangerOutline"
          isDisabled={isDisabled}
          onPress={() => setIsConfirming(true)}
        />
        <DisabledReason reason={disabledReason} />
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={texts.title}
        message={`${member.email} ${texts.consequence}`}
        confirmLabel={texts.confirmation}
        isDestructive
        isLoading={actions.isRemoving}
        onConfirm={actions.removeMember}
      />
    </>
  );
}
