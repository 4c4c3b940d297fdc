import { ApiError, getErrorMessage, hasErrorCode, isConnectionError } from '@/lib/api/errors';

export interface RequestFailure {
  title: string;
  message: string;
}

/** Says "not sent" only if the server refused the request. Any other outcome is unknown. */
export function describeRequestFailure(error: unknown): RequestFailure {
  const isRefusal =
    error instanceof ApiError && !isConnectionError(error) && !hasErrorCode(error, 'internal');
  if (isRefusal) return { title: 'Request not sent', message: getErrorMessage(error) };
  return {
    title: 'Request not confirmed',
    message: 'It may not have reached the monitoring center. Don’t wait: call for help yourself.',
  };
}
