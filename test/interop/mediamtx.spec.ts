import path from 'node:path';

import { requireData } from '@/dev/stack/api-client';
import { publishVideo } from '@/dev/stack/demo-camera';
import { test as base, expect } from '@/test/e2e/support/fixtures';

import { startMediaMtx } from './support/mediamtx';

const test = base.extend<{ streamUrl: string }>({
  async streamUrl({ stack }, provide) {
    const directory = path.join(stack.directory, 'mediamtx');
    const mediaMtx = await startMediaMtx(directory);
    const streamUrl = mediaMtx.getStreamUrl('dock');
    const publisher = await publishVideo(streamUrl, directory, {
      footage: 'loading-dock-person.mp4',
    });
    await provide(streamUrl);
    await publisher.stop('SIGKILL');
    await mediaMtx.stop();
  },
});

test('a person on a MediaMTX stream gives a verified alert with a clip', async ({
  org,
  streamUrl,
}) => {
  const { site } = await org.addSiteWithCameras([{ name: 'Loading Dock', mainUrl: streamUrl }]);

  async function listEvents() {
    const params = { path: { siteId: site.id } };
    return (await requireData(org.owner.api.GET('/sites/{siteId}/events', { params }))).events;
  }

  await expect.poll(listEvents, { timeout: 90_000 }).toContainEqual(
    expect.objectContaining({
      type: 'intrusion',
      aiVerdict: 'verified',
      isUnread: true,
      clipKey: expect.any(String),
    }),
  );
});
