import { randomUUID } from 'node:crypto';

import type { Database } from 'node-sqlite3-wasm';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../lib/time/durations';
import { insertRow } from '../../stack/database';

import { insertTracks, type Sighting } from './insert-tracks';
import type { Scene } from './scenes';

function listLabels({ tracks, isRejected }: Scene) {
  if (isRejected) return [];
  const labels = tracks.flatMap(({ objectClass, color, behaviors }) => [
    objectClass === 'person' ? 'person' : 'vehicle',
    objectClass,
    ...(color ? [color] : []),
    ...behaviors,
  ]);
  return [...new Set(labels)];
}

/** The site is armed outside business hours, and its owner reviews each alert within a day. */
function buildDeliveryColumns(
  { scene, isAfterHours }: Sighting,
  startedAt: number,
  ownerId: string,
) {
  const isSent = isAfterHours && !scene.isRejected;
  const isReviewed = isSent && Date.now() - startedAt > DAY_MS;
  const reviewedState = scene.notes.vehicle ? 'dismissed' : 'confirmed';
  const unsentReason = scene.isRejected ? 'rejected' : 'disarmed';
  return {
    delivery_reason: isSent ? 'sent' : unsentReason,
    delivered_at: isSent ? startedAt + SECOND_MS : null,
    recipient_count: isSent ? 2 : null,
    user_state: isReviewed ? reviewedState : 'new',
    user_state_changed_by: isReviewed ? ownerId : null,
    user_state_changed_at: isReviewed ? startedAt + 12 * MINUTE_MS : null,
  };
}

/** Inserts the scene's tracks and events as expired, without video. Returns the events' ids. */
export function insertEvents(database: Database, sighting: Sighting, ownerId: string): string[] {
  const { scene, clipStartedAt, siteId } = sighting;
  const trackIds = insertTracks(database, sighting);
  const startedAt = clipStartedAt + scene.startSecond * SECOND_MS;
  const endedAt = clipStartedAt + scene.endSecond * SECOND_MS;

  return Object.entries(scene.notes).map(([type, note]) => {
    const id = randomUUID();
    const latest = database.get(
      'SELECT max(change_sequence) AS sequence FROM events WHERE site_id = ?',
      siteId,
    );
    insertRow(database, 'events', {
      id,
      site_id: siteId,
      camera_id: sighting.cameraId,
      type,
      started_at: startedAt,
      last_seen_at: endedAt,
      ended_at: endedAt,
      last_reported_at: endedAt,
      is_in_zone: true,
      is_type_enabled: true,
      is_listed: !scene.isRejected,
      ai_verdict: scene.isRejected ? 'rejected' : 'verified',
      ai_note: note,
      labels: JSON.stringify(listLabels(scene)),
      subject_track_id: trackIds[0] ?? null,
      clip_expired: true,
      change_sequence: Number(latest?.sequence) + 1,
      ...buildDeliveryColumns(sighting, startedAt, ownerId),
    });
    for (const trackId of trackIds)
      insertRow(database, 'event_tracks', { event_id: id, track_id: trackId });
    return id;
  });
}
