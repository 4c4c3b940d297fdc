import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { WEEKDAY_NAMES } from '@/lib/time/calendar-dates';

export function ArmingSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="h-[70px] rounded-2xl" />
      <Card className="gap-2.5 pb-9">
        <Skeleton className="mb-1.5 h-5 w-28" />
        {WEEKDAY_NAMES.map((name) => (
          <Skeleton key={name} className="ml-11 h-[22px] rounded-md" />
        ))}
      </Card>
      <Skeleton className="mt-1 h-4 w-24" />
      <Skeleton className="h-[70px] rounded-2xl" />
    </SkeletonGroup>
  );
}
