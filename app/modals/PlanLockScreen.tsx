import { PlanDetails } from '@/components/features/plan/PlanDetails';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { usePlan } from '@/hooks/plan/usePlan';

/** An inactive plan has no socket on which its renewal could be announced. */
const POLL_INTERVAL_MS = 5000;

/** The only screen of a user whose plan is inactive. */
export function PlanLockScreen() {
  const { data: plan, refetch } = usePlan({ refetchInterval: POLL_INTERVAL_MS });
  const { signOut, isSigningOut } = useSignOut();
  const signOutButton = (
    <Button
      label="Sign out"
      icon="signOut"
      variant="outline"
      size="small"
      isLoading={isSigningOut}
      onPress={signOut}
    />
  );
  return (
    <Screen
      header={<TabHeader title="Plan status" trailing={signOutButton} />}
      onRefresh={refetch}
      contentClassName="pt-1"
    >
      {plan && <PlanDetails plan={plan} />}
    </Screen>
  );
}
