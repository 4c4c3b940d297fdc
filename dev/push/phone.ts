import { randomBytes } from 'node:crypto';

import type { Schemas } from '../../lib/api/types';
import { type ApiClient, requireData } from '../stack/api-client';
import { waitFor } from '../stack/wait';

import type { ProviderFailure, PushInbox } from './inbox';

export type Phone = Awaited<ReturnType<typeof registerPhone>>;

/** Registers a new device token for the session of `api`, and gives access to its pushes. */
export async function registerPhone(
  inbox: PushInbox,
  api: ApiClient,
  platform: Schemas['PushPlatform'],
) {
  const token = randomBytes(32).toString('hex');
  await requireData(api.PUT('/me/push-device', { body: { platform, token } }));
  const listPushes = () => inbox.pushes.filter(({ deviceToken }) => deviceToken === token);

  return {
    token,
    listPushes,
    listPushedEventIds: () =>
      listPushes().flatMap(({ data }) => {
        const target = data as Schemas['NotificationTarget'];
        return target.kind === 'event' ? [target.eventId] : [];
      }),
    /** Returns the oldest push whose title matches `titlePattern`. */
    waitForPush: (titlePattern = /./) =>
      waitFor(`a push with the title ${titlePattern}`, () =>
        listPushes().find(({ title }) => titlePattern.test(title)),
      ),
    waitForRequest: () =>
      waitFor('a request to the push provider', () => inbox.requestedTokens.includes(token)),
    /** Makes the provider refuse this phone's pushes. */
    setFailure: (failure: ProviderFailure) => void inbox.failuresByToken.set(token, failure),
    clearFailure: () => void inbox.failuresByToken.delete(token),
  };
}
