import { createFakePlanService } from '@/dev/services/fake-plan-service';
import type { ImageCache, NetworkMonitor, SecureStore, Services } from '@/lib/services/services';

import { API_URL } from './api-server';
import { FakePushService } from './fake-push-service';
import { FakeSocketServer } from './fake-socket-server';
import { createFakeVideoSharing, FakeScreenOrientation } from './fake-video-services';

function createFakeSecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** Returns an image's URL the first time, and `file:///<cacheKey>` from then on. */
function createFakeImageCache(): ImageCache {
  const cacheKeys = new Set<string>();
  return {
    async resolveUri(cacheKey, url) {
      if (cacheKeys.has(cacheKey)) return `file:///${cacheKey}`;
      if (url !== null) cacheKeys.add(cacheKey);
      return url;
    },
    clear: async () => cacheKeys.clear(),
  };
}

class FakeNetworkMonitor implements NetworkMonitor {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }
}

function createFakePasskeys() {
  const createPrompt = () => jest.fn(async (): Promise<object | null> => ({ id: 'credential-1' }));
  return { isSupported: true, createCredential: createPrompt(), getCredential: createPrompt() };
}

/** The services of one simulated phone. Render twice with the same ones to test a restart. */
export function createFakeServices() {
  const socketServer = new FakeSocketServer();
  const services = {
    apiUrl: API_URL,
    createPlanService: () => createFakePlanService('active'),
    createWebSocket: socketServer.createSocket,
    deviceName: 'Test phone',
    imageCache: createFakeImageCache(),
    network: new FakeNetworkMonitor(),
    passkeys: createFakePasskeys(),
    push: new FakePushService(),
    screenOrientation: new FakeScreenOrientation(),
    secureStore: createFakeSecureStore(),
    videoSharing: createFakeVideoSharing(),
  } satisfies Services;
  return { ...services, socketServer };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
