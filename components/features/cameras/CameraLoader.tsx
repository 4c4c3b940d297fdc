import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/ui/DetailHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useCameras } from '@/hooks/cameras/useCameras';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';
import type { Camera } from '@/lib/api/types';

import { RemovedCameraState } from './RemovedCameraState';

const FORM_SKELETON = (
  <SkeletonGroup className="px-4">
    <Skeleton className="aspect-video rounded-2xl" />
    <Skeleton className="h-12" />
    <Skeleton className="h-12" />
  </SkeletonGroup>
);

interface CameraLoaderProps {
  cameraId: string;
  /** The header until the camera is loaded. */
  title: string;
  skeleton?: ReactNode;
  children: (camera: Camera) => ReactNode;
}

/** Renders a camera's screen, or a screen for its loading, error or removed state. */
export function CameraLoader({
  cameraId,
  title,
  skeleton = FORM_SKELETON,
  children,
}: CameraLoaderProps) {
  const camerasQuery = useCameras(useCurrentSite().id);
  const camera = camerasQuery.data?.find(({ id }) => id === cameraId);
  if (camera) return children(camera);

  return (
    <Screen header={<DetailHeader title={title} />} contentClassName="px-0">
      <QueryState query={camerasQuery} skeleton={skeleton} errorTitle="This camera didn’t load">
        {() => <RemovedCameraState />}
      </QueryState>
    </Screen>
  );
}
