import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import type { ChartSelection } from '@/hooks/insights/useChartSelection';
import { formatCount } from '@/lib/format-count';
import { playHaptic } from '@/lib/haptics';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';

const MIN_DRAG_DISTANCE = 8;
const LONG_PRESS_DURATION_MS = 300;

interface ChartTouchAreaProps {
  testID: string;
  selection: ChartSelection;
  /** The items fill the rows in order. */
  rowCount?: number;
}

/**
 * Covers a chart as one touch target, since its bars or cells are smaller than a finger. A tap
 * opens the item under it. A horizontal drag, or a drag after a long press, selects.
 */
export function ChartTouchArea({ testID, selection, rowCount = 1 }: ChartTouchAreaProps) {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [isDragging, setIsDragging] = useState(false);
  const columnCount = selection.itemCount / rowCount;

  function getIndexAt({ x, y }: { x: number; y: number }): number {
    const columnIndex = clamp(Math.floor((x / size.width) * columnCount), 0, columnCount - 1);
    const rowIndex = clamp(Math.floor((y / size.height) * rowCount), 0, rowCount - 1);
    return rowIndex * columnCount + columnIndex;
  }

  function selectItemAt(position: { x: number; y: number }) {
    const index = getIndexAt(position);
    if (index !== selection.index) playHaptic('selection');
    selection.selectItem(index);
    setIsDragging(true);
  }

  const createDrag = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onStart(selectItemAt)
      .onUpdate(selectItemAt)
      .onEnd(() => setIsDragging(false));
  const gesture = Gesture.Race(
    createDrag()
      .withTestId(`${testID}-drag`)
      .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
      .failOffsetY([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE]),
    createDrag().activateAfterLongPress(LONG_PRESS_DURATION_MS),
    Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .runOnJS(true)
      .maxDistance(MIN_DRAG_DISTANCE)
      .onStart((position) => selection.openItem(getIndexAt(position))),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        aria-hidden
        testID={testID}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        className="absolute inset-0 items-center"
      >
        {/* The hand covers the selection row under the chart. */}
        {isDragging && (
          <View className="absolute bottom-full mb-3 rounded-lg bg-primary px-3 py-1.5">
            <Text
              variant="label"
              color="onPrimary"
              isTabular
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {selection.title} · {formatCount(selection.eventCount, 'event')}
            </Text>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
