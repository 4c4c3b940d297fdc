import { once } from 'node:events';

import { requireData } from '@/dev/stack/api-client';
import { DEFAULT_SITE } from '@/dev/stack/sites';

import { expect, test } from './support/fixtures';
import { sumMetric } from './support/metrics';
import { openSocket } from './support/socket';

/** The server's error reply quotes the unknown type, so 4,000 of these fill any TCP buffer. */
const MESSAGE_WITH_LONG_REPLY = JSON.stringify({ type: 'x'.repeat(4000) });
const MESSAGE_COUNT = 4000;

test('a socket that stops reading is dropped without delaying another', async ({ org, stack }) => {
  const params = { path: { siteId: (await org.addSite()).id } };
  const countSockets = () => sumMetric(stack, 'app_sockets');
  const readingSocket = await openSocket(stack, org.owner);
  const stalledSocket = await openSocket(stack, org.owner);
  await expect.poll(countSockets).toBe(2);

  stalledSocket.pause();
  for (let index = 0; index < MESSAGE_COUNT; index++) stalledSocket.send(MESSAGE_WITH_LONG_REPLY);

  let deliveryCount = 0;
  async function deliverAndCountSockets() {
    const message = once(readingSocket, 'message');
    await requireData(org.owner.api.PUT('/sites/{siteId}', { params, body: DEFAULT_SITE }));
    await message;
    deliveryCount++;
    return countSockets();
  }
  await expect.poll(deliverAndCountSockets, { intervals: [500], timeout: 60_000 }).toBe(1);
  // A delivery that waited for the stalled socket would have been the last one.
  expect(deliveryCount).toBeGreaterThan(5);
  expect(readingSocket.readyState).toBe(readingSocket.OPEN);
  [readingSocket, stalledSocket].forEach((socket) => socket.terminate());
});
