import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';

interface MonitoringStatusRowProps {
  isMonitored: boolean;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function MonitoringStatusRow({ isMonitored, ...props }: MonitoringStatusRowProps) {
  return (
    <ListRow
      {...props}
      variant="plain"
      leading={<IconDisc icon="monitoring" tone={isMonitored ? 'success' : 'neutral'} />}
      className="py-0"
    />
  );
}
