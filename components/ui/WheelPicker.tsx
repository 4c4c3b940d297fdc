import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { playHaptic } from '@/lib/haptics';
import { applyOpacity } from '@/lib/theme/colors';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';

import { Text } from './Text';

const ROW_HEIGHT = 44;
const VISIBLE_ROW_COUNT = 5;
const CENTER_ROW_OFFSET = (ROW_HEIGHT * (VISIBLE_ROW_COUNT - 1)) / 2;

interface WheelPickerProps<Value> {
  /** Read by screen readers; not drawn. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A snapping column. An option is selected by scrolling it to the center or by pressing it. */
export function WheelPicker<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: WheelPickerProps<Value>) {
  const { card } = useThemeColors();
  const scrollViewRef = useRef<ScrollView>(null);
  const isUserScrollingRef = useRef(false);
  const selectedOffset = options.findIndex((option) => option.value === value) * ROW_HEIGHT;

  useEffect(() => {
    if (!isUserScrollingRef.current) scrollViewRef.current?.scrollTo({ y: selectedOffset });
  }, [selectedOffset]);

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  function selectCenteredOption({ contentOffset }: NativeScrollEvent) {
    const option = options[Math.round(contentOffset.y / ROW_HEIGHT)];
    if (option && isUserScrollingRef.current) selectValue(option.value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-1"
      style={{ height: ROW_HEIGHT * VISIBLE_ROW_COUNT }}
    >
      <View
        className="absolute inset-x-0 rounded-xl bg-muted"
        style={{ top: CENTER_ROW_OFFSET, height: ROW_HEIGHT }}
      />
      <ScrollView
        ref={scrollViewRef}
        nestedScrollEnabled
        snapToInterval={ROW_HEIGHT}
        decelerationRate="fast"
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingVertical: CENTER_ROW_OFFSET }}
        onContentSizeChange={() =>
          scrollViewRef.current?.scrollTo({ y: selectedOffset, animated: false })
        }
        onScrollBeginDrag={() => (isUserScrollingRef.current = true)}
        onMomentumScrollEnd={() => (isUserScrollingRef.current = false)}
        onScroll={(event) => selectCenteredOption(event.nativeEvent)}
      >
        {options.map((option) => (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={`${label} ${option.label}`}
            aria-checked={option.value === value}
            className="items-center justify-center"
            style={{ height: ROW_HEIGHT }}
            onPress={() => {
              isUserScrollingRef.current = false;
              selectValue(option.value);
            }}
          >
            <Text
              isTabular
              variant={option.value === value ? 'title' : 'bodyLarge'}
              color={option.value === value ? 'default' : 'muted'}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
      <LinearGradient
        colors={[card, applyOpacity(card, 0), applyOpacity(card, 0), card]}
        locations={[0, 0.2, 0.8, 1]}
        style={styles.edgeFade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  edgeFade: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
