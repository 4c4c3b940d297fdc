import { useState } from 'react';
import { View } from 'react-native';

import { CameraSnapshot } from '@/components/features/cameras/CameraSnapshot';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import type { CameraPlayback } from '@/hooks/video/useCameraPlayback';
import type { FullScreen } from '@/hooks/video/useFullScreen';
import { usePlayheadTime } from '@/hooks/video/usePlayheadTime';
import type { TimelineViewport } from '@/hooks/video/useTimelineViewport';
import type { Camera, Schemas } from '@/lib/api/types';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { SECOND_MS } from '@/lib/time/durations';
import {
  formatSiteDay,
  formatSiteTimeWithSeconds,
  formatZoneAbbreviation,
} from '@/lib/time/site-time';
import type { PlayerStatus } from '@/lib/video/player';
import { describeCameraOutage, describePlaybackError } from '@/lib/video/video-problems';

import { LiveBadge } from './LiveBadge';
import { LiveVideo } from './LiveVideo';
import { OverlayTextButton } from './OverlayTextButton';
import { PreviewFrame } from './PreviewFrame';
import { RecordedVideo } from './RecordedVideo';
import { StepControls } from './StepControls';
import { VideoBadges } from './VideoBadges';
import { VideoControlBar } from './VideoControlBar';
import { VideoFrame } from './VideoFrame';
import { VideoMessage } from './VideoMessage';
import { VideoSpinner } from './VideoSpinner';
import { ZoomableView } from './ZoomableView';

interface CameraVideoProps {
  camera: Camera;
  playback: CameraPlayback;
  viewport: TimelineViewport;
  fullScreen: FullScreen;
}

/** The video area of Camera view. */
export function CameraVideo({ camera, playback, viewport, fullScreen }: CameraVideoProps) {
  const site = useCurrentSite();
  const { getOfflineReason } = useConnectivity();
  const isScreenVisible = useIsScreenVisible();
  const [status, setStatus] = useState<PlayerStatus>('loading');
  const [error, setError] = useState<Error | null>(null);
  const [stream, setStream] = useState<Schemas['StreamKind']>('main');
  const { isLive, isScrubbing } = playback;

  const offlineReason = getOfflineReason(isLive ? 'Live video' : 'Recorded video');
  const outage = describeCameraOutage({
    site,
    camera,
    isLive: isLive && !isScrubbing,
    offlineReason,
  });
  const problem =
    outage ?? (error && status === 'loading' && !isScrubbing ? describePlaybackError(error) : null);
  const canPlay = isScreenVisible && !outage;
  const playerProps = {
    cameraId: camera.id,
    stream,
    onStatusChange: setStatus,
    onErrorChange: setError,
  };

  return (
    <VideoFrame isFullScreen={fullScreen.isFullScreen}>
      <ZoomableView>
        {isLive && status === 'loading' && (
          <CameraSnapshot
            camera={camera}
            contentFit="contain"
            className="absolute inset-0 bg-black"
          />
        )}
        {canPlay && isLive && <LiveVideo key={stream} {...playerProps} />}
        {canPlay && !isLive && (
          <RecordedVideo
            key={`${stream} ${playback.recordingKey}`}
            {...playerProps}
            playback={playback}
          />
        )}
        {canPlay && (isScrubbing || (!isLive && status === 'loading' && !problem)) && (
          <PreviewFrame cameraId={camera.id} viewport={viewport} isScrubbing={isScrubbing} />
        )}
      </ZoomableView>
      {problem && <VideoMessage {...problem} />}
      {!problem && !isScrubbing && status !== 'ready' && <VideoSpinner />}
      <VideoBadges isFullScreen={fullScreen.isFullScreen}>
        {fullScreen.isFullScreen && (
          <Badge variant="overlay" label={camera.name} className="shrink" />
        )}
        {isLive && !isScrubbing && status === 'ready' && <LiveBadge camera={camera} />}
      </VideoBadges>
      {(!outage || fullScreen.isFullScreen) && (
        <VideoControlBar fullScreen={fullScreen}>
          {fullScreen.isFullScreen && <FullScreenControls playback={playback} />}
          {camera.hasSubstream && (
            <OverlayTextButton
              label={stream === 'main' ? 'HD' : 'SD'}
              accessibilityLabel={
                stream === 'main' ? 'Switch to low quality' : 'Switch to high quality'
              }
              onPress={() => setStream(stream === 'main' ? 'sub' : 'main')}
            />
          )}
        </VideoControlBar>
      )}
    </VideoFrame>
  );
}

function FullScreenControls({ playback }: { playback: CameraPlayback }) {
  const { timeZone } = useCurrentSite();
  const time = usePlayheadTime(playback, SECOND_MS);
  return (
    <>
      <StepControls playback={playback} isOverVideo />
      <View className="flex-1 px-2">
        <Text
          variant="label"
          color="white"
          isTabular
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {formatSiteDay(time, timeZone)}, {formatSiteTimeWithSeconds(time, timeZone)}{' '}
          {formatZoneAbbreviation(time, timeZone)}
        </Text>
      </View>
      {!playback.isLive && <OverlayTextButton label="Go live" onPress={playback.goLive} />}
    </>
  );
}
