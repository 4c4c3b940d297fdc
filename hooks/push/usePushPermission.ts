import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';

/** The notification permission, read again whenever the app returns to the foreground. */
export function usePushPermission() {
  const { push } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: 'always',
    meta: { isPersisted: false },
  });
  const { mutate } = useMutation({
    mutationFn: () =>
      permission === 'requestable' ? push.requestPermission() : push.openSettings(),
    onSettled: () => refetch(),
  });

  return {
    permission,
    isPushOff: permission !== undefined && permission !== 'granted',
    /** Shows the system's prompt, or opens the phone's settings if it can no longer be shown. */
    enablePush: () => mutate(),
  };
}
