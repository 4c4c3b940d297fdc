import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { useDispatches } from '@/hooks/dispatch/useDispatches';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { isDispatchOpen } from '@/lib/dispatch/dispatch-status';

export function HelpRequestsSettingsRow() {
  const navigation = useNavigation();
  const openCount = useDispatches(useCurrentSite().id).data?.filter(isDispatchOpen).length;
  return (
    <ListRow
      icon="police"
      title="Help requests"
      subtitle={openCount ? `${openCount} open` : 'Police, fire and medical'}
      onPress={() => navigation.navigate('DispatchList')}
    />
  );
}
