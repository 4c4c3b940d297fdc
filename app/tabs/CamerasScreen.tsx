import { CameraGrid, CameraGridSkeleton } from '@/components/features/cameras/CameraGrid';
import { NoCamerasState } from '@/components/features/cameras/NoCamerasState';
import { SiteHeader } from '@/components/features/sites/SiteHeader';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useCameras } from '@/hooks/cameras/useCameras';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

export function CamerasScreen() {
  const camerasQuery = useCameras(useCurrentSite().id);
  return (
    <Screen
      hasGradient
      isScrollable={!camerasQuery.data?.length}
      contentClassName="px-0"
      header={<SiteHeader title="Cameras" />}
    >
      <QueryState
        query={camerasQuery}
        skeleton={<CameraGridSkeleton />}
        errorTitle="Cameras didn’t load"
      >
        {(cameras) =>
          cameras.length > 0 ? (
            <CameraGrid cameras={cameras} onRefresh={camerasQuery.refetch} />
          ) : (
            <NoCamerasState />
          )
        }
      </QueryState>
    </Screen>
  );
}
