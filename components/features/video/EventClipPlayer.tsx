import { useNavigation } from '@react-navigation/native';

import { Badge } from '@/components/ui/Badge';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useClipPlayback } from '@/hooks/video/useClipPlayback';
import type { FullScreen } from '@/hooks/video/useFullScreen';
import type { SiteEvent } from '@/lib/api/types';
import { serializeTime } from '@/lib/video/time-range';
import { CLIP_EXPIRED, describeMissingClip } from '@/lib/video/video-problems';

import { ClipVideo } from './ClipVideo';
import { EventSnapshot } from './EventSnapshot';
import { PlayPauseButton } from './PlayPauseButton';
import { SeekBar } from './SeekBar';
import { VideoBadges } from './VideoBadges';
import { VideoControlBar } from './VideoControlBar';
import { VideoFrame } from './VideoFrame';
import { VideoMessage } from './VideoMessage';
import { VideoSpinner } from './VideoSpinner';
import { ZoomableView } from './ZoomableView';

interface EventClipPlayerProps {
  event: SiteEvent;
  /** In epoch milliseconds. Defaults to the start of the clip. */
  initialTime?: number;
  /** From a screen that can fill the display. Without it, full screen opens the ClipPlayback screen. */
  fullScreen?: FullScreen;
}

/** An event's snapshot until its clip arrives, and then the clip. */
export function EventClipPlayer({
  event,
  initialTime,
  fullScreen: screenFullScreen,
}: EventClipPlayerProps) {
  const navigation = useNavigation();
  const { isGatewayOnline } = useCurrentSite();
  const { isOnline } = useConnectivity();
  const isScreenVisible = useIsScreenVisible();
  const playback = useClipPlayback(event.clipKey, initialTime);
  const { clip, status, error } = playback;

  const fullScreen = screenFullScreen ?? {
    isFullScreen: false,
    toggleFullScreen: () =>
      navigation.navigate('ClipPlayback', {
        eventId: event.id,
        at: playback.positionMs < playback.durationMs ? serializeTime(playback.time) : undefined,
        isFullScreenOnly: true,
      }),
  };
  const { isFullScreen } = fullScreen;

  if (event.clipExpired || playback.hasExpired) {
    return (
      <VideoFrame isFullScreen={isFullScreen}>
        <VideoMessage {...CLIP_EXPIRED} />
        {isFullScreen && <VideoControlBar fullScreen={fullScreen} />}
      </VideoFrame>
    );
  }

  const hasFrame = status !== 'loading';
  const missingClip = hasFrame ? null : describeMissingClip({ error, isOnline, isGatewayOnline });
  // The first stored clip ends the wait at once, without the backoff of the failed requests.
  const sourceKey = `${playback.sourceKey} ${event.clipKey === null}`;

  return (
    <VideoFrame isFullScreen={isFullScreen}>
      <ZoomableView>
        {!hasFrame && <EventSnapshot event={event} />}
        {isScreenVisible && (isOnline || hasFrame) && (
          <ClipVideo key={sourceKey} eventId={event.id} playback={playback} />
        )}
      </ZoomableView>
      {status !== 'ready' && !missingClip && <VideoSpinner />}
      <VideoBadges isFullScreen={isFullScreen}>
        {missingClip && <Badge variant="overlay" {...missingClip} />}
        {hasFrame && playback.isWaitingForMore && (
          <Badge variant="overlay" icon="pending" label="More video is on its way" />
        )}
      </VideoBadges>
      <VideoControlBar fullScreen={fullScreen}>
        {clip && !missingClip && (
          <>
            <PlayPauseButton
              variant="overlay"
              isPaused={playback.isPaused}
              onPress={playback.togglePause}
            />
            <SeekBar
              positionMs={playback.positionMs}
              durationMs={playback.durationMs}
              onSeek={playback.seekTo}
            />
          </>
        )}
      </VideoControlBar>
    </VideoFrame>
  );
}
