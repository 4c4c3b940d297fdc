import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { useSiteContacts } from '@/hooks/dispatch/useSiteContacts';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

export function SiteContactsRow() {
  const navigation = useNavigation();
  const { data: contacts } = useSiteContacts(useCurrentSite().id);
  const names = [contacts?.primaryContact?.name, contacts?.secondaryContact?.name].filter(Boolean);
  return (
    <ListRow
      icon="phone"
      title="Emergency contacts"
      subtitle={names.join(' and ') || 'Who to call, how to get in'}
      onPress={() => navigation.navigate('SiteContacts')}
    />
  );
}
