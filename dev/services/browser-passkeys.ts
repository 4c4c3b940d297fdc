import { createPasskeyError, type PasskeyService } from '@/lib/services/passkeys';

async function readCredential(prompt: Promise<Credential | null>): Promise<object | null> {
  try {
    const credential = await prompt;
    return credential instanceof PublicKeyCredential ? credential.toJSON() : null;
  } catch (error) {
    const errorName = error instanceof DOMException ? error.name : undefined;
    if (errorName === 'NotAllowedError') return null;
    throw createPasskeyError(errorName === 'InvalidStateError' ? 'already_exists' : 'unknown');
  }
}

export const browserPasskeys: PasskeyService = {
  isSupported: 'PublicKeyCredential' in globalThis,
  createCredential(options: PublicKeyCredentialCreationOptionsJSON) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return readCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential(options: PublicKeyCredentialRequestOptionsJSON) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return readCredential(navigator.credentials.get({ publicKey }));
  },
};
