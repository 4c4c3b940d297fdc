import type { Camera, Schemas } from '@/lib/api/types';
import type { Tone } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';

interface CameraProblem {
  title: string;
  advice: string;
  icon: IconName;
  tone: Tone;
}

const FAILURES: Record<Schemas['CameraFailure'], Omit<CameraProblem, 'tone'>> = {
  no_video: {
    title: 'No video',
    advice: 'The camera stopped sending video. Turn it off and on again.',
    icon: 'cameraOff',
  },
  not_configured: {
    title: 'Not set up on this gateway',
    advice:
      'Add the camera again, or enter its RTSP address under Connection. It keeps its alerts.',
    icon: 'gateway',
  },
  onvif_unavailable: {
    title: 'ONVIF is off',
    advice: 'Turn ONVIF on in the camera’s own settings.',
    icon: 'cameraOff',
  },
  stream_not_found: {
    title: 'Stream not found',
    advice: 'The camera no longer has this stream. Enter its RTSP address under Connection.',
    icon: 'link',
  },
  unreachable: {
    title: 'Unreachable',
    advice:
      'Check the camera’s power and cable. If its IP address changed, enter the new one under Connection.',
    icon: 'offline',
  },
  unsupported_codec: {
    title: 'Unsupported video format',
    advice: 'In the camera’s own settings, set the video encoding to H.264 or H.265.',
    icon: 'cameraOff',
  },
  wrong_password: {
    title: 'Wrong password',
    advice: 'The camera refused its saved login. Enter the current one under Connection.',
    icon: 'key',
  },
};

const COVERED_LENS: CameraProblem = {
  title: 'View blocked',
  advice: 'Check whether something covers the lens.',
  icon: 'visibilityOff',
  tone: 'danger',
};

const LONG_KEYFRAME_INTERVAL: CameraProblem = {
  title: 'Live video is delayed',
  advice:
    'In the camera’s own settings, set the keyframe (I-frame) interval to 2 seconds, and turn off H.264+ or H.265+.',
  icon: 'clock',
  tone: 'warning',
};

/** The faults that the owner can fix, most serious first. */
export function listCameraProblems(camera: Camera): CameraProblem[] {
  const problems: CameraProblem[] = [];
  const isOnline = camera.status === 'online';
  if (camera.failure)
    problems.push({ ...FAILURES[camera.failure], tone: isOnline ? 'warning' : 'danger' });
  if (isOnline && camera.isLensCovered) problems.push(COVERED_LENS);
  if (isOnline && camera.hasLongKeyframeInterval) problems.push(LONG_KEYFRAME_INTERVAL);
  return problems;
}

export function describeCameraStatus(camera: Camera, isGatewayOnline: boolean) {
  if (camera.status === 'online')
    return { label: 'Online', icon: 'checkCircle', tone: 'success' } as const;
  if (isGatewayOnline && !camera.failure)
    return { label: 'Connecting…', icon: 'pending', tone: 'neutral' } as const;
  return { label: 'Offline', icon: 'cameraOff', tone: 'danger' } as const;
}
