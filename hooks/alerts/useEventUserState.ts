import { useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { cacheEventChange, refetchEventCounts } from '@/lib/alerts/event-cache';
import type { Schemas, SiteEvent } from '@/lib/api/types';
import { hideToast, showToast } from '@/lib/stores/toast-store';

type UserState = Schemas['UserState'];

const TOAST_MESSAGES = { dismissed: 'Alert dismissed', confirmed: 'Alert marked real' };

/** Dismisses `event`, marks it real, or undoes either. */
export function useEventUserState(event: SiteEvent) {
  const queryClient = useQueryClient();
  const mutation = useApi().useMutation('patch', '/events/{eventId}', {
    onSuccess: (savedEvent) => {
      cacheEventChange(queryClient, savedEvent);
      void refetchEventCounts(queryClient);
      if (savedEvent.userState === 'new') return;
      showToast({
        message: TOAST_MESSAGES[savedEvent.userState],
        action: { label: 'Undo', onPress: () => saveUserState(savedEvent.id, 'new') },
      });
    },
  });

  function saveUserState(eventId: string, userState: UserState): void {
    hideToast();
    mutation.mutate({ params: { path: { eventId } }, body: { userState } });
  }

  // A recycled list row can show another event while the request is pending.
  const isPending = mutation.isPending && mutation.variables.params.path.eventId === event.id;
  return {
    /** `event` with the pending change, which a failed request takes back. */
    optimisticEvent: isPending ? { ...event, ...mutation.variables.body, isUnread: false } : event,
    setUserState: (userState: UserState) => saveUserState(event.id, userState),
  };
}
