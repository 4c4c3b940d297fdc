import { View, type AccessibilityActionEvent, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { describeZonePoint, type ZonePoint } from '@/lib/alert-rules/zone';
import { playHaptic } from '@/lib/haptics';
import { mergeClasses } from '@/lib/theme/merge-classes';

import type { PictureSize } from './ZoneOverlay';

export const HANDLE_TARGET_SIZE = 44;

/** A screen reader's actions, each of which moves the point by 5% of the picture. */
const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', offset: { x: -0.05, y: 0 } },
  { name: 'moveRight', label: 'Move right', offset: { x: 0.05, y: 0 } },
  { name: 'moveUp', label: 'Move up', offset: { x: 0, y: -0.05 } },
  { name: 'moveDown', label: 'Move down', offset: { x: 0, y: 0.05 } },
];

/** Centers a touch target on `point`, in a layer that overhangs the picture by half a target. */
export function getHandleStyle(point: ZonePoint, pictureSize: PictureSize): ViewStyle {
  return {
    position: 'absolute',
    left: point.x * pictureSize.width,
    top: point.y * pictureSize.height,
    width: HANDLE_TARGET_SIZE,
    height: HANDLE_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

interface ZoneHandleProps {
  label: string;
  /** The position before the current drag. */
  point: ZonePoint;
  /** The position during a drag, and otherwise `point`. */
  shownPoint: ZonePoint;
  pictureSize: PictureSize;
  isSelected: boolean;
  onSelect: () => void;
  /** Called during a drag, and with null when it ends. */
  onDrag: (position: ZonePoint | null) => void;
  onMove: (position: ZonePoint) => void;
}

/** A corner of a zone. */
export function ZoneHandle({
  label,
  point,
  shownPoint,
  pictureSize,
  isSelected,
  onSelect,
  onDrag,
  onMove,
}: ZoneHandleProps) {
  function translatePoint(drag: { translationX: number; translationY: number }): ZonePoint {
    return {
      x: point.x + drag.translationX / pictureSize.width,
      y: point.y + drag.translationY / pictureSize.height,
    };
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const offset = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName)?.offset;
    onSelect();
    if (offset) onMove({ x: point.x + offset.x, y: point.y + offset.y });
  }

  // With no minimum distance, it activates before the scroll view and the back gesture can.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      playHaptic('selection');
      onSelect();
    })
    .onUpdate((drag) => onDrag(translatePoint(drag)))
    .onEnd((drag) => onMove(translatePoint(drag)))
    .onFinalize(() => onDrag(null));

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="button"
        aria-label={`${label}, ${describeZonePoint(point)}`}
        aria-selected={isSelected}
        accessibilityActions={[
          { name: 'activate' },
          ...MOVE_ACTIONS.map(({ offset, ...action }) => action),
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        style={getHandleStyle(shownPoint, pictureSize)}
      >
        <View
          className={mergeClasses(
            'rounded-full border-[3px]',
            isSelected ? 'h-7 w-7 border-white bg-info' : 'h-5 w-5 border-info bg-white',
          )}
        />
      </View>
    </GestureDetector>
  );
}
