import { useEffect, useState, type ReactNode } from 'react';

import { useIsPlanInactive } from '@/hooks/plan/usePlan';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { RealtimeContext } from '@/hooks/useRealtimeMessage';
import { useServices } from '@/hooks/useServices';
import { RealtimeClient } from '@/lib/realtime/realtime-client';

/** Keeps the socket connected while the app is online, unlocked and in the foreground. */
export function RealtimeProvider({
  sessionToken,
  children,
}: {
  sessionToken: string;
  children: ReactNode;
}) {
  const { apiUrl, createWebSocket } = useServices();
  const { isOnline } = useConnectivity();
  const isAppActive = useIsAppActive();
  const isPlanInactive = useIsPlanInactive();
  const [client] = useState(() => {
    const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/socket`;
    return new RealtimeClient(() => createWebSocket(socketUrl, sessionToken));
  });

  useEffect(() => {
    if (!isOnline || !isAppActive || isPlanInactive) return;
    client.start();
    return () => client.stop();
  }, [client, isOnline, isAppActive, isPlanInactive]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}
