import { linkSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import type { Database } from 'node-sqlite3-wasm';

import { SECOND_MS } from '../../../lib/time/durations';
import { insertRow } from '../../stack/database';

import type { Sighting } from './insert-tracks';
import type { SceneMedia } from './media';

export interface EventMedia {
  eventId: string;
  sighting: Sighting;
  media: SceneMedia;
  view: SceneMedia['views'][number];
}

/** Each event gets its own hard links, so that retention deletes no other event's objects. */
export function attachMedia(
  database: Database,
  bucketDirectory: string,
  { eventId, sighting, media, view }: EventMedia,
) {
  mkdirSync(path.join(bucketDirectory, 'events', eventId), { recursive: true });
  function linkObject(sourcePath: string, fileName: string) {
    const key = `events/${eventId}/${fileName}`;
    linkSync(sourcePath, path.join(bucketDirectory, key));
    return key;
  }

  const [, x, y, width, height] = view.keyframe;
  database.run(
    `UPDATE events SET clip_expired = FALSE, clip_key = ?, thumb_key = ?, snapshot_key = ?,
       snapshot_at = ?, snapshot_box = ? WHERE id = ?`,
    [
      linkObject(media.clipPath, 'clip.mp4'),
      linkObject(view.thumbnailPath, 'thumbnail.jpg'),
      linkObject(view.snapshotPath, 'snapshot.jpg'),
      sighting.bestSeenAt,
      JSON.stringify({ x, y, width, height }),
      eventId,
    ],
  );
  insertRow(database, 'clips', {
    event_id: eventId,
    version: 1,
    stream: 'main',
    started_at: sighting.clipStartedAt,
    ended_at: sighting.clipStartedAt + sighting.scene.clipSeconds * SECOND_MS,
    byte_count: media.byteCount,
    sha256: media.sha256,
  });
}
