import type { ClientMessage, ServerMessage } from '@/lib/api/types';
import { getReconnectDelay } from '@/lib/realtime/backoff';
import {
  HEARTBEAT_INTERVAL_MS,
  RealtimeClient,
  REPLY_TIMEOUT_MS,
} from '@/lib/realtime/realtime-client';
import type { Socket } from '@/lib/services/services';

/** A socket whose every event is triggered by the test. */
class ManualSocket implements Socket {
  onopen: (() => void) | null = null;
  onmessage: Socket['onmessage'] = null;
  onclose: (() => void) | null = null;
  readonly sentMessages: ClientMessage[] = [];
  isClosed = false;

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.isClosed = true;
  }

  receiveMessage(message: ServerMessage) {
    this.onmessage?.(new MessageEvent('message', { data: JSON.stringify(message) }));
  }

  completeHandshake() {
    this.onopen?.();
    this.receiveMessage({ type: 'pong' });
  }
}

let client: RealtimeClient;
let socket: ManualSocket;
let socketCount: number;
let receivedTypes: string[];

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  socketCount = 0;
  receivedTypes = [];
  client = new RealtimeClient(() => {
    socketCount += 1;
    socket = new ManualSocket();
    return socket;
  });
  client.subscribe(({ type }) => receivedTypes.push(type));
  client.setChannels(['site:a']);
  client.start();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function failAndReconnect() {
  socket.onclose?.();
  jest.runOnlyPendingTimers();
}

describe('getReconnectDelay', () => {
  it('doubles from 1 s up to 30 s', () => {
    const delays = [0, 1, 2, 5, 2000].map((failureCount) => getReconnectDelay(failureCount, 0.5));
    expect(delays).toEqual([1000, 2000, 4000, 30_000, 30_000]);
  });

  it('varies by up to 25%', () => {
    expect([getReconnectDelay(0, 0), getReconnectDelay(0, 1)]).toEqual([750, 1250]);
  });
});

describe('RealtimeClient', () => {
  it('joins its channels again after a reconnect', () => {
    socket.completeHandshake();
    failAndReconnect();
    socket.onopen?.();
    expect(socket.sentMessages).toEqual([{ type: 'join', channel: 'site:a' }, { type: 'ping' }]);
  });

  it('sends only the difference when the channels change', () => {
    client.setChannels(['site:a', 'site:b']);
    socket.completeHandshake();
    socket.sentMessages.length = 0;
    client.setChannels(['site:b', 'site:c']);
    expect(socket.sentMessages).toEqual([
      { type: 'leave', channel: 'site:a' },
      { type: 'join', channel: 'site:c' },
    ]);
  });

  it('reports a reconnect only once the server has confirmed the joins', () => {
    socket.completeHandshake();
    failAndReconnect();
    socket.onopen?.();
    expect(receivedTypes).toEqual(['disconnected']);
    socket.receiveMessage({ type: 'pong' });
    expect(receivedTypes).toEqual(['disconnected', 'reconnected']);
  });

  it('never stops retrying', () => {
    for (let attempt = 0; attempt < 100; attempt += 1) failAndReconnect();
    expect(socketCount).toBe(101);
  });

  it('resets the backoff after a successful connection', () => {
    failAndReconnect();
    failAndReconnect();
    socket.completeHandshake();
    socket.onclose?.();
    jest.advanceTimersByTime(1000);
    expect(socketCount).toBe(4);
  });

  it('closes a socket whose handshake hangs', () => {
    jest.advanceTimersByTime(REPLY_TIMEOUT_MS);
    expect(socket.isClosed).toBe(true);
  });

  it('closes a socket that stops answering pings', () => {
    socket.completeHandshake();
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS);
    expect(socket.isClosed).toBe(true);
  });

  it('keeps a socket that answers pings', () => {
    socket.completeHandshake();
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    socket.receiveMessage({ type: 'pong' });
    jest.advanceTimersByTime(REPLY_TIMEOUT_MS);
    expect(socket.isClosed).toBe(false);
  });

  it('does not reconnect after stop', () => {
    socket.onclose?.();
    client.stop();
    jest.runAllTimers();
    expect(socketCount).toBe(1);
  });
});
