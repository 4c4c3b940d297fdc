import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The 16:9 area of a video. In full screen it covers its Screen, safe areas included, without
 * remounting its children, so the video keeps playing.
 */
export function VideoFrame({
  isFullScreen,
  children,
}: {
  isFullScreen: boolean;
  children: ReactNode;
}) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="overflow-hidden bg-black"
      style={
        isFullScreen
          ? { position: 'absolute', zIndex: 1, top: -top, left: -left, right: -right, bottom: 0 }
          : { width: '100%', aspectRatio: 16 / 9 }
      }
    >
      {isFullScreen && <StatusBar hidden />}
      {children}
    </View>
  );
}
