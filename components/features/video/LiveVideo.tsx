import { useApi } from '@/hooks/useApi';
import { usePlaybackSource } from '@/hooks/video/usePlaybackSource';
import { readBody } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import { VideoPlayer, type VideoPlayerProps } from './VideoPlayer';

interface LiveVideoProps extends Pick<VideoPlayerProps, 'contentFit' | 'onStatusChange'> {
  cameraId: string;
  stream: Schemas['StreamKind'];
  onErrorChange?: (error: Error | null) => void;
}

/** Streams for as long as it is mounted, and reconnects by itself. */
export function LiveVideo({ cameraId, stream, onErrorChange, ...playerProps }: LiveVideoProps) {
  const { client } = useApi();
  const { source, reportFailure } = usePlaybackSource(
    (signal) =>
      readBody(
        client.GET('/cameras/{cameraId}/live', {
          params: { path: { cameraId }, query: { stream } },
          signal,
        }),
      ),
    onErrorChange,
  );
  if (!source) return null;
  return (
    <VideoPlayer
      {...playerProps}
      url={source.liveUrl}
      contentType="hls"
      onEnd={reportFailure}
      onFailure={reportFailure}
    />
  );
}
