import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

import { ResultCardSkeleton } from './ResultCard';

export function ChatSkeleton() {
  return (
    <SkeletonGroup className="gap-2 px-4 pt-1">
      <Skeleton className="h-10 w-3/5 self-end rounded-[20px]" />
      <Skeleton className="my-1 h-5 w-1/2" />
      <ResultCardSkeleton />
      <ResultCardSkeleton />
    </SkeletonGroup>
  );
}
