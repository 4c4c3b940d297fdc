export interface DownloadOptions {
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
}

export interface VideoSharing {
  /** Downloads an MP4, in place of the previous download, and returns its local URI. */
  downloadVideo(url: string, fileName: string, options: DownloadOptions): Promise<string>;
  deleteDownloads(): void;
  /** Opens the system's share sheet. */
  shareVideo(uri: string, fileName: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
