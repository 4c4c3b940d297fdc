import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';
import { useServices } from '@/hooks/useServices';
import { readBody } from '@/lib/api/client';
import { ApiError, getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { formatExportFileName } from '@/lib/video/export-details';
import { serializeRange, type TimeRange } from '@/lib/video/time-range';

const DOWNLOAD_ERROR_MESSAGE =
  'The download stopped. Check your connection and free storage, then try again.';

export type ExportSource = { eventId: string } | { cameraId: string; range: TimeRange };

export interface ExportedVideo {
  uri: string;
  fileName: string;
  file: Schemas['VideoFile'];
}

/** Downloads an event's clip or a range of a recording. Unmounting cancels the download. */
export function useVideoExport(cameraName: string) {
  const { client } = useApi();
  const { videoSharing } = useServices();
  const site = useCurrentSite();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function exportVideo(source: ExportSource): Promise<ExportedVideo> {
    abortControllerRef.current = new AbortController();
    const options = { signal: abortControllerRef.current.signal, onProgress: setProgress };
    setProgress(0);

    async function downloadVideo(url: string, startTime: string | number) {
      const fileName = formatExportFileName({ site, cameraName }, startTime);
      return { fileName, uri: await videoSharing.downloadVideo(url, fileName, options) };
    }

    if ('eventId' in source) {
      const clip = await readBody(
        client.POST('/events/{eventId}/clip/export', { params: { path: source } }),
      );
      return { ...(await downloadVideo(clip.url, clip.startedAt)), file: clip };
    }
    const { cameraId, range } = source;
    const { id: exportId, url } = await readBody(
      client.POST('/cameras/{cameraId}/exports', {
        params: { path: { cameraId } },
        body: serializeRange(range),
      }),
    );
    const download = await downloadVideo(url, range.from);
    return {
      ...download,
      file: await readBody(client.GET('/exports/{exportId}', { params: { path: { exportId } } })),
    };
  }

  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: exportVideo,
    meta: { isErrorHandled: true },
  });
  const errorMessage = error instanceof ApiError ? getErrorMessage(error) : DOWNLOAD_ERROR_MESSAGE;

  return {
    video: data,
    /** From 0 to 1, or null unless a download is running. */
    progress: isPending ? progress : null,
    errorMessage: error ? errorMessage : undefined,
    startExport: mutate,
    /** Cancels a running download, and forgets a finished one. */
    resetExport() {
      abortControllerRef.current?.abort();
      reset();
    },
  };
}
