import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { Database } from 'node-sqlite3-wasm';

import type { Phone } from '@/dev/push/phone';
import { withDatabaseFile } from '@/dev/stack/database';
import type { Stack } from '@/dev/stack/stack';

/** A loitering event is in addition to its track's own. */
const TRACKS_WITH_ONE_EVENT = `
  SELECT track_id FROM event_tracks JOIN events ON events.id = event_id
  WHERE type != 'loitering' GROUP BY track_id HAVING count(*) = 1`;

/** For a site that is always armed, and without regard to the server's own delivery decision. */
const DUE_ALERTS = `
  SELECT id, delivery_reason, delivered_at, delivered_at - started_at > 300000 AS is_delayed
  FROM events WHERE is_type_enabled AND ai_verdict IN ('verified', 'unverified')`;

const PENDING_VERDICTS = `
  SELECT id FROM events WHERE ai_verdict = 'pending'
  UNION SELECT id FROM tracks WHERE verdict = 'pending'`;

const OBJECT_KEYS = `
  SELECT value FROM events, json_each(json_array(thumb_key, snapshot_key, clip_key))
  WHERE value IS NOT NULL
  UNION SELECT 'cameras/' || id || '/snapshot.jpg' FROM cameras WHERE snapshot_at IS NOT NULL`;

function selectColumn(database: Database, sql: string) {
  return database.all(sql).map((row) => String(Object.values(row)[0]));
}

/** Alerts that reach the server over 5 minutes late share one summary push. */
function listUnpushedAlerts(database: Database, phone: Phone) {
  const pushedEventIds = new Set(phone.listPushedEventIds());
  const summary = phone.listPushes().findLast(({ title }) => title.includes('delayed alert'));
  return database
    .all(DUE_ALERTS)
    .filter((alert) => !pushedEventIds.has(String(alert.id)))
    .filter(
      (alert) => !(alert.is_delayed && Number(alert.delivered_at) <= Number(summary?.receivedAt)),
    )
    .map((alert) => `${alert.id}: ${alert.delivery_reason}`);
}

/** Checks a backup of the database, so the server can be running or killed. */
export async function checkInvariants(stack: Stack, acknowledgedTrackIds: string[], phone: Phone) {
  const backupPath = path.join(stack.directory, 'invariants.sqlite');
  await rm(backupPath, { force: true });
  await stack.server.runSubcommand('backup', backupPath);

  return withDatabaseFile(backupPath, (database) => {
    const trackIds = new Set(selectColumn(database, TRACKS_WITH_ONE_EVENT));
    const objectKeys = selectColumn(database, OBJECT_KEYS);
    const pushedEventIds = phone.listPushedEventIds();
    return {
      counts: {
        acknowledgedTracks: acknowledgedTrackIds.length,
        dueAlerts: database.all(DUE_ALERTS).length,
        delayedAlerts: database.all(`${DUE_ALERTS} AND is_delayed`).length,
        repeatedPushes: pushedEventIds.length - new Set(pushedEventIds).size,
        objects: objectKeys.length,
      },
      violations: {
        tracksWithoutExactlyOneEvent: acknowledgedTrackIds.filter((id) => !trackIds.has(id)),
        unpushedAlerts: listUnpushedAlerts(database, phone),
        pendingVerdicts: selectColumn(database, PENDING_VERDICTS),
        missingObjects: objectKeys.filter(
          (key) => !existsSync(path.join(stack.s3.bucketDirectory, key)),
        ),
      },
    };
  });
}

/** Lists what SQLite finds wrong in a database that no process has open. */
export function listDatabaseErrors(databasePath: string) {
  return withDatabaseFile(databasePath, (database) => [
    ...selectColumn(database, 'PRAGMA integrity_check').filter((result) => result !== 'ok'),
    ...selectColumn(database, 'PRAGMA foreign_key_check'),
  ]);
}
