import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { useArmingSchedule } from '@/hooks/arming/useArmingSchedule';
import { summarizeSchedule } from '@/lib/arming/arming-text';

export function ArmingSettingsRow() {
  const navigation = useNavigation();
  const { data: schedule } = useArmingSchedule();
  return (
    <ListRow
      icon="calendar"
      title="Arming schedule"
      subtitle={schedule ? summarizeSchedule(schedule) : 'When alerts are sent'}
      onPress={() => navigation.navigate('ArmingSchedule')}
    />
  );
}
