import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import type { FullScreen } from '@/hooks/video/useFullScreen';

import { VideoScrim } from './VideoScrim';

/** The controls along the bottom of a video, which end with the full screen button. */
export function VideoControlBar({
  fullScreen,
  children,
}: {
  fullScreen: FullScreen;
  children?: ReactNode;
}) {
  const { isFullScreen, toggleFullScreen } = fullScreen;
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <>
      <VideoScrim height={isFullScreen ? 96 + bottom : 64} />
      <View
        className="absolute flex-row items-center justify-end px-1"
        style={isFullScreen ? { left, right, bottom } : { left: 0, right: 0, bottom: 0 }}
      >
        {children}
        <IconButton
          variant="overlay"
          icon={isFullScreen ? 'fullscreenExit' : 'fullscreen'}
          label={isFullScreen ? 'Exit full screen' : 'Full screen'}
          onPress={toggleFullScreen}
        />
      </View>
    </>
  );
}
