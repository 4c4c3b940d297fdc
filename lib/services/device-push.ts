import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Schemas } from '@/lib/api/types';

import type { PushPermission, PushService } from './push';

/** The server names a push's Android channel by its urgency. */
type ChannelId = Schemas['NotificationUrgency'];

const ALERT_CHANNEL_ID: ChannelId = 'time_sensitive';

/** Creating a channel that exists keeps the user's settings for it. */
async function createAndroidChannels(): Promise<void> {
  const { HIGH, DEFAULT, LOW } = Notifications.AndroidImportance;
  const channels: Record<ChannelId, Notifications.NotificationChannelInput> = {
    time_sensitive: {
      name: 'Alerts',
      description: 'People, vehicles, help requests, and outages while a site is armed',
      importance: HIGH,
      enableVibrate: true,
    },
    normal: {
      name: 'Equipment and plan',
      description: 'Problems with a camera, a gateway or your plan',
      importance: DEFAULT,
    },
    passive: {
      name: 'Back to normal',
      description: 'A camera or a gateway works again',
      importance: LOW,
    },
  };
  await Promise.all(
    Object.entries(channels).map(([id, channel]) =>
      Notifications.setNotificationChannelAsync(id, channel),
    ),
  );
}

/** Android lets the user block one channel while the app's permission stays granted. */
async function isAlertChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ALERT_CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<PushPermission> {
  // Android reports the status "denied" even before its first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'requestable' : 'denied';
  return (await isAlertChannelBlocked()) ? 'denied' : 'granted';
}

function subscribeToTaps(listener: (data: unknown) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (!response) return;
    // Otherwise the next subscriber would get the same tap.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDevicePushService(): PushService {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  // Without a handler, a push that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    platform,
    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },
    openSettings: () => Linking.openSettings(),
    async getToken() {
      // No push can arrive before the server has a token, so none precedes its channel.
      if (platform === 'android') await createAndroidChannels();
      return (await Notifications.getDevicePushTokenAsync()).data;
    },
    subscribeToToken(listener) {
      const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
      return () => subscription.remove();
    },
    subscribeToTaps,
    async reset() {
      // Android cannot delete its token while offline, which must not fail a sign-out.
      await Promise.allSettled([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
  };
}
