import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { WebSocket, WebSocketServer } from 'ws';

import type { ClientMessage, ServerMessage } from '@/lib/api/types';
import type { Socket } from '@/lib/services/services';

import { createReply } from './fake-socket-server';

/** Starts a loopback WebSocket server that speaks the app's protocol and emits fixtures. */
export async function startWebSocketServer() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const authorizationHeaders: (string | undefined)[] = [];
  const joinedChannels: string[] = [];

  server.on('connection', (connection, request) => {
    authorizationHeaders.push(request.headers.authorization);
    connection.on('message', (data) => {
      const message: ClientMessage = JSON.parse(data.toString());
      if (message.type === 'join') joinedChannels.push(message.channel);
      const reply = createReply(message);
      if (reply) connection.send(JSON.stringify(reply));
    });
  });

  return {
    /** One entry per accepted connection. */
    authorizationHeaders,
    /** One entry per join message. */
    joinedChannels,
    createWebSocket: (_url: string, sessionToken: string) =>
      new WebSocket(`ws://127.0.0.1:${port}`, {
        headers: { Authorization: `Bearer ${sessionToken}` },
      })
        // `close` follows every error, but ws throws for an error without a listener.
        .on('error', () => undefined) as unknown as Socket,
    emitMessage: (message: ServerMessage) =>
      server.clients.forEach((client) => client.send(JSON.stringify(message))),
    dropConnections: () => server.clients.forEach((client) => client.terminate()),
    async stop() {
      this.dropConnections();
      server.close();
      await once(server, 'close');
    },
  };
}
