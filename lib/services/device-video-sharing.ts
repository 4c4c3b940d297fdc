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
    // A locked phone suspends the app and its download.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    try {
      const file = await File.downloadFileAsync(url, new File(directory, fileName), {
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(Math.max(bytesWritten / totalBytes, 0)),
      });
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
