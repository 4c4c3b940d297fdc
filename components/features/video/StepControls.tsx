import { IconButton } from '@/components/ui/IconButton';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useConnectivity } from '@/hooks/useConnectivity';
import type { CameraPlayback } from '@/hooks/video/useCameraPlayback';
import { STEP_MS } from '@/lib/video/player';

import { PlayPauseButton } from './PlayPauseButton';

/** Play or pause, between the 10 s steps. */
export function StepControls({
  playback,
  isOverVideo = false,
}: {
  playback: CameraPlayback;
  isOverVideo?: boolean;
}) {
  const { isOnline } = useConnectivity();
  const isDisabled = !useCurrentSite().isGatewayOnline || !isOnline;
  const isPauseDisabled = isDisabled || !playback.canPause;
  const stepProps = { variant: isOverVideo ? 'overlay' : 'ghost', iconSize: 28 } as const;
  return (
    <>
      <IconButton
        {...stepProps}
        icon="replay10"
        label="Back 10 seconds"
        isDisabled={isDisabled}
        onPress={() => playback.seekBy(-STEP_MS)}
      />
      <PlayPauseButton
        variant={isOverVideo ? 'overlay' : 'primary'}
        iconSize={28}
        className="h-[52px] w-[52px]"
        isPaused={playback.isPaused || isPauseDisabled}
        isDisabled={isPauseDisabled}
        onPress={playback.togglePause}
      />
      <IconButton
        {...stepProps}
        icon="forward10"
        label="Forward 10 seconds"
        isDisabled={isDisabled || playback.isLive}
        onPress={() => playback.seekBy(STEP_MS)}
      />
    </>
  );
}
