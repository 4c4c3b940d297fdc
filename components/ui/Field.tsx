import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { mergeClasses } from '@/lib/theme/merge-classes';

import { Text } from './Text';

/** The frame that text inputs and picker buttons share. */
export const FIELD_FRAME_CLASSES =
  'min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-card px-3.5';

export interface FieldProps {
  label: string;
  /** Leaves `label` to screen readers, for a field whose row already names it. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  className?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" color="danger">
      {message}
    </Text>
  );
}

/** Puts a label above a control, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View className={mergeClasses('gap-1.5', className)}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {!error && hint !== undefined && <Text color="muted">{hint}</Text>}
    </View>
  );
}
