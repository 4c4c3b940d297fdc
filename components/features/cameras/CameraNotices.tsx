import { Banner } from '@/components/ui/Banner';
import type { Camera } from '@/lib/api/types';

/** Faults that the owner can fix at the camera. */
export function CameraNotices({ camera }: { camera: Camera }) {
  return (
    <>
      {camera.isLensCovered && (
        <Banner
          tone="danger"
          icon="visibilityOff"
          title="The view is blocked"
          message="Check whether something covers the lens."
          className="mx-4"
        />
      )}
      {camera.hasLongKeyframeInterval && (
        <Banner
          tone="warning"
          icon="clock"
          title="Live video is delayed"
          message="In the camera’s own settings, set the keyframe (I-frame) interval to 2 seconds, and turn off H.264+ or H.265+."
          className="mx-4"
        />
      )}
    </>
  );
}
