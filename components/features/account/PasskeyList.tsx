import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useAddPasskey, useRemovePasskey } from '@/hooks/account/usePasskeys';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import type { Schemas } from '@/lib/api/types';
import { formatAge, MINUTE_MS } from '@/lib/time/durations';

type Passkey = Schemas['PasskeySummary'];

function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const { id, name, createdAt, lastUsedAt } = passkey;
  const now = useNow(MINUTE_MS);
  const { isOnline } = useConnectivity();
  const removal = useRemovePasskey();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="passkey"
        title={name}
        subtitle={
          lastUsedAt ? `Used ${formatAge(lastUsedAt, now)}` : `Added ${formatAge(createdAt, now)}`
        }
        className="pr-2"
        trailing={
          <IconButton
            icon="delete"
            label={`Remove the passkey of ${name}`}
            isDisabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Remove this passkey?"
        message={`The passkey of ${name} will stop working. You can still sign in with an e-mailed code.`}
        confirmLabel="Remove passkey"
        isDestructive
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate({ params: { path: { passkeyId: id } } })}
      />
    </>
  );
}

export function PasskeyList({ passkeys }: { passkeys: Passkey[] }) {
  const { isSupported } = useServices().passkeys;
  const { isOnline } = useConnectivity();
  const addition = useAddPasskey();
  return (
    <>
      {passkeys.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} />
      ))}
      {passkeys.length === 0 && (
        <ListRow
          icon="passkey"
          title="No passkeys yet"
          subtitle="Sign in with your face or fingerprint instead of a code."
        />
      )}
      <Button
        label="Add a passkey"
        icon="add"
        variant="outline"
        isDisabled={!isSupported || !isOnline}
        isLoading={addition.isPending}
        onPress={() => addition.mutate()}
      />
      {!isSupported && <DisabledReason reason="This phone doesn’t support passkeys." />}
    </>
  );
}
