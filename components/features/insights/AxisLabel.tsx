import { Text } from '@/components/ui/Text';

/** Scales less than other text, because it has to stay aligned with the chart. */
export function AxisLabel({ label, className }: { label: string; className?: string }) {
  return (
    <Text
      variant="caption"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      className={className}
    >
      {label}
    </Text>
  );
}
