import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function AlertRuleSkeleton() {
  return (
    <SkeletonGroup className="gap-5 pt-3">
      <Skeleton className="aspect-video rounded-xl" />
      <Skeleton className="h-11 rounded-xl" />
      <Skeleton className="h-3 w-4/5" />
      <Skeleton className="h-64 rounded-2xl" />
    </SkeletonGroup>
  );
}
