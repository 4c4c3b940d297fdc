import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { Site } from '@/lib/api/types';

export const CurrentSiteContext = createContext<Site | null>(null);

/** Returns the selected site, in the tabs and in every screen of RootNavigator's site group. */
export function useCurrentSite(): Site {
  return useRequiredContext(CurrentSiteContext, 'CurrentSiteProvider');
}
