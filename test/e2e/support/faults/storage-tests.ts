import { createHash } from 'node:crypto';

import { requireData } from '@/dev/stack/api-client';
import { editDatabase } from '@/dev/stack/database';
import { waitFor } from '@/dev/stack/wait';

import type { TestOrg } from '../test-org';

import { expect, type test as faultTest } from './fixtures';
import type { ObservedSite } from './observed-site';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Raises an alert, and returns its signed URLs once its objects are stored. */
async function storeAlert({ owner: { api } }: TestOrg, site: ObservedSite) {
  const eventId = await site.raiseAlert();
  const thumbnailUrl = await waitFor('the thumbnail and the clip', async () => {
    const event = await site.getEvent(eventId);
    return event.clipKey && event.thumbnailUrl;
  });
  const params = { path: { eventId } };
  const clip = await requireData(api.GET('/events/{eventId}/clip', { params }));
  const snapshot = await requireData(api.GET('/events/{eventId}/snapshot', { params }));
  return { eventId, clip, imageUrls: [thumbnailUrl, snapshot.url] };
}

/** What the server needs from an S3 store. They run on whichever store the stack of `test` uses. */
export function defineStorageTests(test: typeof faultTest) {
  test('signed URLs serve an alert’s objects', async ({ org, site }) => {
    const { clip, imageUrls } = await storeAlert(org, site);

    await test.step('pictures as JPEG', async () => {
      for (const url of imageUrls) {
        const { status, headers } = await fetch(url);
        expect([status, headers.get('content-type')]).toEqual([200, 'image/jpeg']);
      }
    });

    await test.step('the clip with the bytes that the gateway sent', async () => {
      const bytes = new Uint8Array(await (await fetch(clip.url)).arrayBuffer());
      expect(createHash('sha256').update(bytes).digest('hex')).toBe(clip.sha256);
    });

    await test.step('a byte range, as players ask for', async () => {
      const response = await fetch(clip.url, { headers: { range: 'bytes=4-7' } });
      expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
    });

    await test.step('nothing without the signature', async () => {
      expect((await fetch(clip.url.replace(/\?.*/, ''))).status).toBe(403);
    });
  });

  test('the objects of an event are deleted after 90 days', async ({ org, site, stack }) => {
    const { eventId, clip, imageUrls } = await storeAlert(org, site);
    await site.gateway.stop();
    const params = { path: { eventId } };
    const latestClip = await requireData(org.owner.api.GET('/events/{eventId}/clip', { params }));

    await editDatabase(stack, (database) => {
      const startedAt = Date.parse(clip.startedAt) - 91 * DAY_MS;
      database.run('UPDATE events SET started_at = ? WHERE id = ?', [startedAt, eventId]);
    });

    for (const url of [latestClip.url, ...imageUrls]) {
      await expect.poll(async () => (await fetch(url)).status).toBe(404);
    }
  });
}
