import NetInfo from '@react-native-community/netinfo';
import * as Device from 'expo-device';
import { Image } from 'expo-image';
import * as ExpoSecureStore from 'expo-secure-store';

import { createDevicePasskeyService } from './device-passkeys';
import { createDevicePushService } from './device-push';
import { createDeviceScreenOrientation } from './device-screen-orientation';
import { deviceVideoSharing } from './device-video-sharing';
import { createApiPlanService } from './plan-service';
import type { ImageCache, NetworkMonitor, SecureStore, Services, Socket } from './services';

/** React Native's WebSocket takes request headers in a third argument, which the DOM type lacks. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

// The token stays out of backups, and is readable when a notification starts the app while locked.
const KEYCHAIN_OPTIONS = {
  keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const secureStore: SecureStore = {
  getItem: (key) => ExpoSecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => ExpoSecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteItem: (key) => ExpoSecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

/** expo-image stores each image that it loads under the `cacheKey` of its source. */
const imageCache: ImageCache = {
  async resolveUri(cacheKey, url) {
    const path = await Image.getCachePathAsync(cacheKey);
    return path === null ? url : `file://${path}`;
  },
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability test would poll a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

function createWebSocket(url: string, sessionToken: string): Socket {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  return new NativeWebSocket(url, undefined, {
    headers: { Authorization: `Bearer ${sessionToken}` },
  });
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    createPlanService: createApiPlanService,
    createWebSocket,
    deviceName: Device.modelName ?? 'Phone',
    imageCache,
    network: createNetworkMonitor(),
    passkeys: createDevicePasskeyService(),
    push: createDevicePushService(),
    screenOrientation: createDeviceScreenOrientation(),
    secureStore,
    videoSharing: deviceVideoSharing,
  };
}
