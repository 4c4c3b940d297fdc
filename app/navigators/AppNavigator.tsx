import { useIsPlanInactive } from '@/hooks/plan/usePlan';
import { useSessionStore } from '@/lib/stores/session-store';

import { PlanLockNavigator } from './PlanLockNavigator';
import { PublicNavigator } from './PublicNavigator';
import { RootNavigator } from './RootNavigator';
import { SessionSubscriptions } from './SessionSubscriptions';

function SignedInNavigator() {
  if (useIsPlanInactive()) return <PlanLockNavigator />;
  return (
    <>
      <RootNavigator />
      <SessionSubscriptions />
    </>
  );
}

export function AppNavigator() {
  const isSignedIn = useSessionStore(({ token }) => token !== null);
  return isSignedIn ? <SignedInNavigator /> : <PublicNavigator />;
}
