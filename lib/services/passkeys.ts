import { ApiError } from '@/lib/api/errors';

/**
 * The platform's WebAuthn prompts. Options and credentials are in WebAuthn's JSON form, and pass
 * between the server and the platform unread. A prompt that the user cancels gives null; any other
 * failure throws the result of `createPasskeyError`.
 */
export interface PasskeyService {
  isSupported: boolean;
  createCredential(options: unknown): Promise<object | null>;
  getCredential(options: unknown): Promise<object | null>;
}

const FAILURE_MESSAGES = {
  already_exists: 'This phone already has a passkey for your account.',
  not_found: 'This phone has no Yardlight passkey. Sign in with a code, then add one.',
  unknown: 'The passkey didn’t work. Check that this phone has a screen lock, and try again.',
};

export type PasskeyFailure = keyof typeof FAILURE_MESSAGES;

export function createPasskeyError(failure: PasskeyFailure = 'unknown'): ApiError {
  return new ApiError('invalid_passkey', FAILURE_MESSAGES[failure]);
}
