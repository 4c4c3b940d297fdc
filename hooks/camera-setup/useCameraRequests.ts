import { useQueryClient } from '@tanstack/react-query';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';
import { readBody } from '@/lib/api/client';
import { invalidatePaths } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';
import { showToast } from '@/lib/stores/toast-store';

/** The requests that change the selected site's cameras and gateway. */
export function useCameraRequests() {
  const { client } = useApi();
  const queryClient = useQueryClient();
  const siteParams = { path: { siteId: useCurrentSite().id } };

  return {
    listChannels: (body: Schemas['DeviceSignIn']) =>
      readBody(client.POST('/sites/{siteId}/devices/channels', { params: siteParams, body })),
    addCamera: (body: Schemas['NewCamera']) =>
      readBody(client.POST('/sites/{siteId}/cameras', { params: siteParams, body })),
    updateCamera: (cameraId: string, body: Schemas['CameraDetails']) =>
      readBody(client.PUT('/cameras/{cameraId}', { params: { path: { cameraId } }, body })),
    reconnectCamera: (cameraId: string, body: Schemas['CameraConnection']) =>
      readBody(
        client.PATCH('/cameras/{cameraId}/connection', { params: { path: { cameraId } }, body }),
      ),
    removeCamera: (cameraId: string) =>
      client.DELETE('/cameras/{cameraId}', { params: { path: { cameraId } } }),
    removeGateway: () => client.DELETE('/sites/{siteId}/gateway', { params: siteParams }),

    /** Refetches what a change affects, and then shows `message`. */
    async reportChange(message: string) {
      // A search of the network takes seconds, so nothing waits for it.
      void invalidatePaths(queryClient, '/sites/{siteId}/devices');
      await invalidatePaths(queryClient, '/sites', '/sites/{siteId}/cameras');
      showToast({ message });
    },
  };
}
