import { deletePersistedQueries } from '@/lib/cache/query-persistence';
import type { Services } from '@/lib/services/services';
import { useSessionStore } from '@/lib/stores/session-store';
import { selectSite } from '@/lib/stores/site-store';
import { hideToast, showToast } from '@/lib/stores/toast-store';

export const SESSION_TOKEN_KEY = 'yardlight.sessionToken';

async function deleteCachedData({ imageCache, videoSharing }: Services): Promise<void> {
  await Promise.all([deletePersistedQueries(), imageCache.clear()]);
  videoSharing.deleteDownloads();
}

/** Reads the stored token. An unreadable one, as after a restore to another phone, means signed out. */
export async function restoreSession({ secureStore }: Services): Promise<void> {
  const token = await secureStore.getItem(SESSION_TOKEN_KEY).catch(() => null);
  useSessionStore.setState({ isRestored: true, token });
}

/** Signs in. Cached data is deleted first, in case the last sign-out was interrupted. */
export async function startSession(services: Services, token: string): Promise<void> {
  await deleteCachedData(services);
  await services.secureStore.setItem(SESSION_TOKEN_KEY, token);
  useSessionStore.setState({ token });
}

/** Returns to Sign-in, and deletes the token and everything cached for its user. */
export async function endSession(services: Services): Promise<void> {
  useSessionStore.setState({ token: null });
  selectSite(null);
  hideToast();
  // This stops the pushes even if the server was not told of the sign-out.
  void services.push.reset();
  await Promise.all([
    services.secureStore.deleteItem(SESSION_TOKEN_KEY),
    deleteCachedData(services),
  ]);
}

/** Handles a 401 for `rejectedToken`. A late reply to an earlier session is ignored. */
export function handleRejectedToken(services: Services, rejectedToken: string | null): void {
  if (rejectedToken === null || useSessionStore.getState().token !== rejectedToken) return;
  void endSession(services);
  showToast({ tone: 'info', message: 'You’ve been signed out' });
}
