import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { catchUpSiteEvents, refetchEventCounts } from '@/lib/alerts/event-cache';
import { formatCount } from '@/lib/format-count';
import { showToast } from '@/lib/stores/toast-store';

/** Dismisses all of a site's unread alerts, and offers to undo that. */
export function useDismissAll(siteId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const params = { path: { siteId } };
  const refetchEvents = () =>
    Promise.all([catchUpSiteEvents(queryClient, siteId), refetchEventCounts(queryClient)]);

  const undo = api.useMutation('post', '/sites/{siteId}/events/dismiss-all/undo', {
    onSuccess: refetchEvents,
  });
  const dismissal = api.useMutation('post', '/sites/{siteId}/events/dismiss-all', {
    onSuccess: async ({ dismissedCount, dismissedAt }) => {
      await refetchEvents();
      showToast({
        message: `${formatCount(dismissedCount, 'alert')} dismissed`,
        action: { label: 'Undo', onPress: () => undo.mutate({ params, body: { dismissedAt } }) },
      });
    },
  });

  return { dismissAll: () => dismissal.mutate({ params }), isDismissing: dismissal.isPending };
}
