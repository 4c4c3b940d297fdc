import { Card } from '@/components/ui/Card';
import { RowSkeleton, Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { RULE_TOGGLES } from '@/lib/alert-rules/rule';

export function AlertRuleSkeleton() {
  return (
    <SkeletonGroup className="pt-3">
      <Card className="gap-5 p-2.5 pb-5">
        <Skeleton className="aspect-video rounded-xl" />
        <Skeleton className="h-11 rounded-xl" />
        <Skeleton className="h-3 w-4/5" />
      </Card>
      <Skeleton className="mt-1 h-3 w-20" />
      <Card className="gap-5">
        {RULE_TOGGLES.map(({ name }) => (
          <RowSkeleton key={name} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}
