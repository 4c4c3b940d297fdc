import { AddCameraFooter } from '@/components/features/camera-setup/AddCameraFooter';
import { CameraRow } from '@/components/features/camera-setup/CameraRow';
import { GatewaySection } from '@/components/features/camera-setup/GatewaySection';
import { SiteOfflineBanner } from '@/components/features/sites/SiteOfflineBanner';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ReadOnlyNotice } from '@/components/ui/ReadOnlyNotice';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useCameras } from '@/hooks/cameras/useCameras';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

export function ManageCamerasScreen() {
  const site = useCurrentSite();
  const camerasQuery = useCameras(site.id);
  const { isOwner, isViewer } = usePermissions();
  return (
    <Screen
      header={<DetailHeader title="Cameras and gateway" />}
      footer={isOwner && <AddCameraFooter site={site} />}
      onRefresh={camerasQuery.refetch}
    >
      {isViewer && <ReadOnlyNotice />}
      <SiteOfflineBanner />
      <QueryState query={camerasQuery} skeleton={<ListSkeleton />} errorTitle="Cameras didn’t load">
        {(cameras) =>
          cameras.length > 0 ? (
            <Section label="Cameras">
              {cameras.map((camera) => (
                <CameraRow key={camera.id} camera={camera} />
              ))}
            </Section>
          ) : (
            <EmptyState
              icon="camera"
              title="No cameras yet"
              message="Yardlight works with the IP cameras and recorders that you already have."
            />
          )
        }
      </QueryState>
      <GatewaySection site={site} />
    </Screen>
  );
}
