import { useApi } from '@/hooks/useApi';
import type { Schemas } from '@/lib/api/types';

import { useStoreMonitoring } from './useMonitoring';

export function useMonitoringActions(siteId: string) {
  const api = useApi();
  const options = { onSuccess: useStoreMonitoring() };
  const params = { path: { siteId } };
  const modeChange = api.useMutation('put', '/sites/{siteId}/monitoring', options);
  const start = api.useMutation('post', '/sites/{siteId}/monitoring/on-demand', options);
  const extension = api.useMutation('post', '/sites/{siteId}/monitoring/on-demand/extend', options);
  const stop = api.useMutation('delete', '/sites/{siteId}/monitoring/on-demand', options);

  return {
    setBaseMode: (mode: Schemas['MonitoringBaseMode']) =>
      modeChange.mutate({ params, body: { mode } }),
    startOnDemand: () => start.mutate({ params }),
    extendOnDemand: (onDemandUntil: string) =>
      extension.mutate({ params, body: { onDemandUntil } }),
    stopOnDemand: () => stop.mutate({ params }),
    /** The mode that is being saved. */
    pendingBaseMode: modeChange.isPending ? modeChange.variables.body.mode : undefined,
    isStarting: start.isPending,
    isExtending: extension.isPending,
    isStopping: stop.isPending,
  };
}
