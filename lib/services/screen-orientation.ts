/** `sensor` follows the way in which the phone is held. */
export type OrientationLock = 'portrait' | 'landscape' | 'sensor';

export interface ScreenOrientation {
  setLock(lock: OrientationLock): void;
  /** Calls `listener` after each rotation. Returns the unsubscribe function. */
  subscribe(listener: (isLandscape: boolean) => void): () => void;
}
