import type { Schemas } from './types';

export const READ_ONLY_MESSAGE = 'You have view-only access. Ask an owner to make changes.';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

const CONNECTION_ERROR_MESSAGES = {
  unreachable: 'Can’t reach Yardlight. Check your connection and try again.',
  request_timeout: 'Yardlight took too long to answer. Try again.',
};

type ConnectionErrorCode = keyof typeof CONNECTION_ERROR_MESSAGES;

export type ErrorCode = Schemas['ErrorCode'] | ConnectionErrorCode;

/** The server's error envelope, or a failure to get an answer from the server. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    /** A message for each invalid field, by its path in the request, such as `slots[0].end`. */
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createConnectionError(code: ConnectionErrorCode): ApiError {
  return new ApiError(code, CONNECTION_ERROR_MESSAGES[code]);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True if the server gave no answer, so the request may or may not have taken effect. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.code in CONNECTION_ERROR_MESSAGES;
}

/** Returns text for the user. It never contains a field path or the text of a non-API error. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_ERROR_MESSAGE;
  if (error.code === 'forbidden') return READ_ONLY_MESSAGE;
  return [...new Set(Object.values(error.fields))].join(' ') || error.message;
}
