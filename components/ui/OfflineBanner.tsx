import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCachedDataTime } from '@/hooks/useCachedDataTime';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/lib/time/durations';

import { Banner } from './Banner';

const OFFLINE_KINDS = {
  phone_offline: { icon: 'offline', title: 'You’re offline' },
  server_unreachable: { icon: 'serverOffline', title: 'Can’t reach Yardlight' },
} as const;

function OfflineNotice({ kind }: { kind: keyof typeof OFFLINE_KINDS }) {
  const { icon, title } = OFFLINE_KINDS[kind];
  const cachedAt = useCachedDataTime();
  const now = useNow(30_000);
  useAnnouncement(title);
  const message =
    cachedAt === null ? 'Reconnecting automatically.' : `Last updated ${formatAge(cachedAt, now)}.`;
  return (
    <View className="px-4 pb-3">
      <Banner tone="warning" icon={icon} title={title} message={message} />
    </View>
  );
}

/** Names the kind of connection failure and the age of the cached data. Screen includes it. */
export function OfflineBanner() {
  const { status } = useConnectivity();
  return status === 'online' ? null : <OfflineNotice kind={status} />;
}
