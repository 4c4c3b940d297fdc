import Slider from '@react-native-community/slider';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/hooks/useThemeColors';
import {
  formatLoiterTime,
  MAX_LOITER_SECONDS,
  MIN_LOITER_SECONDS,
  type AlertRuleInput,
} from '@/lib/alert-rules/rule';
import { applyOpacity } from '@/lib/theme/colors';

const STEP_SECONDS = 15;

interface LoiterTimeFieldProps {
  control: Control<AlertRuleInput>;
  isReadOnly: boolean;
}

export function LoiterTimeField({ control, isReadOnly }: LoiterTimeFieldProps) {
  const colors = useThemeColors();
  const { field, fieldState } = useController({ control, name: 'loiterSeconds' });
  const seconds = field.value;
  return (
    <View className="border-t border-border pb-1 pt-3">
      <View accessible className="flex-row flex-wrap justify-between gap-x-3 pb-1">
        <Text color="muted">Loitering after</Text>
        <Text variant="label" isTabular>
          {formatLoiterTime(seconds)}
        </Text>
      </View>
      {!isReadOnly && (
        <View className="-mx-3 flex-row items-center">
          <IconButton
            icon="remove"
            iconSize={20}
            label="Shorter loitering time"
            isDisabled={seconds <= MIN_LOITER_SECONDS}
            onPress={() => field.onChange(Math.max(seconds - STEP_SECONDS, MIN_LOITER_SECONDS))}
          />
          <Slider
            accessibilityLabel={`Loitering time, ${formatLoiterTime(seconds)}`}
            value={seconds}
            minimumValue={MIN_LOITER_SECONDS}
            maximumValue={MAX_LOITER_SECONDS}
            step={STEP_SECONDS}
            minimumTrackTintColor={colors.info}
            maximumTrackTintColor={applyOpacity(colors.neutral, 0.3)}
            thumbTintColor={colors.info}
            style={styles.slider}
            onValueChange={field.onChange}
          />
          <IconButton
            icon="add"
            iconSize={20}
            label="Longer loitering time"
            isDisabled={seconds >= MAX_LOITER_SECONDS}
            onPress={() => field.onChange(Math.min(seconds + STEP_SECONDS, MAX_LOITER_SECONDS))}
          />
        </View>
      )}
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: 44 },
});
