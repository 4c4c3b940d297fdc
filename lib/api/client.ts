import createFetchClient from 'openapi-fetch';
import createQueryHooks from 'openapi-react-query';

import { setServerReachable } from '@/lib/stores/connectivity-store';

import { ApiError, createConnectionError, hasErrorCode, isConnectionError } from './errors';
import type { paths } from './schema';
import type { Schemas } from './types';

const READ_TIMEOUT_MS = 15_000;
/** A write can include a round trip to a gateway and its cameras. */
const WRITE_TIMEOUT_MS = 45_000;

interface ApiOptions {
  apiUrl: string;
  sessionToken: string | null;
  onUnauthenticated: () => void;
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const timeoutController = new AbortController();
  const timeoutMs = request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS;
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  try {
    return await fetch(request, {
      signal: AbortSignal.any([request.signal, timeoutController.signal]),
    });
  } catch (error) {
    if (request.signal.aborted) throw error;
    throw createConnectionError(
      timeoutController.signal.aborted ? 'request_timeout' : 'unreachable',
    );
  } finally {
    clearTimeout(timer);
  }
}

/** An error response without the envelope comes from a proxy, not from the server. */
async function parseErrorResponse(response: Response): Promise<ApiError> {
  const envelope: Partial<Schemas['ApiError']> | null = await response.json().catch(() => null);
  if (!envelope?.code || !envelope.message) return createConnectionError('unreachable');
  return new ApiError(envelope.code, envelope.message, envelope.fields);
}

/** Creates the typed client and query hooks of one session. A failed request throws ApiError. */
export function createApi({ apiUrl, sessionToken, onUnauthenticated }: ApiOptions) {
  async function sendRequest(request: Request): Promise<Response> {
    try {
      const response = await fetchWithTimeout(request);
      if (!response.ok) throw await parseErrorResponse(response);
      setServerReachable(true);
      return response;
    } catch (error) {
      if (error instanceof ApiError) setServerReachable(!isConnectionError(error));
      if (hasErrorCode(error, 'unauthenticated')) onUnauthenticated();
      throw error;
    }
  }

  const client = createFetchClient<paths>({
    baseUrl: apiUrl,
    headers: sessionToken === null ? {} : { Authorization: `Bearer ${sessionToken}` },
    fetch: sendRequest,
  });
  return { client, ...createQueryHooks(client) };
}

export type Api = ReturnType<typeof createApi>;

/** Returns the body of an `api.client` call, whose type would otherwise include undefined. */
export async function readBody<Body>(
  request: Promise<{ data?: Body; response: Response }>,
): Promise<Body> {
  const { data, response } = await request;
  if (data === undefined) throw new Error(`Response with status ${response.status} has no body`);
  return data;
}
