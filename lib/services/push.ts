import type { Schemas } from '@/lib/api/types';

/** `requestable` means that the system would still show its prompt. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

/** Each `subscribe` function returns its unsubscribe function. */
export interface PushService {
  platform: Schemas['PushPlatform'];
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  /** Returns the APNs or FCM token. */
  getToken(): Promise<string>;
  /** `listener` is called when the token changes, and also after each `getToken`. */
  subscribeToToken(listener: (token: string) => void): () => void;
  /** `listener` gets the data of each tapped notification, including one that started the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
  /** Invalidates the token, and removes this app's notifications from the tray. */
  reset(): Promise<void>;
}
