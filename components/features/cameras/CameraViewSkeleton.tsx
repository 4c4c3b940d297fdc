import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function CameraViewSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="aspect-video rounded-none" />
      <View className="flex-row justify-between px-4">
        <Skeleton className="h-11 w-20 rounded-xl" />
        <Skeleton className="h-11 w-28" />
        <Skeleton className="h-11 w-20 rounded-xl" />
      </View>
      <Skeleton className="h-[92px] rounded-none" />
      <Skeleton className="h-[52px] w-[52px] self-center rounded-full" />
    </SkeletonGroup>
  );
}
