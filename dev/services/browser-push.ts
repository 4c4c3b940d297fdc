import type { PushPermission, PushService } from '@/lib/services/push';

import type { CapturedPush } from '../push/inbox';

const TOKEN_KEY = 'yardlight.pushToken';
/** Store "denied" under this key to see the app without the permission. */
const PERMISSION_KEY = 'yardlight.pushPermission';
/** The query parameter with the JSON data of a notification whose tap starts the app. */
const LAUNCH_PARAMETER = 'notification';
const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 6000;
const BANNER_STYLE = `position: fixed; z-index: 10000; inset: 8px 8px auto; max-width: 420px;
  width: calc(100% - 16px); margin: auto; padding: 12px 16px; border: 0; border-radius: 18px;
  background: #1e293b; color: #f8fafc; box-shadow: 0 8px 24px #0006; cursor: pointer;
  font: 14px/1.4 Inter_400Regular; text-align: left; white-space: pre-line`;

function getOrCreateToken(): string {
  const token =
    localStorage.getItem(TOKEN_KEY) ??
    Array.from(crypto.getRandomValues(new Uint8Array(32)), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join('');
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

function showBanner({ title, body }: CapturedPush, onTap: () => void): void {
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.ariaLabel = `Notification: ${title}`;
  banner.append(Object.assign(document.createElement('b'), { textContent: title }), `\n${body}`);
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Calls `listener` for each push that the dev receivers accept for this browser from now on. */
function pollPushes(consoleUrl: string, listener: (push: CapturedPush) => void): () => void {
  let lastReceivedAt = new Date();
  async function fetchNewPushes() {
    const response = await fetch(`${consoleUrl}/pushes/${getOrCreateToken()}`);
    const pushes: CapturedPush[] = await response.json();
    for (const push of pushes.filter(({ receivedAt }) => new Date(receivedAt) > lastReceivedAt)) {
      lastReceivedAt = new Date(push.receivedAt);
      listener(push);
    }
  }
  // A request fails while the browser is offline, and the next one makes up for it.
  const timer = setInterval(() => fetchNewPushes().catch(() => undefined), POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Registers the browser as an iPhone. With `consoleUrl`, it shows its pushes as banners. */
export function createBrowserPushService(consoleUrl: string | null): PushService {
  const grantPermission = async () => localStorage.removeItem(PERMISSION_KEY);
  return {
    platform: 'ios',
    getPermission: async (): Promise<PushPermission> =>
      localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted',
    requestPermission: grantPermission,
    openSettings: grantPermission,
    getToken: async () => getOrCreateToken(),
    subscribeToToken: () => () => undefined,
    subscribeToTaps(listener) {
      const launchData = new URLSearchParams(location.search).get(LAUNCH_PARAMETER);
      if (launchData !== null) {
        history.replaceState(null, '', location.pathname);
        listener(JSON.parse(launchData));
      }
      if (consoleUrl === null) return () => undefined;
      return pollPushes(consoleUrl, (push) => showBanner(push, () => listener(push.data)));
    },
    reset: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
