import { Banner } from '@/components/ui/Banner';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useConnectivity } from '@/hooks/useConnectivity';
import { isSiteOffline } from '@/lib/sites/site-status';
import { formatSiteDateTime } from '@/lib/time/site-time';

/** Hidden while the phone has no connection, since the gateway's state is then unknown. */
export function SiteOfflineBanner() {
  const site = useCurrentSite();
  const { isOnline } = useConnectivity();
  if (!isOnline || !isSiteOffline(site)) return null;
  const lastSeen = site.gatewayLastSeenAt
    ? ` Last seen: ${formatSiteDateTime(site.gatewayLastSeenAt, site.timeZone)}.`
    : '';
  return (
    <Banner
      tone="warning"
      icon="gateway"
      title="This site is offline"
      message={`Check its power and internet.${lastSeen}`}
    />
  );
}
