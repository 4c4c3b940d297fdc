import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SHEET_CLOSE_DURATION_MS } from '@/lib/stores/sheet-store';

const OPEN_TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: SHEET_CLOSE_DURATION_MS, easing: Easing.in(Easing.quad) };
const CLOSE_DRAG_DISTANCE = 60;

interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  /** The region that can be dragged. */
  header: ReactNode;
  children: ReactNode;
}

/** The backdrop and the sliding surface of a Sheet. */
export function SheetPanel({ isOpen, onClose, header, children }: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(isOpen ? withTiming(1, OPEN_TIMING) : withTiming(0, CLOSE_TIMING));
  }, [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, CLOSE_TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <View
      aria-hidden={!isOpen}
      className="flex-1"
      style={{ pointerEvents: isOpen ? 'auto' : 'none' }}
    >
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable focusable={false} className="flex-1 bg-black/60" onPress={() => onClose()} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + 24 }]}
      >
        <Animated.View style={[styles.panel, slideStyle]}>
          <View
            onAccessibilityEscape={onClose}
            className="shrink rounded-t-[20px] bg-card"
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View className="mb-1.5 mt-2 h-1 w-10 self-center rounded-full bg-neutral/30" />
                {header}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
});
