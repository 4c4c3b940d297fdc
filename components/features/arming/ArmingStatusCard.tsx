import { useState } from 'react';
import { View } from 'react-native';

import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useEndOverride, useStartOverride } from '@/hooks/arming/useArmingMutations';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import type { ArmingSchedule } from '@/lib/api/types';
import { describeArmedState } from '@/lib/arming/arming-text';
import { MINUTE_MS } from '@/lib/time/durations';

import { DisarmSheet } from './DisarmSheet';

function OverrideButton({ isArmed }: { isArmed: boolean }) {
  const { canEdit } = usePermissions();
  const startOverride = useStartOverride();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={isArmed ? 'Disarm for…' : 'Arm now'}
        variant={isArmed ? 'outline' : 'primary'}
        size="small"

        isDisabled={!canEdit}
        isLoading={startOverride.isPending}
        onPress={() => (isArmed ? setIsSheetOpen(true) : startOverride.mutate({ armed: true }))}
      />
      <DisarmSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function OverrideNotice() {
  const { isOwner, canEdit } = usePermissions();
  const endOverride = useEndOverride();
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2 border-t border-neutral/20">
      <Text color="neutral">Set manually</Text>
      {isOwner && (
        <Button
          label="Resume schedule"
          variant="link"
          size="small"
          className="-mx-2 shrink"
          isDisabled={!canEdit}
          isLoading={endOverride.isPending}
          onPress={endOverride.mutate}
        />
      )}
    </View>
  );
}

export function ArmingStatusCard({ schedule }: { schedule: ArmingSchedule }) {
  const { timeZone } = useCurrentSite();
  const { isOwner } = usePermissions();
  const { icon, tone, title, detail } = describeArmedState(schedule, timeZone, useNow(MINUTE_MS));
  return (
    <Card tone={tone} className="py-0">
      <AdaptiveRow className="py-3">
        <Icon name={icon} size={26} color={tone} />
        <View accessible aria-live="polite" className="w-full shrink">
          <Text variant="heading">{title}</Text>
          <Text color="neutral">{detail}</Text>
        </View>
        {isOwner && <OverrideButton isArmed={schedule.armed} />}
      </AdaptiveRow>
      {schedule.exceptions.some(({ isOverride }) => isOverride) && <OverrideNotice />}
    </Card>
  );
}
