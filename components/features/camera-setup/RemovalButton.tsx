import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { getErrorMessage } from '@/lib/api/errors';

interface RemovalButtonProps {
  label: string;
  question: string;
  consequences: string;
  sendRequest: () => Promise<unknown>;
  onRemoved: () => unknown;
}

/** Asks for confirmation, and then sends the request. Only owners see it. */
export function RemovalButton({
  label,
  question,
  consequences,
  sendRequest,
  onRemoved,
}: RemovalButtonProps) {
  const { isOwner, canEdit } = usePermissions();
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({
    mutationFn: sendRequest,
    meta: { isErrorHandled: true },
    onSuccess: () => {
      setIsConfirming(false);
      return onRemoved();
    },
  });
  if (!isOwner) return null;
  return (
    <>
      <Button
        label={label}
        icon="delete"
        variant="dangerOutline"
        isDisabled={!canEdit}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={question}
        message={consequences}
        confirmLabel="Remove"
        isDestructive
        isLoading={mutation.isPending}
        errorMessage={mutation.error ? getErrorMessage(mutation.error) : undefined}
        onConfirm={() => mutation.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
