import { InviteButton } from '@/components/features/staff/InviteButton';
import { StaffList } from '@/components/features/staff/StaffList';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useStaff } from '@/hooks/staff/useStaff';

export function StaffScreen() {
  const staffQuery = useStaff();
  return (
    <Screen
      header={<DetailHeader title="Staff" />}
      footer={<InviteButton />}
      onRefresh={staffQuery.refetch}
    >
      <QueryState
        query={staffQuery}
        skeleton={<ListSkeleton />}
        errorTitle="Your staff didn’t load"
      >
        {(members) => <StaffList members={members} />}
      </QueryState>
    </Screen>
  );
}
