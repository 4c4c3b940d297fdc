import type { ExpoConfig } from 'expo/config';

const ICON_BACKGROUND_COLOR = '#0f172a';
const NOTIFICATION_COLOR = '#f59e0b';

/** The variable may be unset, because NativeWind also loads this file when it bundles dev/. */
function readApiUrl(): URL | undefined {
  const value = process.env.YARDLIGHT_API_URL;
  if (value === undefined) return undefined;
  if (!URL.canParse(value) || !value.startsWith('https://')) {
    throw new Error(`YARDLIGHT_API_URL must be the server's https:// address, but is "${value}"`);
  }
  return new URL(value);
}

const apiUrl = readApiUrl();
const applicationId = process.env.YARDLIGHT_APPLICATION_ID ?? 'com.yardlight.app';

const config: ExpoConfig = {
  name: 'Yardlight',
  slug: 'yardlight',
  scheme: 'yardlight',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: apiUrl && [`webcredentials:${apiUrl.hostname}`],
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: ICON_BACKGROUND_COLOR,
    },
    googleServicesFile: process.env.YARDLIGHT_GOOGLE_SERVICES_FILE,
    // The offline cache must not reach another phone through a backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-font',
    'expo-image',
    [
      'expo-notifications',
      {
        defaultChannel: 'time_sensitive',
        icon: './assets/notification-icon.png',
        color: NOTIFICATION_COLOR,
      },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    ],
    'expo-video',
  ],
  extra: { apiUrl: apiUrl?.href.replace(/\/$/, '') },
};

export default config;
