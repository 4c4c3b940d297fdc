import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const BADGE_MARGIN = 10;

/** The badges in the top left corner of a video. */
export function VideoBadges({
  isFullScreen,
  children,
}: {
  isFullScreen: boolean;
  children: ReactNode;
}) {
  const insets = useSafeAreaInsets();
  const { top, left, right } = isFullScreen ? insets : { top: 0, left: 0, right: 0 };
  return (
    <View
      className="absolute flex-row items-start gap-2"
      style={{ top, left, right, margin: BADGE_MARGIN, pointerEvents: 'none' }}
    >
      {children}
    </View>
  );
}
