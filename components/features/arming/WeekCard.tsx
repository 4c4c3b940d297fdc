import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import type { WeeklySlot } from '@/lib/arming/weekly-periods';
import { HOUR_MS } from '@/lib/time/durations';
import { formatZoneAbbreviation } from '@/lib/time/site-time';

import { WeekBars } from './WeekBars';

/** The week's bars, under a warning if there are none. */
export function WeekCard({ slots, action }: { slots: WeeklySlot[]; action?: ReactNode }) {
  const zoneAbbreviation = formatZoneAbbreviation(useNow(HOUR_MS), useCurrentSite().timeZone);
  return (
    <>
      {slots.length === 0 && (
        <Banner
          tone="warning"
          icon="warning"
          title="The week has no armed hours"
          message="No alerts are sent, unless an exception arms the site."
        />
      )}
      <Card className="pb-3 pt-1">
        <View className="min-h-12 flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Text role="heading" variant="heading">
              Every week
            </Text>
            <Text variant="caption" color="muted">
              {zoneAbbreviation}
            </Text>
          </View>
          {action}
        </View>
        <WeekBars slots={slots} />
      </Card>
    </>
  );
}
