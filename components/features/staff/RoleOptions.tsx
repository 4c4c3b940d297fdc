import { View } from 'react-native';

import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import type { Role } from '@/lib/api/types';
import { ROLE_ORDER, ROLES } from '@/lib/staff/roles';

interface RoleOptionsProps {
  value: Role;
  onChange: (role: Role) => void;
  isDisabled?: boolean;
}

export function RoleOptions({ value, onChange, isDisabled }: RoleOptionsProps) {
  return (
    <View role="radiogroup" aria-label="Role" className="gap-1">
      <Text variant="label">Role</Text>
      {ROLE_ORDER.map((role) => (
        <OptionRow
          key={role}
          title={ROLES[role].label}
          subtitle={ROLES[role].description}
          isSelected={role === value}
          isDisabled={isDisabled}
          onPress={() => role !== value && onChange(role)}
        />
      ))}
    </View>
  );
}
