import type { ClientMessage, ServerMessage } from '@/lib/api/types';
import type { Socket } from '@/lib/services/services';

/** Returns what the real server answers to `message`, if anything. */
export function createReply(message: ClientMessage): ServerMessage | undefined {
  if (message.type === 'ping') return { type: 'pong' };
  if (message.type === 'join') return { type: 'joined', channel: message.channel };
}

/** An in-memory counterpart of the app's socket, which also works with fake timers. */
export class FakeSocketServer {
  private readonly sockets = new Set<Socket>();

  createSocket = (): Socket => {
    const socket: Socket = {
      onopen: null,
      onmessage: null,
      onclose: null,
      close: () => this.sockets.delete(socket),
      send: (data) => {
        const reply = createReply(JSON.parse(data));
        if (reply) void Promise.resolve().then(() => this.emitMessage(reply));
      },
    };
    this.sockets.add(socket);
    void Promise.resolve().then(() => socket.onopen?.(new Event('open')));
    return socket;
  };

  emitMessage(message: ServerMessage): void {
    const event = new MessageEvent('message', { data: JSON.stringify(message) });
    this.sockets.forEach((socket) => socket.onmessage?.(event));
  }
}
