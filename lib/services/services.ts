import type { Api } from '@/lib/api/client';

import type { PasskeyService } from './passkeys';
import type { PlanService } from './plan-service';
import type { PushService } from './push';
import type { ScreenOrientation } from './screen-orientation';
import type { VideoSharing } from './video-sharing';

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface ImageCache {
  /** Returns the URI of the image stored under `cacheKey`, or else `url`, which is then stored. */
  resolveUri(cacheKey: string, url: string | null): Promise<string | null>;
  clear(): Promise<void>;
}

/** The part of the WebSocket interface that the app uses. */
export interface Socket {
  onopen: ((event: Event) => void) | null;
  onmessage: ((event: MessageEvent) => void) | null;
  onclose: ((event: CloseEvent) => void) | null;
  send(data: string): void;
  close(): void;
}

/** Everything that depends on the device or the deployment. The entry point passes it to App. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  createPlanService(api: Api): PlanService;
  createWebSocket(url: string, sessionToken: string): Socket;
  /** Names this phone in the user's list of signed-in devices. */
  deviceName: string;
  imageCache: ImageCache;
  network: NetworkMonitor;
  passkeys: PasskeyService;
  push: PushService;
  screenOrientation: ScreenOrientation;
  secureStore: SecureStore;
  videoSharing: VideoSharing;
}
