import { useCallback, useState } from 'react';
import { FlatList, View, type ViewToken } from 'react-native';

import { ManageCamerasRow } from '@/components/features/camera-setup/ManageCamerasRow';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { Camera } from '@/lib/api/types';
import { arrangeTileRows, selectStreamingCameraIds } from '@/lib/video/camera-grid';

import { CameraTile } from './CameraTile';

/** A tile that only scrolls past starts no stream. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 150 };

function getRowClasses(row: unknown[]): string {
  return `w-full flex-row gap-2 ${row.length === 1 ? 'aspect-video' : 'aspect-[3/1]'}`;
}

export function CameraGrid({
  cameras,
  onRefresh,
}: {
  cameras: Camera[];
  onRefresh: () => Promise<unknown>;
}) {
  const { isOnline, getOfflineReason } = useConnectivity();
  const canStream = useIsScreenVisible() && isOnline;
  const refreshControl = useRefreshControl(onRefresh);
  const [visibleRowIndexes, setVisibleRowIndexes] = useState<(number | null)[]>([0]);
  const rows = arrangeTileRows(cameras);
  const streamingIds = selectStreamingCameraIds(
    rows.filter((_, index) => canStream && visibleRowIndexes.includes(index)).flat(),
  );

  const updateVisibleRows = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleRowIndexes(viewableItems.map(({ index }) => index)),
    [],
  );

  return (
    <FlatList
      testID="camera-grid"
      data={rows}
      contentContainerClassName="gap-2 px-4 pb-6"
      refreshControl={refreshControl}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleRows}
      ListHeaderComponent={
        isOnline ? null : <DisabledReason reason={getOfflineReason('Live video')} />
      }
      ListFooterComponent={
        <View className="pt-1">
          <ManageCamerasRow />
        </View>
      }
      renderItem={({ item: row }) => (
        <View className={getRowClasses(row)}>
          {row.map((camera) => (
            <CameraTile
              key={camera.id}
              camera={camera}
              isStreaming={streamingIds.includes(camera.id)}
            />
          ))}
        </View>
      )}
    />
  );
}

export function CameraGridSkeleton() {
  return (
    <SkeletonGroup className="gap-2 px-4">
      {arrangeTileRows([1, 2, 3, 4, 5, 6, 7]).map((row) => (
        <View key={row[0]} className={getRowClasses(row)}>
          {row.map((tile) => (
            <Skeleton key={tile} className="flex-1 rounded-xl" />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}
