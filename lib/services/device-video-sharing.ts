import { Directory, File, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { VideoSharing } from './video-sharing';

const KEEP_AWAKE_TAG = 'video-download';

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteDownloads(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}

export const deviceVideoSharing: VideoSharing = {
  async downloadVideo(url, fileName, { onProgress, signal }) {
    // The file is deleted at the next download, since another app may read it after the sheet closes.
    deleteDownloads();
    const directory = getDownloadDirectory();
    directory.create();
    const file = new File(directory, fileName);
    // A gateway can take over 10 s to open an hour of video on a hard disk. On Android,
    // `File.downloadFileAsync` times out after 10 s, and a task after 60 s.
    const task = File.createDownloadTask(url, file, {
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(Math.max(bytesWritten / totalBytes, 0)),
    });
    // On Android, a task that is canceled between two reads never settles.
    const cancellation = new Promise<never>((_, reject) => {
      signal.addEventListener('abort', () => reject(new Error('the download was canceled')));
    });
    // A locked phone suspends the app and its download.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    try {
      await Promise.race([task.downloadAsync(), cancellation]);
      return file.uri;
    } finally {
      await deactivateKeepAwake(KEEP_AWAKE_TAG);
    }
  },
  deleteDownloads,
  shareVideo: (uri, fileName) =>
    shareAsync(uri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4', dialogTitle: fileName }),
  async shareText(text) {
    await Share.share({ message: text });
  },
};
