import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useOpenCountedEvents } from '@/hooks/insights/useOpenCountedEvents';
import { formatCount, formatNumber } from '@/lib/format-count';
import type { Insights } from '@/lib/insights/insights-types';

const COLLAPSED_CAMERA_COUNT = 5;

export function TopCamerasCard({ insights }: { insights: Insights }) {
  const openEvents = useOpenCountedEvents(insights);
  const [isExpanded, setIsExpanded] = useState(false);
  const { topCameras } = insights;
  const shownCameras = isExpanded ? topCameras : topCameras.slice(0, COLLAPSED_CAMERA_COUNT);
  const maxCount = Math.max(...topCameras.map(({ eventCount }) => eventCount));

  return (
    <Card className="pb-3">
      <Text role="heading" variant="heading" className="mb-1">
        Top cameras
      </Text>
      {shownCameras.map(({ cameraId, name, eventCount }) => (
        <Pressable
          key={cameraId}
          aria-label={`${name}: ${formatCount(eventCount, 'event')}`}
          onPress={() => openEvents(name, { cameraId })}
          className="min-h-11 justify-center gap-1 py-1"
        >
          <View className="flex-row gap-3">
            <Text numberOfLines={1} className="flex-1">
              {name}
            </Text>
            <Text variant="label" isTabular>
              {formatNumber(eventCount)}
            </Text>
          </View>
          <View aria-hidden>
            <ProgressBar progress={eventCount / maxCount} label={name} />
          </View>
        </Pressable>
      ))}
      {shownCameras.length < topCameras.length && (
        <Button
          label={`Show all ${topCameras.length} cameras`}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
