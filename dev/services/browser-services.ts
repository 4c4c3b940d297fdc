import { createApiPlanService } from '@/lib/services/plan-service';
import type { NetworkMonitor, SecureStore, Services } from '@/lib/services/services';

import { browserImageCache } from './browser-image-cache';
import { browserPasskeys } from './browser-passkeys';
import { createBrowserPushService } from './browser-push';
import { browserScreenOrientation, browserVideoSharing } from './browser-video';

const plainTextStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};

/** Stand-ins for the device services that a browser lacks. */
export function createBrowserServices(apiUrl: string, consoleUrl: string | null): Services {
  return {
    apiUrl,
    createPlanService: createApiPlanService,
    // A browser cannot set a WebSocket header. The dev proxy converts these subprotocols to one.
    createWebSocket: (url, sessionToken) => new WebSocket(url, ['bearer', sessionToken]),
    deviceName: 'Browser preview',
    imageCache: browserImageCache,
    network,
    passkeys: browserPasskeys,
    push: createBrowserPushService(consoleUrl),
    screenOrientation: browserScreenOrientation,
    secureStore: plainTextStore,
    videoSharing: browserVideoSharing,
  };
}
