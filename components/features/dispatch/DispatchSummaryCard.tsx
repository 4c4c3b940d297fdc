import { StatusCard } from '@/components/ui/StatusCard';
import { Text } from '@/components/ui/Text';
import type { Dispatch } from '@/lib/api/types';
import type { DispatchDescription } from '@/lib/dispatch/dispatch-status';

interface DispatchSummaryCardProps {
  location: Dispatch['location'];
  description: DispatchDescription;
}

export function DispatchSummaryCard({ location, description }: DispatchSummaryCardProps) {
  const { address, cameraName, coordinates } = location;
  const { title, tone, icon, failureMessage, summary } = description;
  const position = coordinates
    ? ` · ${coordinates.lat.toFixed(5)}, ${coordinates.lng.toFixed(5)}`
    : '';
  return (
    <StatusCard
      icon={failureMessage ? 'warning' : icon}
      tone={tone}
      title={title}
      message={failureMessage ?? summary}
    >
      <Text selectable variant="heading" className="text-center">
        {address}
      </Text>
      <Text color="neutral" className="text-center">
        {cameraName + position}
      </Text>
    </StatusCard>
  );
}
