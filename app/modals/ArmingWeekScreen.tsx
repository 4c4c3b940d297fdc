import { WeekEditor } from '@/components/features/arming/WeekEditor';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useArmingSchedule } from '@/hooks/arming/useArmingSchedule';

export function ArmingWeekScreen() {
  const scheduleQuery = useArmingSchedule();
  return (
    <Screen header={<DetailHeader title="Weekly schedule" />}>
      <QueryState
        query={scheduleQuery}
        skeleton={<ListSkeleton />}
        errorTitle="The schedule didn’t load"
      >
        {(schedule) => <WeekEditor schedule={schedule} />}
      </QueryState>
    </Screen>
  );
}
