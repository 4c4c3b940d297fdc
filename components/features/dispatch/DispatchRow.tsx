import { useNavigation } from '@react-navigation/native';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useNow } from '@/hooks/useNow';
import type { Dispatch } from '@/lib/api/types';
import { describeDispatch } from '@/lib/dispatch/dispatch-status';
import { MINUTE_MS } from '@/lib/time/durations';
import { formatSiteDateTime } from '@/lib/time/site-time';

export function DispatchRow({ dispatch, className }: { dispatch: Dispatch; className?: string }) {
  const navigation = useNavigation();
  const { timeZone } = useCurrentSite();
  const now = useNow(MINUTE_MS);
  const { title, icon, tone } = describeDispatch(dispatch, now);
  return (
    <ListRow
      title={title}
      subtitle={`${formatSiteDateTime(dispatch.createdAt, timeZone, now)}\n${dispatch.location.cameraName}`}
      leading={<IconDisc icon={icon} tone={tone} size={40} />}
      onPress={() => navigation.navigate('DispatchStatus', { dispatchId: dispatch.id })}
      className={className}
    />
  );
}
