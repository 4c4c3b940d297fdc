import { SiteOfflineBanner } from './SiteOfflineBanner';

/** Notices that every tab of a site shows, most urgent first. Each renders nothing by default. */
export function SiteBanners() {
  return (
    <>
      <SiteOfflineBanner />
    </>
  );
}
