import { OpenDispatchBanner } from '@/components/features/dispatch/OpenDispatchBanner';
import { PastDueBanner } from '@/components/features/plan/PastDueBanner';
import { PushPermissionBanner } from '@/components/features/push/PushPermissionBanner';

import { SiteOfflineBanner } from './SiteOfflineBanner';

/** Notices that every tab of a site shows, most urgent first. Each renders nothing by default. */
export function SiteBanners() {
  return (
    <>
      <OpenDispatchBanner />
      <SiteOfflineBanner />
      <PastDueBanner />
      <PushPermissionBanner />
    </>
  );
}
