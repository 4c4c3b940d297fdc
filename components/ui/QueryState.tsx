import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton: ReactNode;
  errorTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, else its error with a retry, else `skeleton`. Cached data wins over an error. */
export function QueryState<Data>({ query, skeleton, errorTitle, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error)
    return <ErrorState error={query.error} title={errorTitle} onRetry={() => query.refetch()} />;
  return skeleton;
}
