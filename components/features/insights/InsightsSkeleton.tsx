import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const BAR_HEIGHT_CLASSES = ['h-16', 'h-20', 'h-14', 'h-24', 'h-10', 'h-28', 'h-12'];

export function InsightsSkeleton() {
  return (
    <SkeletonGroup>
      <Card className="gap-4">
        <Skeleton className="h-7 w-2/5" />
        <View className="flex-row items-end gap-3">
          {BAR_HEIGHT_CLASSES.map((heightClass) => (
            <Skeleton key={heightClass} className={`flex-1 ${heightClass}`} />
          ))}
        </View>
        <Skeleton className="h-3 w-4/5" />
      </Card>
      <Card className="gap-3">
        <Skeleton className="h-5 w-1/3" />
        <Skeleton className="h-28" />
      </Card>
      <Card className="gap-4">
        <Skeleton className="h-5 w-1/3" />
        <Skeleton className="h-3" />
        <Skeleton className="h-3 w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </Card>
    </SkeletonGroup>
  );
}
