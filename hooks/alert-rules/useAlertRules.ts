import { useCameras } from '@/hooks/cameras/useCameras';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';
import type { AlertRule } from '@/lib/alert-rules/rule';
import type { Camera } from '@/lib/api/types';

export interface CameraRule {
  camera: Camera;
  rule: AlertRule;
}

/** The alert rules of the current site. `site:update` refetches them. */
export function useAlertRules() {
  return useApi().useQuery('get', '/sites/{siteId}/alert-rules', {
    params: { path: { siteId: useCurrentSite().id } },
  });
}

/** Each camera of the current site with its rule. */
export function useCameraRules() {
  const camerasQuery = useCameras(useCurrentSite().id);
  const rulesQuery = useAlertRules();
  const { data: rules } = rulesQuery;
  return {
    data:
      rules &&
      camerasQuery.data?.flatMap((camera): CameraRule[] => {
        const rule = rules.find(({ cameraId }) => cameraId === camera.id);
        return rule ? [{ camera, rule }] : [];
      }),
    error: rulesQuery.error ?? camerasQuery.error,
    refetch: () => Promise.all([camerasQuery.refetch(), rulesQuery.refetch()]),
  };
}
