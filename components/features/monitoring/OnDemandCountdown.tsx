import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/font-scale';
import { formatClockDuration } from '@/lib/time/durations';
import { formatSiteTimeWithZone } from '@/lib/time/site-time';

import { MonitoringStatusRow } from './MonitoringStatusRow';

interface OnDemandCountdownProps {
  period: { from: string; until: string };
  timeZone: string;
  now: number;
}

export function OnDemandCountdown({
  period: { from, until },
  timeZone,
  now,
}: OnDemandCountdownProps) {
  const durationMs = Date.parse(until) - Date.parse(from);
  const remainingMs = Math.min(Date.parse(until) - now, durationMs);
  return (
    <>
      <MonitoringStatusRow
        isMonitored
        title="On demand"
        subtitle={`Until ${formatSiteTimeWithZone(until, timeZone)}`}
        trailing={
          <Text
            role="timer"
            variant="title"
            isTabular
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatClockDuration(remainingMs)}
          </Text>
        }
      />
      <ProgressBar label="On-demand time left" tone="success" progress={remainingMs / durationMs} />
    </>
  );
}
