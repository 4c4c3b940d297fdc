import { Switch } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { playHaptic } from '@/lib/haptics';
import { applyOpacity } from '@/lib/theme/colors';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing' | 'onPress' | 'isDestructive'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }: SwitchRowProps) {
  const colors = useThemeColors();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          aria-label={rowProps.title}
          aria-disabled={isDisabled}
          value={value}
          disabled={isDisabled}
          hitSlop={10}
          thumbColor={colors.white}
          trackColor={{ false: applyOpacity(colors.neutral, 0.45), true: colors.info }}
          onValueChange={(nextValue) => {
            playHaptic('selection');
            onChange(nextValue);
          }}
        />
      }
    />
  );
}
