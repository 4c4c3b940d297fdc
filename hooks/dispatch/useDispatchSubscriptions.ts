import { useQueryClient } from '@tanstack/react-query';

import { useRealtimeMessage } from '@/hooks/useRealtimeMessage';
import { invalidatePaths } from '@/lib/api/query-client';
import { useSiteStore } from '@/lib/stores/site-store';

import { useStoreDispatch } from './useDispatch';
import { useSiteContacts } from './useSiteContacts';

/** Keeps dispatches current, and the selected site's emergency number cached for offline use. */
export function useDispatchSubscriptions(): void {
  const queryClient = useQueryClient();
  const storeDispatch = useStoreDispatch();
  useSiteContacts(useSiteStore((state) => state.selectedSiteId));

  useRealtimeMessage('dispatch:update', ({ dispatch }) => storeDispatch(dispatch));
  useRealtimeMessage('site:update', () => invalidatePaths(queryClient, '/sites/{siteId}/contacts'));
}
