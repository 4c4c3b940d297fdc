import { create } from 'zustand';

/** The site that the tabs, and the screens above them, show. */
export const useSiteStore = create<{ selectedSiteId: string | null }>(() => ({
  selectedSiteId: null,
}));

export function selectSite(siteId: string | null): void {
  useSiteStore.setState({ selectedSiteId: siteId });
}
