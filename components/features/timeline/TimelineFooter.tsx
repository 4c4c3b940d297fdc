import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import type { TimelineViewport } from '@/hooks/video/useTimelineViewport';
import type { Camera } from '@/lib/api/types';
import { formatDuration, MINUTE_MS } from '@/lib/time/durations';
import { RETENTION_MS } from '@/lib/video/time-range';

/** How much video the gateway keeps, and zoom buttons for those who cannot pinch. */
export function TimelineFooter({
  camera: { oldestRecordingAt },
  viewport,
}: {
  camera: Camera;
  viewport: TimelineViewport;
}) {
  const now = useNow(MINUTE_MS);
  return (
    <View className="flex-row items-center pl-4 pr-2">
      <Icon name="storage" size={14} color="muted" />
      <Text variant="caption" color="muted" className="flex-1 pl-1.5">
        {oldestRecordingAt === null
          ? 'No recordings yet'
          : `${formatDuration(Math.min(Math.max(now - Date.parse(oldestRecordingAt), MINUTE_MS), RETENTION_MS))} of recordings kept`}
      </Text>
      <IconButton
        icon="zoomOut"
        label="Zoom out timeline"
        iconSize={20}
        onPress={viewport.zoomOut}
      />
      <IconButton icon="zoomIn" label="Zoom in timeline" iconSize={20} onPress={viewport.zoomIn} />
    </View>
  );
}
