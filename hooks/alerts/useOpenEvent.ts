import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { getEventKey, selectLatestVersion } from '@/lib/alerts/event-cache';
import type { SiteEvent } from '@/lib/api/types';

/** Returns a function that opens Alert detail with a listed event, without waiting for a request. */
export function useOpenEvent() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (event: SiteEvent) => {
    queryClient.setQueryData<SiteEvent>(getEventKey(event.id), (cachedEvent) =>
      selectLatestVersion(cachedEvent, event),
    );
    navigation.navigate('AlertDetail', { eventId: event.id });
  };
}
