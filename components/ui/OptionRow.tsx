import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Pressable } from './Pressable';

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
}

/** One choice in a list of choices. */
export function OptionRow({
  isSelected,
  onPress,
  role = 'radio',
  isDisabled = false,
  ...rowProps
}: OptionRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={() => onPress()}
    >
      <ListRow
        {...rowProps}
        variant="plain"
        trailing={
          <Icon
            name={isSelected ? 'checkCircle' : 'circle'}
            size={24}
            color={isSelected ? 'info' : 'muted'}
          />
        }
      />
    </Pressable>
  );
}
