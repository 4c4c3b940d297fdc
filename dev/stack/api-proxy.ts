import http from 'node:http';
import { type Duplex, pipeline } from 'node:stream';

import { LOOPBACK_ADDRESS, startListener } from './network';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': 'authorization, *',
  'access-control-expose-headers': '*',
  'access-control-max-age': '7200',
};

/**
 * A reverse proxy that adds what only a browser needs: CORS, and a bearer token for the WebSocket
 * handshake, which a browser can send only as the subprotocols `bearer, TOKEN`.
 */
export function createApiProxy(serverPort: number) {
  const proxy = http.createServer((request, response) =>
    forwardRequest(serverPort, request, response),
  );
  proxy.on('upgrade', (request, socket) => forwardUpgrade(serverPort, request, socket));
  // Closing idle connections would race with a client that is about to reuse one.
  proxy.keepAliveTimeout = 0;
  return proxy;
}

export function startApiProxy(serverPort: number, port: number, listenAddress: string) {
  return startListener(createApiProxy(serverPort), port, listenAddress);
}

function createUpstreamRequest(
  port: number,
  request: http.IncomingMessage,
  headers = request.headers,
) {
  return http.request({
    host: LOOPBACK_ADDRESS,
    port,
    method: request.method,
    path: request.url,
    headers: { ...headers, 'x-forwarded-for': request.socket.remoteAddress ?? '' },
  });
}

function forwardRequest(
  port: number,
  request: http.IncomingMessage,
  response: http.ServerResponse,
) {
  if (request.method === 'OPTIONS') {
    response.writeHead(204, CORS_HEADERS).end();
    return;
  }
  const upstream = createUpstreamRequest(port, request);
  upstream.on('response', (upstreamResponse) => {
    const { statusCode = 502, headers } = upstreamResponse;
    response.writeHead(statusCode, { ...headers, ...CORS_HEADERS });
    pipeline(upstreamResponse, response, () => {});
  });
  upstream.on('error', () => response.headersSent || response.destroy());
  request.on('error', () => upstream.destroy());
  request.pipe(upstream);
}

function forwardUpgrade(port: number, request: http.IncomingMessage, socket: Duplex) {
  const { 'sec-websocket-protocol': subprotocols, ...headers } = request.headers;
  const token = subprotocols?.match(/^bearer, *(.+)$/)?.[1];
  if (token) headers.authorization = `Bearer ${token}`;

  const upstream = createUpstreamRequest(port, request, headers);
  upstream.on('upgrade', (upstreamResponse, upstreamSocket, firstBytes) => {
    const responseHeaders = { ...upstreamResponse.headers };
    if (token) responseHeaders['sec-websocket-protocol'] = 'bearer';
    const headerLines = Object.entries(responseHeaders).map(
      ([name, value]) => `${name}: ${value}\r\n`,
    );
    socket.write(`HTTP/1.1 101 Switching Protocols\r\n${headerLines.join('')}\r\n`);
    socket.write(firstBytes);
    pipeline(socket, upstreamSocket, socket, () => {});
  });
  upstream.on('response', ({ statusCode, statusMessage }) => {
    socket.end(`HTTP/1.1 ${statusCode} ${statusMessage}\r\n\r\n`);
    upstream.destroy();
  });
  upstream.on('error', () => socket.destroy());
  upstream.end();
}
