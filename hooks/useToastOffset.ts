import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useToastStore } from '@/lib/stores/toast-store';

/** Keeps toasts `bottomOffset` points above the window's bottom edge while the screen is focused. */
export function useToastOffset(bottomOffset: number): void {
  useFocusEffect(useCallback(() => useToastStore.setState({ bottomOffset }), [bottomOffset]));
}
