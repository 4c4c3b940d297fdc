import { once } from 'node:events';

import { WebSocket } from 'ws';

import type { Session } from '@/dev/stack/accounts';
import type { Stack } from '@/dev/stack/stack';

/** Opens the app's WebSocket directly on the server. */
export async function openSocket({ server }: Stack, { token }: Session) {
  const headers = { authorization: `Bearer ${token}` };
  const socket = new WebSocket(`${server.url}/socket`, { headers });
  await once(socket, 'open');
  return socket;
}
