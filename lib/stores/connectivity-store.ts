import { create } from 'zustand';

type ConnectivityStatus = 'online' | 'phone_offline' | 'server_unreachable';

interface ConnectivityState {
  /** As reported by the operating system. */
  isNetworkConnected: boolean;
  /** The outcome of the latest request. */
  isServerReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  isNetworkConnected: true,
  isServerReachable: true,
}));

/** A reply from the server overrides the operating system, which can report offline on resume. */
export function getConnectivityStatus(state: ConnectivityState): ConnectivityStatus {
  if (state.isServerReachable) return 'online';
  return state.isNetworkConnected ? 'server_unreachable' : 'phone_offline';
}

/** After a change, the server is assumed to be as reachable as the network until a request ends. */
export function setNetworkConnected(isNetworkConnected: boolean): void {
  if (isNetworkConnected === useConnectivityStore.getState().isNetworkConnected) return;
  useConnectivityStore.setState({ isNetworkConnected, isServerReachable: isNetworkConnected });
}

export function setServerReachable(isServerReachable: boolean): void {
  useConnectivityStore.setState({ isServerReachable });
}
