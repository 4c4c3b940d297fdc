import { useNavigation } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { ScrollView, View } from 'react-native';

import { CameraLoader } from '@/components/features/cameras/CameraLoader';
import { CameraNotices } from '@/components/features/cameras/CameraNotices';
import { CameraViewSkeleton } from '@/components/features/cameras/CameraViewSkeleton';
import { RequestHelpButton } from '@/components/features/dispatch/RequestHelpButton';
import { SaveRangeButton } from '@/components/features/export/SaveRangeButton';
import { ActivityStrip } from '@/components/features/timeline/ActivityStrip';
import { TimelineFooter } from '@/components/features/timeline/TimelineFooter';
import { TimelineHeader } from '@/components/features/timeline/TimelineHeader';
import { TimelineScrubber } from '@/components/features/timeline/TimelineScrubber';
import { TransportControls } from '@/components/features/timeline/TransportControls';
import { CameraVideo } from '@/components/features/video/CameraVideo';
import { CompactText } from '@/components/ui/CompactText';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useCameraPlayback } from '@/hooks/video/useCameraPlayback';
import { useEventNavigation } from '@/hooks/video/useEventNavigation';
import { useFullScreen } from '@/hooks/video/useFullScreen';
import { useTimelineViewport } from '@/hooks/video/useTimelineViewport';
import type { Camera } from '@/lib/api/types';
import type { RootStackParams } from '@/lib/navigation/params';

export function CameraViewScreen({ route }: StackScreenProps<RootStackParams, 'CameraView'>) {
  const { cameraId, at } = route.params;
  return (
    <CameraLoader cameraId={cameraId} title="Camera" skeleton={<CameraViewSkeleton />}>
      {(camera) => (
        <CameraView
          key={`${cameraId} ${at}`}
          camera={camera}
          initialTime={at ? Date.parse(at) : undefined}
        />
      )}
    </CameraLoader>
  );
}

function CameraView({ camera, initialTime }: { camera: Camera; initialTime: number | undefined }) {
  const navigation = useNavigation();
  const { isOwner } = usePermissions();
  const fullScreen = useFullScreen();
  const playback = useCameraPlayback(camera, initialTime);
  const viewport = useTimelineViewport(playback);
  const { openEvent, openAdjacentEvent } = useEventNavigation(camera, playback);

  const header = (
    <DetailHeader
      title={camera.name}
      trailing={
        <IconButton
          icon="rules"
          label="Alert rules"
          onPress={() => navigation.navigate('AlertRule', { cameraId: camera.id })}
        />
      }
    />
  );
  const footer = (
    <RequestHelpButton
      camera={camera}
      leading={isOwner && <SaveRangeButton camera={camera} getStartTime={playback.getTime} />}
    />
  );

  return (
    <Screen isScrollable={false} {...(!fullScreen.isFullScreen && { header, footer })}>
      <CameraVideo
        camera={camera}
        playback={playback}
        viewport={viewport}
        fullScreen={fullScreen}
      />
      {!fullScreen.isFullScreen && (
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-3 pt-3">
          <CompactText>
            <TimelineHeader playback={playback} />
            <View>
              <TimelineScrubber cameraId={camera.id} playback={playback} viewport={viewport} />
              <TimelineFooter camera={camera} viewport={viewport} />
              <TransportControls playback={playback} onOpenAdjacentEvent={openAdjacentEvent} />
            </View>
          </CompactText>
          <CameraNotices camera={camera} />
          <ActivityStrip cameraId={camera.id} playback={playback} onOpenEvent={openEvent} />
        </ScrollView>
      )}
    </Screen>
  );
}
