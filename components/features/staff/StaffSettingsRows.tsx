import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { useStaff } from '@/hooks/staff/useStaff';
import type { StaffMember } from '@/lib/api/types';
import { formatCount } from '@/lib/format-count';

function summarizeStaff(members: StaffMember[]): string {
  const invitedCount = members.filter((member) => !member.hasJoined).length;
  const people = formatCount(members.length - invitedCount, 'person', 'people');
  return invitedCount === 0 ? people : `${people} · ${invitedCount} invited`;
}

/** For owners only. */
export function StaffSettingsRows() {
  const navigation = useNavigation();
  const members = useStaff().data;
  return (
    <>
      <ListRow
        icon="people"
        title="Staff"
        subtitle={members ? summarizeStaff(members) : 'People and invitations'}
        onPress={() => navigation.navigate('Staff')}
      />
      <ListRow
        icon="activityLog"
        title="Activity log"
        subtitle="Who did what, and when"
        onPress={() => navigation.navigate('ActivityLog')}
      />
    </>
  );
}
