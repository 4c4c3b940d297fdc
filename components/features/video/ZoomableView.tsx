import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. Pinch or double tap to zoom, and drag to pan while zoomed. */
export function ZoomableView({ children }: { children: ReactNode }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the content's edges outside the view. */
  function clampTransform(scale: number, x: number, y: number) {
    'worklet';
    const maxX = (size.width * (scale - 1)) / 2;
    const maxY = (size.height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the content under the focal point in position. */
  function zoomAround(scale: number, focalX: number, focalY: number) {
    'worklet';
    const { scale: previousScale, x, y } = transform.get();
    const growth = scale / previousScale - 1;
    return clampTransform(
      scale,
      x + growth * (x + size.width / 2 - focalX),
      y + growth * (y + size.height / 2 - focalY),
    );
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(
        zoomAround(clamp(transform.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY),
      );
    })
    .onEnd(() => {
      scheduleOnRN(setIsZoomed, transform.get().scale > 1);
    });

  // While disabled, it leaves drags to the scroll view and the back gesture.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform(scale, x + changeX, y + changeY));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      transform.set(withTiming(zoomAround(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y)));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const contentStyle = useAnimatedStyle(() => {
    // A rotation changes the size, and so the limits.
    const { scale, x, y } = clampTransform(
      transform.get().scale,
      transform.get().x,
      transform.get().y,
    );
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.viewport}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
