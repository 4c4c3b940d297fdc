import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors a value of the UI thread in React state. It is undefined during the first render. */
export function useSharedValueState<Value extends number | boolean>(
  sharedValue: DerivedValue<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useAnimatedReaction(
    () => sharedValue.get(),
    (currentValue, previousValue) => {
      if (currentValue !== previousValue) scheduleOnRN(setValue, currentValue);
    },
  );
  return value;
}
