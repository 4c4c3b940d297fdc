import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { CameraPlayback } from '@/hooks/video/useCameraPlayback';
import { usePlayheadTime } from '@/hooks/video/usePlayheadTime';
import { SECOND_MS } from '@/lib/time/durations';
import {
  formatInTimeZone,
  formatSiteDay,
  formatSiteTimeWithSeconds,
  formatZoneAbbreviation,
} from '@/lib/time/site-time';

import { JumpToTimeSheet } from './JumpToTimeSheet';

/** The playhead's site time, between the date button and Go live. */
export function TimelineHeader({ playback }: { playback: CameraPlayback }) {
  const { timeZone } = useCurrentSite();
  const time = usePlayheadTime(playback, SECOND_MS);
  const [jumpTime, setJumpTime] = useState<number | null>(null);
  const isNarrow = useIsNarrowLayout();
  const day = formatSiteDay(time, timeZone);

  return (
    <View className="flex-row items-center gap-1 px-4">
      <View className="flex-1 items-start">
        <Button
          variant="outline"
          size="small"
          icon={isNarrow ? undefined : 'calendar'}
          label={day === 'Today' ? day : formatInTimeZone(time, timeZone, 'MMM d')}
          accessibilityLabel={`${day}. Jump to date and time`}
          className="px-2.5"
          onPress={() => setJumpTime(time)}
        />
      </View>
      <View accessible role="timer" className="items-center">
        <Text variant={isNarrow ? 'heading' : 'title'} isTabular maxFontSizeMultiplier={1.2}>
          {formatSiteTimeWithSeconds(time, timeZone)}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
          {formatZoneAbbreviation(time, timeZone)}
        </Text>
      </View>
      <View className="flex-1 items-end">
        {!playback.isLive && (
          <Button
            variant="outline"
            size="small"
            label="Go live"
            className="px-2.5"
            onPress={playback.goLive}
          />
        )}
      </View>
      <JumpToTimeSheet time={jumpTime} onChange={setJumpTime} onConfirm={playback.seekTo} />
    </View>
  );
}
