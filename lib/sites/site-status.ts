import type { Site } from '@/lib/api/types';

/** True if the site has a gateway that is not connected to the server. */
export function isSiteOffline(site: Site): boolean {
  return Boolean(site.gatewayId) && !site.isGatewayOnline;
}
