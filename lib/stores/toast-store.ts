import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { playHaptic } from '@/lib/haptics';

export interface Toast {
  message: string;
  tone?: 'success' | 'danger' | 'info';
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** Height of the focused screen's footer and tab bar, which a toast must not cover. */
  bottomOffset: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, bottomOffset: 0 }));

/** Shows `toast` in place of the current one, and announces it to screen readers. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  if (toast.tone !== 'info') playHaptic(toast.tone === 'danger' ? 'error' : 'success');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
