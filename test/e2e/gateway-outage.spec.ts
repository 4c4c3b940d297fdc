import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { requireData } from '@/dev/stack/api-client';
import { waitFor } from '@/dev/stack/wait';

import { expect, test } from './support/fixtures';

test('a person seen during an outage alerts afterwards, though the gateway was killed', async ({
  org,
  stack,
}) => {
  const { site, gateway } = await org.addSiteWithCameras([
    { name: 'Loading Dock', footage: 'loading-dock-person.mp4' },
  ]);
  const writeAheadLogPath = path.join(gateway.dataDirectory, 'gateway.db-wal');

  await stack.server.process.stop('SIGKILL');
  try {
    await waitFor('a second queued report', async () =>
      (await readFile(writeAheadLogPath)).includes('"sequence":1'),
    );
    await gateway.demoCameras.get('Loading Dock')?.stop();
    await gateway.process.stop('SIGKILL');
    await gateway.process.start();
  } finally {
    await stack.server.process.start();
  }

  async function listEvents() {
    const params = { path: { siteId: site.id } };
    return (await requireData(org.owner.api.GET('/sites/{siteId}/events', { params }))).events;
  }
  await expect
    .poll(listEvents, { timeout: 90_000 })
    .toContainEqual(
      expect.objectContaining({ type: 'intrusion', isUnread: true, clipKey: expect.any(String) }),
    );
});
