import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from './useIsAppActive';

/** False under another screen and in the background, where players must be released. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useIsAppActive() && isFocused;
}
