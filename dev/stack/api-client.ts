import createClient from 'openapi-fetch';

import type { paths } from '../../lib/api/schema';

export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(baseUrl: string, token?: string) {
  return createClient<paths>({
    baseUrl,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
}

/** Returns the body of a 2xx response, and throws for any other. */
export async function requireData<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
) {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as Data;
}
