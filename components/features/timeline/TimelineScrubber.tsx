import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { CameraPlayback } from '@/hooks/video/useCameraPlayback';
import { usePlayheadTime } from '@/hooks/video/usePlayheadTime';
import type { TimelineViewport } from '@/hooks/video/useTimelineViewport';
import { MINUTE_MS } from '@/lib/time/durations';
import { formatSiteDateTime } from '@/lib/time/site-time';
import { getZoomLevel, listPageIndexes } from '@/lib/video/timeline-scale';

import { TimelinePage } from './TimelinePage';

interface TimelineScrubberProps {
  cameraId: string;
  playback: CameraPlayback;
  viewport: TimelineViewport;
}

/** Recording coverage and events, which move under a fixed playhead. */
export function TimelineScrubber({ cameraId, playback, viewport }: TimelineScrubberProps) {
  const { timeZone } = useCurrentSite();
  const { gesture, levelIndex, pageIndex, playhead, msPerPoint } = viewport;
  const [width, setWidth] = useState(0);
  const time = usePlayheadTime(playback, MINUTE_MS);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Timeline"
        aria-valuetext={playback.isLive ? 'Live' : formatSiteDateTime(time, timeZone)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          playback.seekBy(
            getZoomLevel(levelIndex).tickIntervalMs *
              (nativeEvent.actionName === 'increment' ? 1 : -1),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-[92px] overflow-hidden bg-muted"
      >
        {listPageIndexes(pageIndex, width).map((index) => (
          <TimelinePage
            key={`${levelIndex}-${index}`}
            cameraId={cameraId}
            levelIndex={levelIndex}
            pageIndex={index}
            playhead={playhead}
            msPerPoint={msPerPoint}
          />
        ))}
        <View className="absolute bottom-0 left-1/2 top-5 -ml-px w-0.5 bg-foreground" />
      </View>
    </GestureDetector>
  );
}
