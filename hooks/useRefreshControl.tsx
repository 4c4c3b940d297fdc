import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useThemeColors } from './useThemeColors';

/** Returns a list's `refreshControl`. It spins only after a pull, not during background refetches. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors['muted-foreground']}
      colors={[colors.foreground]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
