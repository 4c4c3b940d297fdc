import { useNavigation } from '@react-navigation/native';

import { ArmingSkeleton } from '@/components/features/arming/ArmingSkeleton';
import { ArmingStatusCard } from '@/components/features/arming/ArmingStatusCard';
import { ExceptionList } from '@/components/features/arming/ExceptionList';
import { WeekCard } from '@/components/features/arming/WeekCard';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { QueryState } from '@/components/ui/QueryState';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Screen } from '@/components/ui/Screen';
import { useArmingSchedule } from '@/hooks/arming/useArmingSchedule';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { listDatedExceptions } from '@/lib/arming/arming-text';

export function ArmingScheduleScreen() {
  const navigation = useNavigation();
  const scheduleQuery = useArmingSchedule();
  const { isOwner, isViewer, canEdit, editDisabledReason } = usePermissions();

  const editButton = (
    <Button
      label="Edit"
      accessibilityLabel="Edit the weekly schedule"
      variant="link"
      size="small"
      className="-mr-2 min-w-11"
      isDisabled={!canEdit}
      onPress={() => navigation.navigate('ArmingWeek')}
    />
  );
  const footer = (
    <>
      <DisabledReason reason={editDisabledReason} />
      <Button
        label="Add exception"
        icon="add"
        isDisabled={!canEdit}
        onPress={() => navigation.navigate('ArmingException', {})}
      />
    </>
  );

  return (
    <Screen
      header={<DetailHeader title="Arming schedule" />}
      footer={isOwner && footer}
      onRefresh={scheduleQuery.refetch}
    >
      {isViewer && <ReadOnlyNotice />}
      <QueryState
        query={scheduleQuery}
        skeleton={<ArmingSkeleton />}
        errorTitle="The schedule didn’t load"
      >
        {(schedule) => (
          <>
            <ArmingStatusCard schedule={schedule} />
            <WeekCard slots={schedule.slots} action={isOwner && editButton} />
            <ExceptionList exceptions={listDatedExceptions(schedule)} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
