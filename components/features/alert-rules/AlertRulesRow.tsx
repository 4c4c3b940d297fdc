import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import { useAlertRules } from '@/hooks/alert-rules/useAlertRules';
import { summarizeRules } from '@/lib/alert-rules/rule';

export function AlertRulesRow() {
  const navigation = useNavigation();
  const { data: rules } = useAlertRules();
  return (
    <ListRow
      icon="rules"
      title="Alert rules"
      subtitle={rules ? summarizeRules(rules) : 'What each camera alerts on'}
      onPress={() => navigation.navigate('AlertRules')}
    />
  );
}
