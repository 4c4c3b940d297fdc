const SITE_CHANNEL_PREFIX = 'site:';

export function formatSiteChannel(siteId: string): string {
  return SITE_CHANNEL_PREFIX + siteId;
}

export function parseSiteChannel(channel: string): string {
  return channel.slice(SITE_CHANNEL_PREFIX.length);
}
