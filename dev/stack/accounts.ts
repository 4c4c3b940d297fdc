import { createApiClient, requireData } from './api-client';
import type { Stack } from './stack';
import { waitFor } from './wait';

export interface OrgOptions {
  name: string;
  ownerEmail: string;
  plan?: 'active' | 'past_due' | 'inactive';
  hasMonitoringAddon?: boolean;
}

export type Session = Awaited<ReturnType<typeof signIn>>;

/** Runs the admin command and returns the org's id. */
export function createOrg(stack: Stack, options: OrgOptions) {
  const { name, ownerEmail, plan = 'active', hasMonitoringAddon = false } = options;
  const args = ['org', 'create', '--name', name, '--owner', ownerEmail, '--plan', plan];
  return stack.server.runSubcommand(...args, ...(hasMonitoringAddon ? ['--monitoring-addon'] : []));
}

/** Calls `requestCode` and returns the code that then arrives for `email`. */
export async function receiveSignInCode(
  stack: Stack,
  email: string,
  requestCode: () => Promise<unknown>,
) {
  const firstIndex = stack.smtp.emails.length;
  await requestCode();
  return waitFor(`a sign-in code for ${email}`, () =>
    stack.smtp.emails
      .slice(firstIndex)
      .filter(({ recipient }) => recipient === email)
      .map(({ subject }) => /^\d{6}/.exec(subject)?.[0])
      .find(Boolean),
  );
}

/** Signs in through the API, with the e-mailed code. The rate limit counts by `clientAddress`. */
export async function signIn(stack: Stack, email: string, clientAddress?: string) {
  const headers = { 'x-forwarded-for': clientAddress };
  const anonymous = createApiClient(stack.server.url);
  const code = await receiveSignInCode(stack, email, () =>
    requireData(anonymous.POST('/auth/code/request', { body: { email }, headers })),
  );
  const { token, user } = await requireData(
    anonymous.POST('/auth/code/verify', {
      body: { email, code, deviceName: 'Setup script' },
      headers,
    }),
  );
  return { token, user, api: createApiClient(stack.server.url, token) };
}

/** Invites `email` as a viewer of the owner's org, and signs that user in. */
export async function addViewer(stack: Stack, owner: Session, email: string) {
  await requireData(owner.api.POST('/staff', { body: { email, role: 'viewer' } }));
  return signIn(stack, email);
}
