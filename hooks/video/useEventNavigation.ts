import { useNavigation } from '@react-navigation/native';

import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import { useApi } from '@/hooks/useApi';
import type { Camera } from '@/lib/api/types';
import { showToast } from '@/lib/stores/toast-store';
import { EVENT_LEAD_MS, POSITION_INTERVAL_MS } from '@/lib/video/player';
import { RETENTION_DAYS, serializeTime } from '@/lib/video/time-range';

import type { CameraPlayback } from './useCameraPlayback';

const NO_EVENT_MESSAGES = {
  previous: `No earlier events in the last ${RETENTION_DAYS} days`,
  next: 'No later events',
};

/** Opens a camera's events in its recording, or as clips where the gateway cannot supply them. */
export function useEventNavigation(camera: Camera, playback: CameraPlayback) {
  const navigation = useNavigation();
  const { isGatewayOnline } = useCurrentSite();
  const { mutate } = useApi().useMutation('get', '/cameras/{cameraId}/timeline/adjacent-events');

  function openEvent({ id, startedAt }: { id: string; startedAt: string }) {
    playback.seekTo(Date.parse(startedAt) - EVENT_LEAD_MS);
    const isOnGateway = camera.oldestRecordingAt !== null && camera.oldestRecordingAt <= startedAt;
    if (!isGatewayOnline || !isOnGateway) navigation.navigate('ClipPlayback', { eventId: id });
  }

  function openAdjacentEvent(direction: 'previous' | 'next') {
    // The event whose lead-in is playing counts as the current one, in both directions.
    const offsetMs = direction === 'next' ? EVENT_LEAD_MS + POSITION_INTERVAL_MS : 0;
    const at = serializeTime(playback.getTime() + offsetMs);
    mutate(
      { params: { path: { cameraId: camera.id }, query: { at } } },
      {
        onSuccess({ [direction]: event }) {
          if (event) openEvent(event);
          else showToast({ tone: 'info', message: NO_EVENT_MESSAGES[direction] });
        },
      },
    );
  }

  return { openEvent, openAdjacentEvent };
}
