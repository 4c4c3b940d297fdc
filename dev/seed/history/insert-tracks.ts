import { randomUUID } from 'node:crypto';

import type { Database } from 'node-sqlite3-wasm';

import { DAY_MS, SECOND_MS } from '../../../lib/time/durations';
import { insertRow } from '../../stack/database';

import type { SceneTrack } from './scenes';
import type { Occurrence } from './schedule';

/** The bits of `tracks.behaviors`, as in server/src/tracks/behavior.rs. */
const BEHAVIOR_BITS = {
  loitering: 1,
  running: 2,
  arriving: 4,
  leaving: 8,
  parked: 16,
  group: 32,
  intrusion: 64,
};
/** The rule preview replays the paths of this many days. */
const PATH_RETENTION_MS = 7 * DAY_MS;

export interface Sighting extends Occurrence {
  siteId: string;
  cameraId: string;
  isAfterHours: boolean;
  bestSeenAt: number;
}

/** Returns `[time, x, y, width, height]` for each second, interpolated between the keyframes. */
function interpolatePath({ scene, clipStartedAt }: Occurrence, { keyframes }: SceneTrack) {
  const [first, middle, last] = keyframes;
  return Array.from({ length: scene.endSecond - scene.startSecond + 1 }, (_, index) => {
    const second = scene.startSecond + index;
    const [[fromSecond, ...fromBox], [toSecond, ...toBox]] =
      second < middle[0] ? [first, middle] : [middle, last];
    const progress = Math.min(1, Math.max(0, (second - fromSecond) / (toSecond - fromSecond)));
    const box = fromBox.map((value, field) => value + progress * ((toBox[field] ?? value) - value));
    return [clipStartedAt + second * SECOND_MS, ...box];
  });
}

/** Returns the ids of the scene's tracks. */
export function insertTracks(database: Database, sighting: Sighting): string[] {
  const { scene, clipStartedAt } = sighting;
  const lastSeenAt = clipStartedAt + scene.endSecond * SECOND_MS;
  return scene.tracks.map((track) => {
    const id = randomUUID();
    insertRow(database, 'tracks', {
      id,
      site_id: sighting.siteId,
      camera_id: sighting.cameraId,
      object_class: track.objectClass,
      color: track.color,
      has_bag: false,
      behaviors: track.behaviors.reduce((mask, behavior) => mask | BEHAVIOR_BITS[behavior], 0),
      is_after_hours: sighting.isAfterHours,
      verdict: scene.isRejected ? 'rejected' : 'verified',
      score: (scene.isRejected ? 0.4 : 0.8) + 0.17 * Math.random(),
      best_seen_at: sighting.bestSeenAt,
      started_at: clipStartedAt + scene.startSecond * SECOND_MS,
      last_seen_at: lastSeenAt,
    });
    if (Date.now() - lastSeenAt < PATH_RETENTION_MS) {
      insertRow(database, 'track_details', {
        track_id: id,
        camera_id: sighting.cameraId,
        last_seen_at: lastSeenAt,
        last_reported_at: lastSeenAt,
        path: JSON.stringify(interpolatePath(sighting, track)),
      });
    }
    return id;
  });
}
