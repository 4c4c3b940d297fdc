import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import { useThemeColors } from '@/hooks/useThemeColors';
import { TIMELINE_REFRESH_MS, usePageCoverage, usePageEvents } from '@/hooks/video/useTimelinePage';
import { EVENT_TYPES } from '@/lib/alerts/event-types';
import { applyOpacity } from '@/lib/theme/colors';
import { mergeRanges, type TimeRange } from '@/lib/video/time-range';
import {
  getPage,
  getPagePercent,
  getZoomLevel,
  listTicks,
  MIN_LABEL_SPACING,
} from '@/lib/video/timeline-scale';

/** A bar that continues on the next page reaches this far past the edge, to hide its round end. */
const OVERHANG_PERCENT = 2;

interface PagePosition {
  levelIndex: number;
  pageIndex: number;
}

interface TimelinePageProps extends PagePosition {
  cameraId: string;
  playhead: SharedValue<number>;
  msPerPoint: SharedValue<number>;
}

/** Its contents are placed in percent, so a pinch spreads them without a render or distortion. */
export const TimelinePage = memo(function TimelinePage({
  cameraId,
  playhead,
  msPerPoint,
  ...position
}: TimelinePageProps) {
  const { from, to } = getPage(position.levelIndex, position.pageIndex);
  // Separate styles, so that a pan changes only the transform and causes no layout.
  const widthStyle = useAnimatedStyle(() => ({ width: (to - from) / msPerPoint.get() }));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (from - playhead.get()) / msPerPoint.get() }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.page, widthStyle, offsetStyle]}>
      <PageRuler {...position} />
      <PageBars cameraId={cameraId} page={{ from, to }} />
    </Animated.View>
  );
});

function PageRuler({ levelIndex, pageIndex }: PagePosition) {
  const { timeZone } = useCurrentSite();
  const backgroundColor = useThemeColors()['muted-foreground'];
  const page = getPage(levelIndex, pageIndex);
  return listTicks(page, getZoomLevel(levelIndex), timeZone).map(({ time, label }) => (
    <View
      key={time}
      style={[
        styles.tick,
        { left: `${getPagePercent(time, page)}%`, height: label ? 11 : 5, backgroundColor },
      ]}
    >
      {label && (
        <Text
          variant="caption"
          color="neutral"
          isTabular
          maxFontSizeMultiplier={1.2}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </View>
  ));
}

function PageBars({ cameraId, page }: { cameraId: string; page: TimeRange }) {
  const colors = useThemeColors();
  const now = useNow(TIMELINE_REFRESH_MS);
  const spans = usePageCoverage(cameraId, page, now).data?.spans ?? [];
  const events = usePageEvents(cameraId, page, now).data ?? [];

  function renderBars(ranges: TimeRange[], backgroundColor: string) {
    return mergeRanges(ranges, (page.to - page.from) / 1000)
      .filter(({ to }) => to > page.from)
      .map(({ from, to }) => {
        const left = from <= page.from ? -OVERHANG_PERCENT : getPagePercent(from, page);
        const right = to >= page.to ? 100 + OVERHANG_PERCENT : getPagePercent(to, page);
        return (
          <View
            key={backgroundColor + from}
            style={[styles.bar, { left: `${left}%`, width: `${right - left}%`, backgroundColor }]}
          />
        );
      });
  }

  const recordedRanges = spans.map(({ from, to }) => ({
    from: Date.parse(from),
    to: Date.parse(to),
  }));
  // The server lists the most urgent type last, so it is drawn on top.
  const types = [...new Set(events.map(({ type }) => type))];
  return (
    <View style={[styles.bars, { backgroundColor: colors.muted }]}>
      {renderBars(recordedRanges, applyOpacity(colors.neutral, 0.35))}
      {types.flatMap((type) => {
        const ranges = events
          .filter((event) => event.type === type)
          .map((event) => ({
            from: Date.parse(event.startedAt),
            to: Date.parse(event.lastSeenAt),
          }));
        return renderBars(ranges, colors[EVENT_TYPES[type].tone]);
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', left: '50%', top: 0, bottom: 0, pointerEvents: 'none' },
  tick: { position: 'absolute', top: 23, width: 1 },
  label: {
    position: 'absolute',
    top: -19,
    left: -MIN_LABEL_SPACING / 2,
    width: MIN_LABEL_SPACING,
    textAlign: 'center',
  },
  // Reaches under the next page, so that rounding leaves no line between the two.
  bars: { position: 'absolute', left: 0, right: -1, top: 44, height: 34, overflow: 'hidden' },
  bar: { position: 'absolute', top: 0, bottom: 0, minWidth: 4, borderRadius: 4 },
});
