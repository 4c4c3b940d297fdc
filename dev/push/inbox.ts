import type { Schemas } from '../../lib/api/types';

export interface CapturedPush {
  platform: Schemas['PushPlatform'];
  deviceToken: string;
  title: string;
  body: string;
  /** What expo-notifications gives the app as the notification's data. */
  data: unknown;
  /** The APNs collapse id, or the Android tag. */
  replacementKey: string | undefined;
  /** The iOS interruption level, or the Android channel id. */
  urgency: string | undefined;
  receivedAt: Date;
}

export interface ProviderFailure {
  kind: 'unregistered' | 'throttled' | 'unavailable';
  retryAfterSeconds?: number;
  /** Postpones the response until this promise resolves. */
  respondAfter?: Promise<unknown>;
}

/** What both receivers have accepted, and the failures that a test tells them to answer with. */
export class PushInbox {
  readonly pushes: CapturedPush[] = [];
  readonly failuresByToken = new Map<string, ProviderFailure>();
  /** The device token of every well-formed request, accepted or not. */
  readonly requestedTokens: string[] = [];

  /** Keeps `push`, unless a failure is set for its device, which is then returned. */
  async receivePush(push: Omit<CapturedPush, 'receivedAt'>) {
    this.requestedTokens.push(push.deviceToken);
    const failure = this.failuresByToken.get(push.deviceToken);
    if (!failure) this.pushes.push({ ...push, receivedAt: new Date() });
    await failure?.respondAfter;
    return failure;
  }
}
