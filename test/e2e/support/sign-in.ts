import type { Page } from '@playwright/test';

import { receiveSignInCode } from '@/dev/stack/accounts';
import type { Stack } from '@/dev/stack/stack';

/** Signs in on the Sign-in screen, with the code that arrives by SMTP. */
export async function signInWithCode(page: Page, stack: Stack, email: string) {
  await page.getByRole('textbox', { name: 'Work e-mail' }).fill(email);
  const code = await receiveSignInCode(stack, email, () =>
    page.getByRole('button', { name: 'E-mail me a code' }).click(),
  );
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

/** Gives the page a platform authenticator that accepts every prompt. */
export async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
