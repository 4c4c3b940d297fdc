import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Below the ports that the system gives to outgoing connections, which could take a chosen one. */
const CHOSEN_PORT_RANGE = { start: 10_000, end: 22_000 };

export interface Listener {
  port: number;
  /** Also drops the open connections. */
  stop: () => Promise<void>;
}

/** Port 0 lets the system choose. */
export async function startListener(
  server: net.Server,
  port = 0,
  address = LOOPBACK_ADDRESS,
): Promise<Listener> {
  const sockets = new Set<net.Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, address), 'listening');
  return {
    port: (server.address() as net.AddressInfo).port,
    stop: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        sockets.forEach((socket) => socket.destroy());
      }),
  };
}

export function isPortOpen(port: number, host = LOOPBACK_ADDRESS) {
  return new Promise<boolean>((resolve) => {
    const socket = net.connect(port, host, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function isUrlOk(url: string) {
  const response = await fetch(url, { method: 'HEAD' }).catch(() => undefined);
  return response?.ok === true;
}

/** Chooses a port for a child process to listen on. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(CHOSEN_PORT_RANGE.start, CHOSEN_PORT_RANGE.end);
  return (await isPortOpen(port)) ? findFreePort() : port;
}
