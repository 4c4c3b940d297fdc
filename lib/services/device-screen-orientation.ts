import {
  addOrientationChangeListener,
  lockAsync,
  Orientation,
  OrientationLock,
} from 'expo-screen-orientation';

import type { ScreenOrientation } from './screen-orientation';

const NATIVE_LOCKS = {
  portrait: OrientationLock.PORTRAIT_UP,
  landscape: OrientationLock.LANDSCAPE,
  sensor: OrientationLock.DEFAULT,
};
const LANDSCAPE_ORIENTATIONS = [Orientation.LANDSCAPE_LEFT, Orientation.LANDSCAPE_RIGHT];

/** Starts locked to portrait, which the native configuration does only on iOS. */
export function createDeviceScreenOrientation(): ScreenOrientation {
  void lockAsync(NATIVE_LOCKS.portrait);
  return {
    setLock: (lock) => void lockAsync(NATIVE_LOCKS[lock]),
    subscribe(listener) {
      const subscription = addOrientationChangeListener(({ orientationInfo }) =>
        listener(LANDSCAPE_ORIENTATIONS.includes(orientationInfo.orientation)),
      );
      return () => subscription.remove();
    },
  };
}
