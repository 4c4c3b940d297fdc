import { focusManager, onlineManager } from '@tanstack/react-query';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastViewport } from '@/components/ui/ToastViewport';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { ServicesContext } from '@/hooks/useServices';
import { useThemeColors } from '@/hooks/useThemeColors';
import { restoreSession } from '@/lib/auth/session';
import type { Services } from '@/lib/services/services';
import { setNetworkConnected } from '@/lib/stores/connectivity-store';
import { useSessionStore } from '@/lib/stores/session-store';

import { SessionProvider } from './SessionProvider';

/** Renders `children` once the stored session has been read, and remounts them when it changes. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const { isRestored, token } = useSessionStore();
  const { isOnline } = useConnectivity();
  const isAppActive = useIsAppActive();
  const { background } = useThemeColors();

  useEffect(() => void restoreSession(services), [services]);
  useEffect(() => services.network.subscribe(setNetworkConnected), [services]);
  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => focusManager.setFocused(isAppActive), [isAppActive]);
  // The native root view, which is white by default, shows during rotations and transitions.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            {isRestored && (
              <SessionProvider key={token} sessionToken={token}>
                {children}
              </SessionProvider>
            )}
            <ToastViewport />
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
