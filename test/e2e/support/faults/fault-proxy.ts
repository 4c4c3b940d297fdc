import http from 'node:http';
import http2 from 'node:http2';
import net from 'node:net';
import { pipeline, Transform } from 'node:stream';

import { findFreePort, LOOPBACK_ADDRESS, startListener } from '@/dev/stack/network';

/** For each protocol, a server that answers everything with a temporary error. */
const ERROR_SERVERS = {
  http: () => http.createServer((_, response) => response.writeHead(503).end()),
  http2: () => http2.createServer((_, response) => response.writeHead(503).end()),
  smtp: () => net.createServer((socket) => socket.end('421 Service not available\r\n')),
};

/** A TCP proxy in front of the loopback service at `serviceUrl`, which a test can make fail. */
export async function startFaultProxy(serviceUrl: string, protocol: keyof typeof ERROR_SERVERS) {
  const url = new URL(serviceUrl);
  const servicePort = Number(url.port);
  const errorServer = await startListener(ERROR_SERVERS[protocol]());
  let upstreamPort = servicePort;
  let isHolding = false;
  let heldWrites: (() => void)[] = [];

  function forwardConnection(client: net.Socket) {
    const gate = new Transform({
      transform(chunk, _encoding, forward) {
        if (isHolding) heldWrites.push(() => forward(null, chunk));
        else forward(null, chunk);
      },
    });
    pipeline(client, gate, net.connect(upstreamPort, LOOPBACK_ADDRESS), client, () => {});
  }

  url.port = String(await findFreePort());
  const startEndpoint = () => startListener(net.createServer(forwardConnection), Number(url.port));
  let listener = await startEndpoint();

  async function reconnectTo(port: number) {
    await listener.stop();
    upstreamPort = port;
    listener = await startEndpoint();
  }

  function stopHolding() {
    const writes = heldWrites;
    [isHolding, heldWrites] = [false, []];
    return writes;
  }

  return {
    url: url.href,
    hasHeldRequest: () => heldWrites.length > 0,

    /** Each starts a fault, and returns the function that ends it. */
    faults: {
      /** Refuses connections. */
      async down() {
        await listener.stop();
        return () => reconnectTo(servicePort);
      },
      async erroring() {
        await reconnectTo(errorServer.port);
        return () => reconnectTo(servicePort);
      },
      /** Delays requests until the fault ends. */
      async slow() {
        isHolding = true;
        return async () => stopHolding().forEach((write) => write());
      },
      /** A connection that carries a request stays open and silent, even after the fault ends. */
      async hanging() {
        isHolding = true;
        return async () => void stopHolding();
      },
    },

    stop: () => Promise.all([listener.stop(), errorServer.stop()]),
  };
}
