import type { PushPermission, PushService } from '@/lib/services/push';

export class FakePushService implements PushService {
  readonly platform = 'ios';
  permission: PushPermission = 'granted';
  private token = 'first-token';
  private tokenListener?: (token: string) => void;
  private tapListener?: (data: unknown) => void;
  private launchData: unknown;

  /** The user allows notifications, both in the prompt and in the phone's settings. */
  requestPermission = jest.fn(async () => void (this.permission = 'granted'));
  openSettings = jest.fn(async () => void (this.permission = 'granted'));
  reset = jest.fn(async () => undefined);

  async getPermission() {
    return this.permission;
  }

  async getToken() {
    this.tokenListener?.(this.token);
    return this.token;
  }

  subscribeToToken(listener: (token: string) => void) {
    this.tokenListener = listener;
    return () => void (this.tokenListener = undefined);
  }

  subscribeToTaps(listener: (data: unknown) => void) {
    this.tapListener = listener;
    if (this.launchData) listener(this.launchData);
    this.launchData = undefined;
    return () => void (this.tapListener = undefined);
  }

  refreshToken(token: string): void {
    this.token = token;
    this.tokenListener?.(token);
  }

  /** Before the app is rendered, this is the tap that starts it. */
  tapNotification(data: unknown): void {
    if (this.tapListener) this.tapListener(data);
    else this.launchData = data;
  }
}
