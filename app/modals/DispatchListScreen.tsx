import { DispatchList } from '@/components/features/dispatch/DispatchList';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useDispatches } from '@/hooks/dispatch/useDispatches';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

export function DispatchListScreen() {
  const site = useCurrentSite();
  const dispatchesQuery = useDispatches(site.id);
  return (
    <Screen
      isScrollable={!dispatchesQuery.data?.length}
      header={<DetailHeader title="Help requests" subtitle={site.name} />}
    >
      <DispatchList query={dispatchesQuery} />
    </Screen>
  );
}
