import type { ScreenOrientation } from '@/lib/services/screen-orientation';
import type { VideoSharing } from '@/lib/services/video-sharing';

/** A browser window does not rotate, so full screen keeps the window's shape. */
export const browserScreenOrientation: ScreenOrientation = {
  setLock: () => undefined,
  subscribe: () => () => undefined,
};

function saveFile(uri: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** Saves to the browser's downloads in place of the share sheet. */
export const browserVideoSharing: VideoSharing = {
  async downloadVideo(url, _fileName, { onProgress, signal }) {
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    const totalByteCount = Number(response.headers.get('Content-Length'));
    let byteCount = 0;
    const progressCounter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        byteCount += chunk.length;
        onProgress(byteCount / totalByteCount);
        controller.enqueue(chunk);
      },
    });
    return URL.createObjectURL(
      await new Response(response.body?.pipeThrough(progressCounter)).blob(),
    );
  },
  deleteDownloads: () => undefined,
  shareVideo: async (uri, fileName) => saveFile(uri, fileName),
  shareText: async (text) => saveFile(URL.createObjectURL(new Blob([text])), 'Clip details.txt'),
};
