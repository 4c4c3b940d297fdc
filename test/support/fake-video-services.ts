import type { OrientationLock, ScreenOrientation } from '@/lib/services/screen-orientation';
import type { DownloadOptions } from '@/lib/services/video-sharing';

export class FakeScreenOrientation implements ScreenOrientation {
  lock: OrientationLock = 'portrait';
  private readonly listeners = new Set<(isLandscape: boolean) => void>();

  setLock(lock: OrientationLock) {
    this.lock = lock;
  }

  subscribe(listener: (isLandscape: boolean) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  rotateToLandscape() {
    this.listeners.forEach((listener) => listener(true));
  }
}

export function createFakeVideoSharing() {
  return {
    downloadVideo: jest.fn<Promise<string>, [string, string, DownloadOptions]>(
      async (_url, fileName) => `file:///${fileName}`,
    ),
    deleteDownloads: jest.fn<void, []>(),
    shareVideo: jest.fn<Promise<void>, [string, string]>(),
    shareText: jest.fn<Promise<void>, [string]>(),
  };
}
