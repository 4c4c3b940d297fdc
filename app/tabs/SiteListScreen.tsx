import { useNavigation } from '@react-navigation/native';

import { PasskeyOffer } from '@/components/features/account/PasskeyOffer';
import { AccountButton } from '@/components/features/auth/AccountButton';
import { PastDueBanner } from '@/components/features/plan/PastDueBanner';
import { SiteListSkeleton } from '@/components/features/sites/SiteCard';
import { SiteList } from '@/components/features/sites/SiteList';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { usePermissions } from '@/hooks/auth/usePermissions';
import { useOpenSite } from '@/hooks/sites/useOpenSite';
import { useSites } from '@/hooks/sites/useSites';

export function SiteListScreen() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { isOwner } = usePermissions();
  const sitesQuery = useSites();
  const openSite = useOpenSite();
  const openAddSite = () => navigation.navigate('AddSite');
  const hasSites = Boolean(sitesQuery.data?.length);

  const header = (
    <TabHeader
      title="Sites"
      trailing={
        <>
          {isOwner && hasSites && (
            <Button label="Add site" icon="add" size="small" onPress={openAddSite} />
          )}
          <AccountButton />
        </>
      }
    >
      <Text color="neutral" numberOfLines={1} className="mt-1.5 min-h-5">
        {user?.orgName}
      </Text>
      <PastDueBanner />
    </TabHeader>
  );

  return (
    <Screen hasGradient isScrollable={!sitesQuery.data} contentClassName="px-0" header={header}>
      <QueryState
        query={sitesQuery}
        skeleton={<SiteListSkeleton />}
        errorTitle="Your sites didn’t load"
      >
        {(sites) => (
          <SiteList
            sites={sites}
            header={<PasskeyOffer />}
            onOpenSite={openSite}
            onAddSite={openAddSite}
            onRefresh={sitesQuery.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
