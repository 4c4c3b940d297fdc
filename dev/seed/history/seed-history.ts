import { randomInt } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from 'node-sqlite3-wasm';

import type { components } from '../../../lib/api/schema';
import { DAY_MS, SECOND_MS } from '../../../lib/time/durations';
import { formatInTimeZone } from '../../../lib/time/site-time';
import { RETENTION_DAYS, RETENTION_MS } from '../../../lib/video/time-range';
import type { Session } from '../../stack/accounts';
import { editDatabase } from '../../stack/database';
import type { Stack } from '../../stack/stack';

import { attachMedia } from './attach-media';
import { insertExpiredSearch } from './expired-search';
import { insertEvents } from './insert-events';
import { extractSceneMedia, type SceneMedia } from './media';
import { generateOccurrences, type Occurrence } from './schedule';

type Site = components['schemas']['Site'];

/** The older half has expired. It gives 90-day Insights a previous period. */
const HISTORY_DAY_COUNT = 2 * RETENTION_DAYS;

function isAfterHours(time: number, { timeZone, businessHours }: Site) {
  const [weekday, wallTime = ''] = formatInTimeZone(time, timeZone, 'EEE HH:mm')
    .toLowerCase()
    .split(' ');
  const hours = businessHours[weekday as keyof typeof businessHours];
  return !hours || wallTime < hours.open || wallTime >= hours.close;
}

/**
 * Gives `site` past events with clips from dev/footage, and its owner an expired search. The site
 * needs the cameras that scenes.ts names. Restarts the server.
 */
export async function seedHistory(stack: Stack, owner: Session, site: Site) {
  const now = Date.now();
  const occurrences = generateOccurrences(HISTORY_DAY_COUNT, site.timeZone, now);
  const mediaDirectory = path.join(stack.directory, 'history-media');
  const scenes = await Promise.all(
    [...new Set(occurrences.map(({ scene }) => scene))].map(async (scene) => ({
      scene,
      media: await extractSceneMedia(scene, mediaDirectory),
    })),
  );

  function insertOccurrence(
    database: Database,
    occurrence: Occurrence,
    cameraId: string,
    media: SceneMedia,
  ) {
    const { clipStartedAt } = occurrence;
    const view = media.views[randomInt(media.views.length)];
    if (!view) throw new Error(`${occurrence.scene.footage} has no keyframe`);
    const sighting = {
      ...occurrence,
      siteId: site.id,
      cameraId,
      isAfterHours: isAfterHours(clipStartedAt, site),
      bestSeenAt: clipStartedAt + view.keyframe[0] * SECOND_MS,
    };
    const eventIds = insertEvents(database, sighting, owner.user.id);
    if (now - clipStartedAt >= RETENTION_MS) return;
    for (const eventId of eventIds)
      attachMedia(database, stack.s3.bucketDirectory, { eventId, sighting, media, view });
  }

  await editDatabase(stack, (database) => {
    for (const { scene, media } of scenes) {
      const camera = database.get('SELECT id FROM cameras WHERE site_id = ? AND name = ?', [
        site.id,
        scene.cameraName,
      ]);
      if (typeof camera?.id !== 'string')
        throw new Error(`Site ${site.id} has no camera named ${scene.cameraName}`);
      for (const occurrence of occurrences) {
        if (occurrence.scene === scene) insertOccurrence(database, occurrence, camera.id, media);
      }
    }
    insertExpiredSearch(database, site, owner.user.id);
    const createdAt = now - (HISTORY_DAY_COUNT + 1) * DAY_MS;
    database.run('UPDATE sites SET created_at = ? WHERE id = ?', [createdAt, site.id]);
  });
  await rm(mediaDirectory, { recursive: true });
}
