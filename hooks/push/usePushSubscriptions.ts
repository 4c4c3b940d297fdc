import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';

import { useNotificationTaps } from './useNotificationTaps';
import { usePushPermission } from './usePushPermission';
import { usePushRegistration } from './usePushRegistration';

/** Asks for the notification permission, keeps this phone registered, and handles taps. */
export function usePushSubscriptions(): void {
  const { push } = useServices();
  const { permission, enablePush } = usePushPermission();
  const { data: registeredToken, refetch: renewRegistration } = usePushRegistration();
  useNotificationTaps();

  const showPermissionPrompt = useEffectEvent(enablePush);
  useEffect(() => {
    if (permission === 'requestable') showPermissionPrompt();
  }, [permission]);

  useEffect(() => {
    if (!registeredToken) return;
    return push.subscribeToToken((token) => {
      if (token !== registeredToken) void renewRegistration({ cancelRefetch: false });
    });
  }, [push, registeredToken, renewRegistration]);
}
