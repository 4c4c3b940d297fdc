import { BusinessSection } from '@/components/features/account/BusinessSection';
import { DeviceList } from '@/components/features/account/DeviceList';
import { PasskeyList } from '@/components/features/account/PasskeyList';
import { ProfileCard } from '@/components/features/account/ProfileCard';
import { SignOutRow } from '@/components/features/auth/SignOutRow';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { DisabledReason } from '@/components/ui/DisabledReason';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { usePasskeys } from '@/hooks/account/usePasskeys';
import { useSessions } from '@/hooks/account/useSessions';
import { useConnectivity } from '@/hooks/useConnectivity';

export function AccountScreen() {
  const { getOfflineReason } = useConnectivity();
  const passkeysQuery = usePasskeys();
  const sessionsQuery = useSessions();
  const accountQuery = {
    data: passkeysQuery.data &&
      sessionsQuery.data && { passkeys: passkeysQuery.data, sessions: sessionsQuery.data },
    error: passkeysQuery.error ?? sessionsQuery.error,
    refetch: () => Promise.all([passkeysQuery.refetch(), sessionsQuery.refetch()]),
  };
  return (
    <Screen header={<DetailHeader title="Account" />} onRefresh={accountQuery.refetch}>
      <ProfileCard />
      <DisabledReason reason={getOfflineReason('Changing passkeys and devices')} />
      <QueryState
        query={accountQuery}
        skeleton={<ListSkeleton />}
        errorTitle="Your account didn’t load"
      >
        {({ passkeys, sessions }) => (
          <>
            <Section label="Passkeys">
              <PasskeyList passkeys={passkeys} />
            </Section>
            <Section label="Signed-in devices">
              <DeviceList sessions={sessions} />
            </Section>
          </>
        )}
      </QueryState>
      <BusinessSection />
      <SignOutRow />
    </Screen>
  );
}
