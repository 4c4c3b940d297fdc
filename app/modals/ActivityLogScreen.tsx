import { ActivityList } from '@/components/features/staff/ActivityList';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';

export function ActivityLogScreen() {
  return (
    <Screen isScrollable={false} header={<DetailHeader title="Activity log" />}>
      <ActivityList />
    </Screen>
  );
}
