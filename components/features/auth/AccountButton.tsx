import { useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';

import { SignOutRow } from './SignOutRow';

export function AccountButton() {
  const user = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="person"
        label="Account"
        variant="secondary"
        iconSize={22}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Account"
        subtitle={user?.email}
      >
        <SignOutRow />
      </Sheet>
    </>
  );
}
