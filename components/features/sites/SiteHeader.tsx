import { ArmedBadge } from '@/components/features/arming/ArmedBadge';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

import { SiteBanners } from './SiteBanners';
import { SiteSwitcher } from './SiteSwitcher';

/** The header of each site tab. */
export function SiteHeader({ title }: { title: string }) {
  const site = useCurrentSite();
  return (
    <TabHeader title={title} trailing={<ArmedBadge site={site} />}>
      <SiteSwitcher />
      <SiteBanners />
    </TabHeader>
  );
}
