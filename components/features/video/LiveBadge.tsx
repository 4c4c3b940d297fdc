import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Camera } from '@/lib/api/types';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { formatClockDuration } from '@/lib/time/durations';
import { getLiveDelayMs } from '@/lib/video/player';

/** Shown only while live video advances, so a frozen picture is never labeled live. */
export function LiveBadge({ camera }: { camera: Camera }) {
  const isDelayed = camera.hasLongKeyframeInterval;
  return (
    <View className="flex-row items-center gap-1.5 rounded-md bg-black/70 px-2 py-[3px]">
      <View className={`h-2 w-2 rounded-full ${isDelayed ? 'bg-warning' : 'bg-success'}`} />
      <Text
        variant="caption"
        color="white"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        className="font-semibold"
      >
        {isDelayed ? `${formatClockDuration(getLiveDelayMs(camera))} BEHIND` : 'LIVE'}
      </Text>
    </View>
  );
}
