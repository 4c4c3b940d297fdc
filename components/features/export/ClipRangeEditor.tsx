import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { CompactText } from '@/components/ui/CompactText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import { usePageCoverage } from '@/hooks/video/useTimelinePage';
import { formatClockDuration, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import {
  formatSiteDay,
  formatSiteTimeWithSeconds,
  formatZoneAbbreviation,
} from '@/lib/time/site-time';
import { createClipRange, isValidClipRange, MAX_CLIP_DURATION_MS } from '@/lib/video/clip-range';
import { STEP_MS } from '@/lib/video/player';
import { serializeTime, type TimeRange } from '@/lib/video/time-range';

const DURATION_OPTIONS = [
  { label: '30 sec', durationMs: 30 * SECOND_MS },
  ...[1, 5, 15, 30].map((minutes) => ({
    label: `${minutes} min`,
    durationMs: minutes * MINUTE_MS,
  })),
  { label: '1 hour', durationMs: MAX_CLIP_DURATION_MS },
];
const BOUND_LABELS = { from: 'Start', to: 'End' };

interface ClipRangeEditorProps {
  cameraId: string;
  range: TimeRange;
  onChange: (range: TimeRange) => void;
}

export function ClipRangeEditor({ cameraId, range, onChange }: ClipRangeEditorProps) {
  const now = useNow(SECOND_MS);
  const [initialRange] = useState(range);
  const previewUrl = usePageCoverage(cameraId, initialRange, now).data?.previewUrl;
  const boundProps = { range, now, previewUrl, onChange };
  return (
    <>
      <View className="flex-row gap-3">
        <CompactText>
          <RangeBound {...boundProps} bound="from" />
          <RangeBound {...boundProps} bound="to" />
        </CompactText>
      </View>
      <View className="gap-2">
        <SectionLabel label={`Length ${formatClockDuration(range.to - range.from)}`} />
        <View className="flex-row flex-wrap gap-x-2">
          {DURATION_OPTIONS.map(({ label, durationMs }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={range.to - range.from === durationMs}
              onPress={() => onChange(createClipRange(range.from, durationMs, now))}
            />
          ))}
        </View>
      </View>
    </>
  );
}

interface RangeBoundProps extends Omit<ClipRangeEditorProps, 'cameraId'> {
  bound: keyof TimeRange;
  now: number;
  previewUrl: string | undefined;
}

function RangeBound({ bound, range, now, previewUrl, onChange }: RangeBoundProps) {
  const { timeZone } = useCurrentSite();
  const time = range[bound];
  const label = BOUND_LABELS[bound];

  function getStepProps(offsetMs: number) {
    const movedRange = { ...range, [bound]: time + offsetMs };
    return {
      isDisabled: !isValidClipRange(movedRange, now),
      onPress: () => onChange(movedRange),
      className: 'flex-1 rounded-xl',
    };
  }

  return (
    <View className="flex-1 gap-2">
      <SectionLabel label={label} />
      <View className="aspect-video items-center justify-center overflow-hidden rounded-xl bg-muted">
        <Icon name="image" color="muted" />
        <Image
          source={previewUrl && `${previewUrl}?at=${serializeTime(time)}`}
          recyclingKey={String(time)}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View accessible>
        <Text variant="heading" isTabular>
          {formatSiteTimeWithSeconds(time, timeZone)}
        </Text>
        <Text variant="caption" color="muted">
          {formatSiteDay(time, timeZone, now)} · {formatZoneAbbreviation(time, timeZone)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <IconButton
          variant="secondary"
          icon="replay10"
          label={`${label} 10 seconds earlier`}
          {...getStepProps(-STEP_MS)}
        />
        <IconButton
          variant="secondary"
          icon="forward10"
          label={`${label} 10 seconds later`}
          {...getStepProps(STEP_MS)}
        />
      </View>
    </View>
  );
}
