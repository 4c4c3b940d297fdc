import { mergeClasses } from '@/lib/theme/merge-classes';

import { Text } from './Text';

export function SectionLabel({ label, className }: { label: string; className?: string }) {
  return (
    <Text
      role="heading"
      variant="caption"
      color="neutral"
      className={mergeClasses('font-semibold uppercase tracking-[0.5px]', className)}
    >
      {label}
    </Text>
  );
}
