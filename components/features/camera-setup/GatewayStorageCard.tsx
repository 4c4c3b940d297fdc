import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useGateway } from '@/hooks/camera-setup/useGateway';
import { formatByteCount } from '@/lib/format-byte-count';
import { RETENTION_DAYS } from '@/lib/video/time-range';

const DISK_PROBLEMS = {
  healthy: null,
  full: {
    title: 'The gateway’s disk is full',
    message: 'Nothing is being recorded. Alerts still arrive. Free up space on the disk.',
  },
  failing: {
    title: 'The gateway can’t write to its disk',
    message: 'Nothing is being recorded. Alerts still arrive. Check or replace the disk.',
  },
};

export function GatewayStorageCard({ siteId }: { siteId: string }) {
  const { data: gateway, isPending, refetch } = useGateway(siteId);
  if (isPending) return <ListSkeleton rowCount={1} />;
  if (!gateway)
    return (
      <Banner
        tone="neutral"
        icon="storage"
        message="Storage details didn’t load."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );

  const { diskUsedBytes, diskCapacityBytes } = gateway;
  const problem = DISK_PROBLEMS[gateway.diskHealth];
  if (problem) return <Banner tone="danger" icon="storage" {...problem} />;
  return (
    <Card className="gap-2 pt-2">
      <ListRow
        variant="plain"
        leading={<IconDisc icon="storage" />}
        title="Recordings"
        subtitle={`${formatByteCount(diskUsedBytes)} of ${formatByteCount(diskCapacityBytes)} used`}
      />
      <ProgressBar
        label="Disk space used"
        progress={diskUsedBytes / Math.max(diskCapacityBytes, 1)}
      />
      <Text variant="caption" color="muted">
        Kept for {RETENTION_DAYS} days, or until newer video needs the space.
      </Text>
    </Card>
  );
}
