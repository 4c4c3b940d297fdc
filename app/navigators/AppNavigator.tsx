import { useSessionStore } from '@/lib/stores/session-store';

import { PublicNavigator } from './PublicNavigator';
import { RootNavigator } from './RootNavigator';
import { SessionSubscriptions } from './SessionSubscriptions';

export function AppNavigator() {
  const isSignedIn = useSessionStore(({ token }) => token !== null);
  if (!isSignedIn) return <PublicNavigator />;
  return (
    <>
      <RootNavigator />
      <SessionSubscriptions />
    </>
  );
}
