import { format } from 'date-fns/format';

import { useApi } from '@/hooks/useApi';
import type { Plan } from '@/lib/api/types';
import { useSiteStore } from '@/lib/stores/site-store';
import { formatInTimeZone } from '@/lib/time/site-time';

const DATE_PATTERN = 'MMM d, yyyy';

/** Formats the renewal date in a site's time zone, or in the phone's if no site is known. */
export function useRenewalDate(plan: Plan | undefined): string {
  const selectedSiteId = useSiteStore((state) => state.selectedSiteId);
  // Reads only the cache, because an inactive plan cannot list its sites.
  const { data: sites = [] } = useApi().useQuery('get', '/sites', undefined, { enabled: false });
  const site = sites.find(({ id }) => id === selectedSiteId) ?? sites[0];
  if (!plan) return '';
  return site
    ? formatInTimeZone(plan.planRenewsAt, site.timeZone, DATE_PATTERN)
    : format(plan.planRenewsAt, DATE_PATTERN);
}
