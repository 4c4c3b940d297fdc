import { DispatchList } from '@/components/features/dispatch/DispatchList';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { Screen } from '@/components/ui/Screen';
import { useCurrentSite } from '@/hooks/sites/useCurrentSite';

export function DispatchListScreen() {
  const site = useCurrentSite();
  return (
    <Screen
      isScrollable={false}
      header={<DetailHeader title="Help requests" subtitle={site.name} />}
    >
      <DispatchList siteId={site.id} />
    </Screen>
  );
}
