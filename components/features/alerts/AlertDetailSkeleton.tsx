import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function AlertDetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="aspect-video rounded-none" />
      <View className="gap-3 px-4">
        <Skeleton className="h-6 w-1/3" />
        <Skeleton className="h-3.5 w-2/3" />
        <Skeleton className="h-16 rounded-xl" />
        <Skeleton className="h-28 rounded-2xl" />
      </View>
    </SkeletonGroup>
  );
}
