// Says why a video does not play.
import { hasErrorCode } from '@/lib/api/errors';
import type { Camera, Site } from '@/lib/api/types';
import type { IconName } from '@/lib/theme/icons';
import { formatSiteDay, formatSiteTime, getSiteDate } from '@/lib/time/site-time';

import { RETENTION_DAYS } from './time-range';

export interface VideoProblem {
  icon: IconName;
  title: string;
  message: string;
}

export const CLIP_EXPIRED: VideoProblem = {
  icon: 'expired',
  title: 'Clip expired',
  message: `Video is kept for ${RETENTION_DAYS} days, and this clip has been deleted.`,
};

const SITE_OFFLINE: VideoProblem = {
  icon: 'gateway',
  title: 'Site offline',
  message: 'Live and recorded video come from the site’s gateway. Event clips still play.',
};

/** Returns "Last seen 1:48 AM", with the day unless it is today. */
export function formatLastSeen({ lastSeenAt }: Camera, timeZone: string): string {
  if (lastSeenAt === null) return 'No video yet';
  const time = formatSiteTime(lastSeenAt, timeZone);
  const isToday = getSiteDate(lastSeenAt, timeZone) === getSiteDate(Date.now(), timeZone);
  return `Last seen ${isToday ? time : `${formatSiteDay(lastSeenAt, timeZone)}, ${time}`}`;
}

interface CameraState {
  site: Site;
  camera: Camera;
  isLive: boolean;
  /** Set while the phone cannot reach the server. */
  offlineReason: string | null;
}

export function describeCameraOutage({
  site,
  camera,
  isLive,
  offlineReason,
}: CameraState): VideoProblem | null {
  if (offlineReason) return { icon: 'offline', title: 'No connection', message: offlineReason };
  if (!site.isGatewayOnline) return SITE_OFFLINE;
  if (!isLive || camera.status === 'online') return null;
  const advice = camera.lastSeenAt === null ? '' : ' Drag the timeline to watch earlier video.';
  return {
    icon: 'cameraOff',
    title: 'Camera offline',
    message: `${formatLastSeen(camera, site.timeZone)}.${advice}`,
  };
}

export function describePlaybackError(error: Error): VideoProblem {
  if (hasErrorCode(error, 'gateway_offline')) return SITE_OFFLINE;
  if (hasErrorCode(error, 'not_recorded')) {
    return {
      icon: 'cameraOff',
      title: 'No recording',
      message: 'Nothing was recorded after this time.',
    };
  }
  return {
    icon: 'refresh',
    title: 'Reconnecting',
    message: 'The video stopped. It will resume by itself.',
  };
}

interface ClipState {
  error: Error | null;
  isOnline: boolean;
  isGatewayOnline: boolean;
}

/** Short enough for a badge, which leaves the snapshot visible. Null while the clip is loading. */
export function describeMissingClip({
  error,
  isOnline,
  isGatewayOnline,
}: ClipState): { icon: IconName; label: string } | null {
  if (!isOnline) return { icon: 'offline', label: 'Clip unavailable offline' };
  if (hasErrorCode(error, 'not_recorded'))
    return { icon: 'cameraOff', label: 'No video was recorded' };
  if (!hasErrorCode(error, 'clip_pending'))
    return error && { icon: 'refresh', label: 'Reconnecting' };
  return isGatewayOnline
    ? { icon: 'pending', label: 'Clip is on its way' }
    : { icon: 'gateway', label: 'Clip arrives when the site is back online' };
}
