import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import type { Site } from '@/lib/api/types';
import { formatCount } from '@/lib/format-count';
import { formatSiteDateTime } from '@/lib/time/site-time';

function describeGateway(site: Site) {
  if (!site.gatewayId)
    return {
      tone: 'neutral',
      title: 'No gateway',
      subtitle: 'Pair one to connect your cameras',
    } as const;
  if (site.isGatewayOnline)
    return {
      tone: 'success',
      title: 'Gateway online',
      subtitle: formatCount(site.cameraCount, 'camera'),
    } as const;
  const subtitle = site.gatewayLastSeenAt
    ? `Last seen: ${formatSiteDateTime(site.gatewayLastSeenAt, site.timeZone)}`
    : undefined;
  return { tone: 'warning', title: 'Gateway offline', subtitle } as const;
}

export function GatewayStatusRow({ site }: { site: Site }) {
  const { tone, title, subtitle } = describeGateway(site);
  return (
    <ListRow leading={<IconDisc icon="gateway" tone={tone} />} title={title} subtitle={subtitle} />
  );
}
