import { EventEmitter } from 'node:events';
import net from 'node:net';

import { LOOPBACK_ADDRESS, startListener } from './network';

const INTERLEAVED_MARKER = '$'.charCodeAt(0);
const INTERLEAVED_HEADER_LENGTH = 4;
const HEAD_TERMINATOR = '\r\n\r\n';

interface Stream {
  name: string;
  sdp: string;
  readers: Set<net.Socket>;
}

interface RtspResponse {
  status?: string;
  headers?: Record<string, string>;
  body?: string;
}

/** Emits each published packet under the name of its stream. */
type PacketEmitter = EventEmitter<Record<string, [packet: Buffer]>>;

export type RtspRelay = Awaited<ReturnType<typeof startRtspRelay>>;

/** A minimal RTSP server over TCP: forwards each publisher's packets to the readers of its path. */
export async function startRtspRelay(listenPort = 0) {
  const streams = new Map<string, Stream>();
  const packets: PacketEmitter = new EventEmitter();
  const server = net.createServer({ noDelay: true }, (socket) =>
    serveConnection(socket, streams, packets),
  );
  const { port, stop } = await startListener(server, listenPort);
  return {
    getStreamUrl: (streamName: string) => `rtsp://${LOOPBACK_ADDRESS}:${port}/${streamName}`,
    isPublished: (streamName: string) => streams.has(streamName),
    packets,
    stop,
  };
}

function serveConnection(socket: net.Socket, streams: Map<string, Stream>, packets: PacketEmitter) {
  let buffer = Buffer.alloc(0);
  let publishedStream: Stream | undefined;

  function publishStream(streamName: string, sdp: string) {
    const stream: Stream = { name: streamName, sdp, readers: new Set() };
    streams.set(streamName, stream);
    publishedStream = stream;
    socket.on('close', () => {
      streams.delete(streamName);
      stream.readers.forEach((reader) => reader.destroy());
    });
  }

  function handleRequest(request: string): RtspResponse {
    const [method, url = ''] = request.split(' ');
    const streamName = url.split('/')[3] ?? '';
    const stream = streams.get(streamName);
    switch (method) {
      case 'ANNOUNCE':
        publishStream(streamName, request.split(HEAD_TERMINATOR)[1] ?? '');
        return {};
      case 'DESCRIBE':
        if (!stream) return { status: '404 Not Found' };
        return { headers: { 'Content-Type': 'application/sdp' }, body: stream.sdp };
      case 'SETUP':
        return { headers: { Transport: getHeader(request, 'Transport') ?? '' } };
      case 'PLAY':
        stream?.readers.add(socket);
        socket.on('close', () => stream?.readers.delete(socket));
        return {};
      default:
        return {};
    }
  }

  socket.on('data', (chunk) => {
    buffer = Buffer.concat([buffer, chunk]);
    while (getMessageLength(buffer) <= buffer.length) {
      const message = buffer.subarray(0, getMessageLength(buffer));
      buffer = buffer.subarray(message.length);
      if (message[0] === INTERLEAVED_MARKER) {
        publishedStream?.readers.forEach((reader) => reader.write(message));
        if (publishedStream) packets.emit(publishedStream.name, message);
      } else {
        const request = message.toString();
        socket.write(formatResponse(request, handleRequest(request)));
      }
    }
  });
}

/** Returns the length of the first packet or request, or Infinity until its header is complete. */
function getMessageLength(buffer: Buffer) {
  if (buffer.length < INTERLEAVED_HEADER_LENGTH) return Infinity;
  if (buffer[0] === INTERLEAVED_MARKER) return INTERLEAVED_HEADER_LENGTH + buffer.readUInt16BE(2);
  const headLength = buffer.indexOf(HEAD_TERMINATOR);
  if (headLength < 0) return Infinity;
  const bodyLength = Number(
    getHeader(buffer.toString('utf8', 0, headLength), 'Content-Length') ?? 0,
  );
  return headLength + HEAD_TERMINATOR.length + bodyLength;
}

function getHeader(request: string, name: string) {
  return new RegExp(`^${name}: *(.*)$`, 'im').exec(request)?.[1];
}

function formatResponse(request: string, { status = '200 OK', headers, body = '' }: RtspResponse) {
  const headerLines = Object.entries({
    CSeq: getHeader(request, 'CSeq'),
    Session: '1',
    'Content-Length': Buffer.byteLength(body),
    ...headers,
  }).map(([name, value]) => `${name}: ${value}`);
  return [`RTSP/1.0 ${status}`, ...headerLines].join('\r\n') + HEAD_TERMINATOR + body;
}
