import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { OrientationLock } from '@/lib/services/screen-orientation';

/** Full screen follows the phone's rotation until the user toggles it. Other screens are portrait. */
export function useFullScreen(initialLock: OrientationLock = 'sensor') {
  const { screenOrientation } = useServices();
  const isFocused = useIsFocused();
  const [isFullScreen, setIsFullScreen] = useState(initialLock === 'landscape');

  const applyLock = useCallback(
    (lock: OrientationLock) => {
      screenOrientation.setLock(lock);
      setIsFullScreen(lock === 'landscape');
    },
    [screenOrientation],
  );

  // useFocusEffect would run a new screen's effect before the cleanup of the screen under it.
  useEffect(() => {
    if (!isFocused) return;
    screenOrientation.setLock(initialLock);
    const unsubscribe = screenOrientation.subscribe(setIsFullScreen);
    return () => {
      unsubscribe();
      screenOrientation.setLock('portrait');
      setIsFullScreen(initialLock === 'landscape');
    };
  }, [initialLock, isFocused, screenOrientation]);

  // Android's back button leaves full screen, unless the screen was opened in it.
  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen || initialLock === 'landscape') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        applyLock('portrait');
        return true;
      });
      return () => subscription.remove();
    }, [applyLock, initialLock, isFullScreen]),
  );

  return {
    isFullScreen,
    toggleFullScreen: () => applyLock(isFullScreen ? 'portrait' : 'landscape'),
  };
}

export type FullScreen = ReturnType<typeof useFullScreen>;
