import { useEventListener } from 'expo';
import {
  useVideoPlayer,
  VideoView,
  type VideoContentFit,
  type VideoPlayer as NativePlayer,
} from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECOND_MS } from '@/lib/time/durations';
import { POSITION_INTERVAL_MS, type PlayerHandle, type PlayerStatus } from '@/lib/video/player';

const BUFFERING_DELAY_MS = 1.5 * SECOND_MS;
/** Native players can freeze without an error, so a position that stands still this long is one. */
const STALL_TIMEOUT_MS = 15 * SECOND_MS;

export interface VideoPlayerProps {
  url: string;
  contentType: 'hls' | 'progressive';
  startPositionMs?: number;
  isPaused?: boolean;
  contentFit?: VideoContentFit;
  onStatusChange: (status: PlayerStatus) => void;
  onPositionChange?: (positionMs: number) => void;
  onEnd: () => void;
  /** Called for an error or a long stall. Only a new `url` plays again. */
  onFailure: () => void;
  ref?: Ref<PlayerHandle>;
}

function configurePlayer(player: NativePlayer): void {
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
}

function seekPlayer(player: NativePlayer, positionMs: number): void {
  player.currentTime = positionMs / SECOND_MS;
}

/** Fills its parent, and is transparent until the first frame. Unmounting releases the decoder. */
export function VideoPlayer(props: VideoPlayerProps) {
  return <SingleSourcePlayer key={props.url} {...props} />;
}

function SingleSourcePlayer({
  url,
  contentType,
  startPositionMs = 0,
  isPaused = false,
  contentFit = 'contain',
  onStatusChange,
  onPositionChange,
  onEnd,
  onFailure,
  ref,
}: VideoPlayerProps) {
  const player = useVideoPlayer({ uri: url, contentType }, configurePlayer);
  const [isReady, setIsReady] = useState(false);
  const [isBuffering, setIsBuffering] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      trySeekTo(positionMs) {
        if (isReady) seekPlayer(player, positionMs);
        return isReady;
      },
    }),
    [player, isReady],
  );
  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'statusChange', ({ status }) => handleNativeStatus(status));

  function handleNativeStatus(status: NativePlayer['status']) {
    if (status === 'error') onFailure();
    if (status === 'readyToPlay' && !isReady) {
      if (startPositionMs > 0) seekPlayer(player, startPositionMs);
      setIsReady(true);
    }
  }

  useEffect(() => {
    if (!isReady) return;
    if (isPaused) player.pause();
    else player.play();
  }, [player, isReady, isPaused]);

  const handlePosition = useEffectEvent((positionMs: number, stalledMs: number) => {
    // The player starts to load before its listeners are attached, so a status change can be missed.
    if (!isReady) handleNativeStatus(player.status);
    else if (stalledMs === 0) onPositionChange?.(positionMs);
    setIsBuffering(isReady && stalledMs >= BUFFERING_DELAY_MS);
    if (stalledMs >= STALL_TIMEOUT_MS) onFailure();
  });

  useEffect(() => {
    if (isReady && isPaused) return;
    let previousPosition = player.currentTime;
    let stalledMs = 0;
    const timer = setInterval(() => {
      const position = player.currentTime;
      stalledMs = position === previousPosition ? stalledMs + POSITION_INTERVAL_MS : 0;
      previousPosition = position;
      handlePosition(position * SECOND_MS, stalledMs);
    }, POSITION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [player, isReady, isPaused]);

  const reportStatus = useEffectEvent(onStatusChange);
  useEffect(() => {
    if (!isReady) return;
    reportStatus(isBuffering && !isPaused ? 'buffering' : 'ready');
    return () => reportStatus('loading');
  }, [isReady, isBuffering, isPaused]);

  return (
    <View aria-hidden style={[styles.container, { opacity: isReady ? 1 : 0 }]}>
      <VideoView
        player={player}
        contentFit={contentFit}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // On Android, only a TextureView can be scaled, rounded and transparent.
        surfaceType="textureView"
        useExoShutter={false}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  video: { width: '100%', height: '100%' },
});
