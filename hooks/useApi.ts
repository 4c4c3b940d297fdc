import { createContext } from 'react';

import type { Api } from '@/lib/api/client';

import { useRequiredContext } from './useRequiredContext';

export const ApiContext = createContext<Api | null>(null);

/** Returns the session's openapi-react-query hooks, and its openapi-fetch `client`. */
export function useApi(): Api {
  return useRequiredContext(ApiContext, 'SessionProvider');
}
