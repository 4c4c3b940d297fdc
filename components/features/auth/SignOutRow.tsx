import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSignOut } from '@/hooks/auth/useSignOut';

export function SignOutRow() {
  const { signOut, isSigningOut } = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="signOut"
        title="Sign out"
        isDestructive
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out?"
        message="This phone will stop receiving alerts until you sign in again."
        confirmLabel="Sign out of this phone"
        isDestructive
        isLoading={isSigningOut}
        onConfirm={signOut}
      />
    </>
  );
}
