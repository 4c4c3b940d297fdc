import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { useSharedValueState } from '@/hooks/useSharedValueState';

/** Returns the playhead rounded down to `stepMs`, and renders again only when that changes. */
export function usePlayheadTime(
  { playhead, startTime }: { playhead: SharedValue<number>; startTime: number },
  stepMs: number,
): number {
  const roundedTime = useDerivedValue(() => Math.floor(playhead.get() / stepMs) * stepMs);
  return useSharedValueState(roundedTime) ?? startTime;
}
