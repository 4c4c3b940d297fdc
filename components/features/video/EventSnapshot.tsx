import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { CachedImage } from '@/components/ui/CachedImage';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useEventSnapshot } from '@/hooks/video/useEventSnapshot';
import { EVENT_TYPES } from '@/lib/alerts/event-types';
import type { SiteEvent } from '@/lib/api/types';

/** Fills its parent with an event's best frame, and draws a box around the subject. */
export function EventSnapshot({ event }: { event: SiteEvent }) {
  const snapshot = useEventSnapshot(event);
  const colors = useThemeColors();
  const [size, setSize] = useState<{ width: number; height: number }>();
  if (!snapshot) return null;

  const { label, tone } = EVENT_TYPES[event.type];
  const box = snapshot.boundingBox;
  return (
    <CachedImage
      url={snapshot.url}
      cacheKey={`snapshot:${event.id}:${snapshot.at}`}
      label={`Snapshot: ${label} at ${event.cameraName}`}
      contentFit="contain"
      onLoad={({ width, height }) => setSize({ width, height })}
      className="absolute inset-0 bg-black"
    >
      {size && (
        // A view box is fitted like `contentFit="contain"`, so the box stays on the subject.
        <Svg
          viewBox={`0 0 ${size.width} ${size.height}`}
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Rect
            x={box.x * size.width}
            y={box.y * size.height}
            width={box.width * size.width}
            height={box.height * size.height}
            rx={size.width / 100}
            fill="none"
            stroke={colors[tone]}
            strokeWidth={size.width / 180}
          />
        </Svg>
      )}
    </CachedImage>
  );
}
