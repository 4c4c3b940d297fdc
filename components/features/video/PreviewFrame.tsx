import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useNow } from '@/hooks/useNow';
import { useSharedValueState } from '@/hooks/useSharedValueState';
import { TIMELINE_REFRESH_MS, usePageCoverage } from '@/hooks/video/useTimelinePage';
import type { TimelineViewport } from '@/hooks/video/useTimelineViewport';
import { serializeTime } from '@/lib/video/time-range';
import { getPage, getZoomLevel } from '@/lib/video/timeline-scale';

import { VideoMessage } from './VideoMessage';

const PREVIEWS_PER_TICK = 5;

/** The recorded frame at the playhead. It loads one image at a time, and then the latest. */
export function PreviewFrame({
  cameraId,
  viewport,
  isScrubbing,
}: {
  cameraId: string;
  viewport: TimelineViewport;
  isScrubbing: boolean;
}) {
  const { playhead, levelIndex, pageIndex } = viewport;
  const { data: coverage } = usePageCoverage(
    cameraId,
    getPage(levelIndex, pageIndex),
    useNow(TIMELINE_REFRESH_MS),
  );
  const stepMs = getZoomLevel(levelIndex).tickIntervalMs / PREVIEWS_PER_TICK;
  const time = useSharedValueState(
    useDerivedValue(() => Math.round(playhead.get() / stepMs) * stepMs),
  );
  const [image, setImage] = useState<{ uri: string; isLoading: boolean }>();
  const [isMissing, setIsMissing] = useState(false);

  const uri = coverage && time !== undefined && `${coverage.previewUrl}?at=${serializeTime(time)}`;
  if (uri && uri !== image?.uri && !image?.isLoading) setImage({ uri, isLoading: true });

  function finishLoading(hasFailed: boolean) {
    setIsMissing(hasFailed);
    setImage((current) => current && { ...current, isLoading: false });
  }

  return (
    <View aria-hidden className="absolute inset-0">
      <Image
        testID="preview-frame"
        source={image?.uri}
        cachePolicy="memory"
        contentFit="contain"
        onLoad={() => finishLoading(false)}
        onError={() => finishLoading(true)}
        style={StyleSheet.absoluteFill}
      />
      {isMissing && (
        <View className="absolute inset-0 bg-black">
          {isScrubbing && (
            <VideoMessage
              icon="cameraOff"
              title="No recording at this time"
              message="Gray bars on the timeline mark recorded video."
            />
          )}
        </View>
      )}
    </View>
  );
}
