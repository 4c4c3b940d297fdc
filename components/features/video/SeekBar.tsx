import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { formatClockDuration, SECOND_MS } from '@/lib/time/durations';

const ACCESSIBILITY_STEP_MS = 5 * SECOND_MS;

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}

/** A clip's progress bar and its elapsed time. A drag seeks when it is released. */
export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps) {
  const [width, setWidth] = useState(1);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const shownPositionMs = clamp(dragPositionMs ?? positionMs, 0, durationMs);
  const percent = `${(100 * shownPositionMs) / durationMs}%` as const;
  const times = [shownPositionMs, durationMs].map(formatClockDuration);
  const getPositionAt = (x: number) => clamp(x / width, 0, 1) * durationMs;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onChange(({ x }) => setDragPositionMs(getPositionAt(x)))
    .onEnd(({ x }) => onSeek(getPositionAt(x)))
    .onFinalize(() => setDragPositionMs(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSeek(getPositionAt(x)));

  return (
    <>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Position in clip"
          aria-valuetext={times.join(' of ')}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={({ nativeEvent }) => {
            const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
            onSeek(clamp(positionMs + direction * ACCESSIBILITY_STEP_MS, 0, durationMs));
          }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="h-11 flex-1 justify-center"
        >
          <View className="h-1 overflow-hidden rounded-full bg-white/35">
            <View className="h-1 bg-white" style={{ width: percent }} />
          </View>
          {dragPositionMs !== null && (
            <View
              className="absolute -ml-2 h-4 w-4 rounded-full bg-white"
              style={{ left: percent }}
            />
          )}
        </View>
      </GestureDetector>
      <Text
        aria-hidden
        variant="caption"
        color="white"
        isTabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        className="pl-3"
      >
        {times.join(' / ')}
      </Text>
    </>
  );
}
