import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useEndAllSessions, useEndOtherSession } from '@/hooks/account/useSessions';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useNow } from '@/hooks/useNow';
import type { Schemas } from '@/lib/api/types';
import { formatAge, MINUTE_MS } from '@/lib/time/durations';

type Session = Schemas['Session'];

function DeviceRow({ session, isOnline }: { session: Session; isOnline: boolean }) {
  const name = session.deviceName || 'Unnamed device';
  const lastUse = `Used ${formatAge(session.lastUsedAt, useNow(MINUTE_MS))}`;
  const alertStatus = session.canReceiveAlerts ? 'Alerts on' : 'Alerts off';
  const signOut = useEndOtherSession();
  const [isConfirming, setIsConfirming] = useState(false);

  if (session.isCurrent) {
    return (
      <ListRow
        icon="device"
        title={name}
        subtitle={alertStatus}
        badge={{ tone: 'info', label: 'This phone' }}
      />
    );
  }
  return (
    <>
      <ListRow
        icon="device"
        title={name}
        subtitle={`${lastUse} · ${alertStatus}`}
        className="pr-2"
        trailing={
          <IconButton
            icon="signOut"
            label={`Sign out ${name}`}
            isDisabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Sign out ${name}?`}
        message="Its alerts and video stop right away."
        confirmLabel="Sign out device"
        isDestructive
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate({ params: { path: { sessionId: session.id } } })}
      />
    </>
  );
}

export function DeviceList({ sessions }: { sessions: Session[] }) {
  const { isOnline } = useConnectivity();
  const signOutEverywhere = useEndAllSessions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {sessions.map((session) => (
        <DeviceRow key={session.id} session={session} isOnline={isOnline} />
      ))}
      {sessions.length > 1 && (
        <Button
          label="Sign out of all devices"
          variant="outline"
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Sign out everywhere?"
        message="This includes this phone. You’ll get no alerts until you sign in again."
        confirmLabel="Sign out everywhere"
        isDestructive
        isLoading={signOutEverywhere.isPending}
        onConfirm={() => signOutEverywhere.mutate({})}
      />
    </>
  );
}
