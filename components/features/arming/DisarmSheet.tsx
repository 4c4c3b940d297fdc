import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useStartOverride } from '@/hooks/arming/useArmingMutations';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import { formatDuration, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { formatSiteTimeWithZone } from '@/lib/time/site-time';

const DURATIONS_MS = [30 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS, 4 * HOUR_MS, 8 * HOUR_MS];

function DurationOptions({
  valueMs,
  onChange,
}: {
  valueMs: number;
  onChange: (valueMs: number) => void;
}) {
  const { timeZone } = useCurrentSite();
  const now = useNow(10 * SECOND_MS);
  return (
    <View role="radiogroup" aria-label="Duration">
      {DURATIONS_MS.map((durationMs) => (
        <OptionRow
          key={durationMs}
          title={formatDuration(durationMs)}
          subtitle={`Until ${formatSiteTimeWithZone(now + durationMs, timeZone)}`}
          isSelected={durationMs === valueMs}
          onPress={() => onChange(durationMs)}
        />
      ))}
    </View>
  );
}

export function DisarmSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const startOverride = useStartOverride();
  const [durationMs, setDurationMs] = useState(HOUR_MS);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Disarm for a while"
      subtitle="No alerts are sent. Then the schedule resumes by itself."
      footer={
        <Button
          label={`Disarm for ${formatDuration(durationMs)}`}
          isLoading={startOverride.isPending}
          onPress={() =>
            startOverride.mutate(
              { armed: false, durationMinutes: durationMs / MINUTE_MS },
              { onSuccess: onClose },
            )
          }
        />
      }
    >
      <DurationOptions valueMs={durationMs} onChange={setDurationMs} />
    </Sheet>
  );
}
