import { useIsFocused } from '@react-navigation/native';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';

/** Refetches whenever the screen comes into view, since events and the site's time zone change. */
export function useInsights(dayCount: number) {
  const params = { path: { siteId: useCurrentSite().id }, query: { days: dayCount } };
  return useApi().useQuery(
    'get',
    '/sites/{siteId}/insights',
    { params },
    { staleTime: 0, subscribed: useIsFocused() },
  );
}
