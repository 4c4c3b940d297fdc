import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/ui/IconButton';

export function AccountButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="person"
      label="Account"
      variant="secondary"
      iconSize={22}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
