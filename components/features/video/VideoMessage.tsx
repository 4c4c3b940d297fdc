import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { VideoProblem } from '@/lib/video/video-problems';

/** The video area does not grow with the text size. */
const MAX_FONT_SCALE = 1.2;

/** Covers a video area and says why it does not play. */
export function VideoMessage({ icon, title, message }: VideoProblem) {
  return (
    <View
      aria-live="polite"
      className="absolute inset-0 items-center justify-center gap-1 bg-black/75 px-6"
    >
      <Icon name={icon} size={28} color="white" />
      <Text
        variant="heading"
        color="white"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        {title}
      </Text>
      <Text color="white" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center opacity-80">
        {message}
      </Text>
    </View>
  );
}
