import { randomUUID } from 'node:crypto';

import type { Database } from 'node-sqlite3-wasm';

import type { components } from '../../../lib/api/schema';
import { DAY_MS, MINUTE_MS } from '../../../lib/time/durations';
import { formatInTimeZone } from '../../../lib/time/site-time';
import { RETENTION_MS } from '../../../lib/video/time-range';
import { insertRow } from '../../stack/database';

type Schemas = components['schemas'];

const NO_TERMS = { objects: [], colors: [], behaviors: [], cameras: [] };

/** Adds a search that `userId` ran five days ago, whose only result is now over 91 days old. */
export function insertExpiredSearch(database: Database, site: Schemas['Site'], userId: string) {
  const event = database.get(
    `SELECT events.id, best_seen_at, score FROM events JOIN tracks ON tracks.id = subject_track_id
     WHERE events.site_id = ? AND color = 'red' AND object_class = 'car' AND events.started_at < ?
     ORDER BY events.started_at DESC LIMIT 1`,
    [site.id, Date.now() - RETENTION_MS - DAY_MS],
  );
  if (!event) throw new Error(`Site ${site.id} has no expired event of a red car`);

  const at = Number(event.best_seen_at);
  const range = {
    from: new Date(at - 30 * MINUTE_MS).toISOString(),
    to: new Date(at + 30 * MINUTE_MS).toISOString(),
  };
  const interpretation: Schemas['SearchInterpretation'] = {
    criteria: {
      included: { ...NO_TERMS, objects: ['car'], colors: ['red'] },
      excluded: NO_TERMS,
      afterHours: null,
      unsupportedTerms: [],
      ...range,
    },
    rangeLimit: null,
    ...range,
  };
  insertRow(database, 'search_queries', {
    id: randomUUID(),
    user_id: userId,
    site_id: site.id,
    text: `red car on ${formatInTimeZone(at, site.timeZone, "MMM d 'around' h:mm aaa")}`,
    interpretation: JSON.stringify(interpretation),
    matches: JSON.stringify([
      { eventId: event.id, at: new Date(at), confidence: event.score, quality: 'exact' },
    ]),
    created_at: Date.now() - 5 * DAY_MS,
  });
}
