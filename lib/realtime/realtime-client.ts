import type { ClientMessage, ServerMessage } from '@/lib/api/types';
import type { Socket } from '@/lib/services/services';

import { getReconnectDelay } from './backoff';

export const HEARTBEAT_INTERVAL_MS = 30_000;
/** The limit for both the handshake and the reply to a ping. */
export const REPLY_TIMEOUT_MS = 10_000;

/**
 * A message from the server, or a change of the connection. `reconnected` follows an interruption,
 * once every channel has been joined again.
 */
export type RealtimeMessage = ServerMessage | { type: 'disconnected' } | { type: 'reconnected' };

type Listener = (message: RealtimeMessage) => void;

/** Keeps one WebSocket open between `start` and `stop`, with a heartbeat and unlimited retries. */
export class RealtimeClient {
  private readonly listeners = new Set<Listener>();
  private channels: readonly string[] = [];
  private socket: Socket | null = null;
  private isOpen = false;
  private wasInterrupted = false;
  private failureCount = 0;
  /** The one pending step: a reconnect, a ping, or a reply timeout. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly createSocket: () => Socket) {}

  /** Connects now, without waiting for the backoff delay. Does nothing if a socket exists. */
  start(): void {
    if (this.socket) return;
    this.socket = this.createSocket();
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = ({ data }) => this.handleMessage(JSON.parse(data));
    this.socket.onclose = () => this.handleFailure();
    this.scheduleStep(() => this.handleFailure(), REPLY_TIMEOUT_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    this.isOpen = false;
    this.wasInterrupted = true;
  }

  /** Joins `channels` and leaves all others, now and after every reconnect. */
  setChannels(channels: readonly string[]): void {
    const leftChannels = this.channels.filter((channel) => !channels.includes(channel));
    const addedChannels = channels.filter((channel) => !this.channels.includes(channel));
    this.channels = channels;
    leftChannels.forEach((channel) => this.sendMessage({ type: 'leave', channel }));
    addedChannels.forEach((channel) => this.sendMessage({ type: 'join', channel }));
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.channels.forEach((channel) => this.sendMessage({ type: 'join', channel }));
    // The server replies in order, so the pong confirms the joins.
    this.sendPing();
  }

  private handleMessage(message: ServerMessage): void {
    if (message.type !== 'pong') {
      this.notifyListeners(message);
      return;
    }
    this.failureCount = 0;
    this.scheduleStep(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    if (this.wasInterrupted) this.notifyListeners({ type: 'reconnected' });
    this.wasInterrupted = false;
  }

  private handleFailure(): void {
    this.stop();
    this.scheduleStep(() => this.start(), getReconnectDelay(this.failureCount, Math.random()));
    this.failureCount += 1;
    this.notifyListeners({ type: 'disconnected' });
  }

  private sendPing(): void {
    this.scheduleStep(() => this.handleFailure(), REPLY_TIMEOUT_MS);
    this.sendMessage({ type: 'ping' });
  }

  private sendMessage(message: ClientMessage): void {
    if (this.isOpen) this.socket?.send(JSON.stringify(message));
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }

  private notifyListeners(message: RealtimeMessage): void {
    this.listeners.forEach((listener) => listener(message));
  }
}
