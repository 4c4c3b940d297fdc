import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from 'node-sqlite3-wasm';

import { insertRow, withDatabaseFile } from '@/dev/stack/database';
import { createSite } from '@/dev/stack/sites';

import { expect, test } from './support/faults/fixtures';
import { listDatabaseErrors } from './support/faults/invariants';
import { addObservedSite, EMPTY_LOT_CAMERA } from './support/faults/observed-site';
import { buildTrack, extractPicture } from './support/faults/scripted-tracks';

const DOCK_CAMERA = { name: 'Loading Dock', footage: 'loading-dock-person.mp4' };
/** Someone walks past for 10 s every 30 s, for a day that ended 10 minutes ago. */
const BACKLOG = { trackCount: 2880, reportsPerTrack: 10, intervalMs: 30_000, ageMs: 600_000 };

/** Fills a gateway's track queue, and returns the ids of the tracks. */
function insertBacklog(database: Database, cameraId: string) {
  const picture = extractPicture('person');
  const trackIds = new Set<string>();
  for (let index = BACKLOG.trackCount; index > 0; index--) {
    const endedAt = Date.now() - BACKLOG.ageMs - index * BACKLOG.intervalMs;
    for (const { report, jpeg } of buildTrack(picture, BACKLOG.reportsPerTrack, endedAt)) {
      trackIds.add(report.trackId);
      insertRow(database, 'queued_reports', {
        track_id: report.trackId,
        camera_id: cameraId,
        report: JSON.stringify(report),
        clock_offset: 0,
      });
      if (jpeg) {
        database.run('INSERT INTO queued_crops VALUES (NULL, last_insert_rowid(), ?)', [jpeg]);
      }
    }
  }
  return [...trackIds];
}

test('a live alert and its clip overtake a day’s backlog', async ({ org, stack }) => {
  const site = await addObservedSite(stack, org, [EMPTY_LOT_CAMERA, DOCK_CAMERA]);
  await site.gateway.process.stop();
  const backlogTrackIds = withDatabaseFile(site.gateway.databasePath, (database) =>
    insertBacklog(database, site.cameraId),
  );
  const countUploadedTracks = () =>
    backlogTrackIds.filter((id) => site.acknowledgedTrackIds.has(id)).length;
  await site.gateway.process.start();
  await expect.poll(countUploadedTracks).toBeGreaterThan(0);

  const phone = await stack.push.registerPhone(org.owner);
  await site.dismissAlerts();
  const { replacementKey: eventId = '' } = await phone.waitForPush(/at Loading Dock/);
  await expect.poll(async () => (await site.getEvent(eventId)).clipKey).not.toBeNull();

  expect(countUploadedTracks()).toBeLessThan(BACKLOG.trackCount);
  await site.stop();
});

test('without its recording directory, a gateway tells the owner and still alerts', async ({
  org,
  stack,
}) => {
  const phone = await stack.push.registerPhone(org.owner);
  const gateway = await org.addGateway([DOCK_CAMERA]);
  await gateway.waitForRegistration();

  await rm(path.join(gateway.dataDirectory, 'recordings'), { recursive: true });
  await createSite(org.owner, {}, gateway);

  await phone.waitForPush(/Recording has stopped/);
  await phone.waitForPush(/at Loading Dock/);
  await gateway.stop();
  expect(listDatabaseErrors(gateway.databasePath)).toEqual([]);
});
