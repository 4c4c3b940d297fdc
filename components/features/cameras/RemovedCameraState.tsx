import { EmptyState } from '@/components/ui/EmptyState';

export function RemovedCameraState() {
  return (
    <EmptyState
      icon="cameraOff"
      title="This camera was removed"
      message="Its alerts and clips are still under Alerts."
    />
  );
}
