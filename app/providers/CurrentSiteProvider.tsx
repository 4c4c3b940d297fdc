import { useState, type ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { CurrentSiteContext } from '@/hooks/sites/useCurrentSite';
import { useSites } from '@/hooks/sites/useSites';
import { ApiError } from '@/lib/api/errors';
import { useSiteStore } from '@/lib/stores/site-store';

const SITE_NOT_FOUND_ERROR = new ApiError('not_found', 'This site isn’t part of your account.');

interface CurrentSiteProviderProps {
  /** Keeps the first site, so that a notification's tap cannot move an unsaved form to another. */
  isPinned?: boolean;
  children: ReactNode;
}

/** Renders `children` once the selected site has loaded. */
export function CurrentSiteProvider({ isPinned = false, children }: CurrentSiteProviderProps) {
  const selectedSiteId = useSiteStore((state) => state.selectedSiteId);
  const [initialSiteId] = useState(selectedSiteId);
  const siteId = isPinned ? initialSiteId : selectedSiteId;
  const sitesQuery = useSites();
  const site = sitesQuery.data?.find(({ id }) => id === siteId);
  if (site) return <CurrentSiteContext value={site}>{children}</CurrentSiteContext>;

  return (
    <Screen header={<DetailHeader title="Site" />}>
      {sitesQuery.isPending || sitesQuery.isFetching ? (
        <ListSkeleton />
      ) : (
        <ErrorState
          title="This site didn’t load"
          error={sitesQuery.error ?? SITE_NOT_FOUND_ERROR}
          onRetry={sitesQuery.refetch}
        />
      )}
    </Screen>
  );
}
