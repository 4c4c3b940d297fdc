import { useState } from 'react';
import { View } from 'react-native';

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
        className="max-w-[50%]"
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
    <View className="min-h-11 flex-row items-center gap-2 border-t border-neutral/20">
      <Text color="neutral" className="flex-1">
        Set manually
      </Text>
      {isOwner && (
        <Button
          label="Resume schedule"
          variant="link"
          size="small"
          className="-mr-2 max-w-[70%]"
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
      <View className="flex-row items-center gap-3 py-3">
        <Icon name={icon} size={26} color={tone} />
        <View accessible aria-live="polite" className="flex-1">
          <Text variant="heading">{title}</Text>
          <Text color="neutral">{detail}</Text>
        </View>
        {isOwner && <OverrideButton isArmed={schedule.armed} />}
      </View>
      {schedule.exceptions.some(({ isOverride }) => isOverride) && <OverrideNotice />}
    </Card>
  );
}
