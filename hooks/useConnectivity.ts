import { getConnectivityStatus, useConnectivityStore } from '@/lib/stores/connectivity-store';

const OFFLINE_CAUSES = {
  phone_offline: 'you’re offline',
  server_unreachable: 'Yardlight can’t be reached',
};

export function useConnectivity() {
  const status = useConnectivityStore(getConnectivityStatus);
  return {
    status,
    isOnline: status === 'online',
    /** For "Search", returns "Search is unavailable while you’re offline.", or null when online. */
    getOfflineReason: (featureName: string) =>
      status === 'online' ? null : `${featureName} is unavailable while ${OFFLINE_CAUSES[status]}.`,
  };
}
