import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RootRoute, SiteTabParams } from '@/lib/navigation/params';
import { selectSite } from '@/lib/stores/site-store';

interface SiteDestination {
  tab?: keyof SiteTabParams;
  /** A screen to open on top of the tabs. */
  route?: RootRoute;
}

/** Returns a function that selects a site and replaces the stack with that site's screens. */
export function useOpenSite() {
  const navigation = useNavigation();
  return useCallback(
    (siteId: string, { tab, route }: SiteDestination = {}) => {
      const routes: RootRoute[] = [
        { name: 'SiteList' },
        { name: 'SiteTabs', params: tab && { screen: tab } },
      ];
      if (route) routes.push(route);
      selectSite(siteId);
      navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
    },
    [navigation],
  );
}
