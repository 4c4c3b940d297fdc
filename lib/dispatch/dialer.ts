import { Linking } from 'react-native';

import type { Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/stores/toast-store';

type PhoneNumber = Schemas['PhoneNumber'];

export const NATIONAL_EMERGENCY_NUMBER: PhoneNumber = { dialable: '911', formatted: '911' };

/** Opens the phone's dialer with `number`. The user places the call. */
export function openDialer(number: PhoneNumber): void {
  // This rejects on a device that has no phone, and on iOS if the user declines the call.
  Linking.openURL(`tel:${number.dialable}`).catch(() =>
    showToast({
      tone: 'danger',
      message: `No call was placed. The number is ${number.formatted}.`,
    }),
  );
}
