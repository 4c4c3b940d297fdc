import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';

import { createPasskeyError, type PasskeyFailure, type PasskeyService } from './passkeys';

const FAILURES: Record<string, PasskeyFailure> = {
  CredentialAlreadyExists: 'already_exists',
  NoCredentials: 'not_found',
};

/** react-native-passkey rejects with a plain object, not an Error. */
function handlePromptError({ error }: PasskeyError): null {
  if (error === 'UserCancelled') return null;
  throw createPasskeyError(FAILURES[error]);
}

export function createDevicePasskeyService(): PasskeyService {
  return {
    isSupported: Passkey.isSupported(),
    createCredential: (options) =>
      Passkey.createPlatformKey(options as PasskeyCreateRequest).catch(handlePromptError),
    getCredential: (options) =>
      Passkey.getPlatformKey(options as PasskeyGetRequest).catch(handlePromptError),
  };
}
