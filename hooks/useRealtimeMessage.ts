import { createContext, useEffect, useEffectEvent } from 'react';

import type { RealtimeClient, RealtimeMessage } from '@/lib/realtime/realtime-client';

import { useRequiredContext } from './useRequiredContext';

type MessageOfType<Type> = Extract<RealtimeMessage, { type: Type }>;

export const RealtimeContext = createContext<RealtimeClient | null>(null);

export function useRealtimeClient(): RealtimeClient {
  return useRequiredContext(RealtimeContext, 'RealtimeProvider');
}

/** Calls `onMessage` for each message of `type`. Messages of all the org's sites arrive. */
export function useRealtimeMessage<Type extends RealtimeMessage['type']>(
  type: Type,
  onMessage: (message: MessageOfType<Type>) => unknown,
): void {
  const client = useRealtimeClient();
  const handleMessage = useEffectEvent((message: RealtimeMessage) => {
    if (message.type === type) onMessage(message as MessageOfType<Type>);
  });
  useEffect(() => client.subscribe((message) => handleMessage(message)), [client]);
}
