import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** Says why the control beside it is disabled. Renders nothing without `reason`. */
export function DisabledReason({ reason }: { reason: string | null | undefined }) {
  if (!reason) return null;
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="info" size={16} color="muted" />
      <Text variant="caption" color="muted" className="shrink">
        {reason}
      </Text>
    </View>
  );
}
