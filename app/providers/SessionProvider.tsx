import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import { ApiContext } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { createApi } from '@/lib/api/client';
import { createQueryClient } from '@/lib/api/query-client';
import { handleRejectedToken } from '@/lib/auth/session';
import { createPersistOptions } from '@/lib/cache/query-persistence';

import { RealtimeProvider } from './RealtimeProvider';

interface SessionProviderProps {
  /** Null while signed out. Use it as the `key` too, so that no state outlives its session. */
  sessionToken: string | null;
  children: ReactNode;
}

/** Owns the API client, the query cache and the socket of one session. */
export function SessionProvider({ sessionToken, children }: SessionProviderProps) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() =>
    createApi({
      apiUrl: services.apiUrl,
      sessionToken,
      onUnauthenticated: () => handleRejectedToken(services, sessionToken),
    }),
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ApiContext value={api}>
      {sessionToken === null ? (
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      ) : (
        <PersistQueryClientProvider
          client={queryClient}
          persistOptions={createPersistOptions(sessionToken)}
        >
          <RealtimeProvider sessionToken={sessionToken}>{children}</RealtimeProvider>
        </PersistQueryClientProvider>
      )}
    </ApiContext>
  );
}
