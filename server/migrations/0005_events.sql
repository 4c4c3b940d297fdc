-- A camera without a row has the default rule.
CREATE TABLE alert_rules (
    camera_id TEXT NOT NULL PRIMARY KEY REFERENCES cameras (id),
    vehicles INTEGER NOT NULL,
    intruders INTEGER NOT NULL,
    loitering INTEGER NOT NULL,
    after_hours_only INTEGER NOT NULL,
    loiter_seconds INTEGER NOT NULL CHECK (loiter_seconds BETWEEN 30 AND 600),
    zone TEXT
) STRICT;

CREATE TABLE events (
    id TEXT NOT NULL PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id),
    camera_id TEXT NOT NULL REFERENCES cameras (id),
    type TEXT NOT NULL CHECK (type IN ('vehicle', 'person', 'loitering', 'intrusion')),
    started_at INTEGER NOT NULL,
    last_seen_at INTEGER NOT NULL,
    -- Null while the event is open, and then equal to last_seen_at.
    ended_at INTEGER,
    -- The server's time at the last report that extended the event.
    last_reported_at INTEGER NOT NULL,
    -- When the subject of a loitering event entered the zone.
    dwell_started_at INTEGER,
    is_in_zone INTEGER NOT NULL,
    is_type_enabled INTEGER NOT NULL,
    ai_verdict TEXT NOT NULL CHECK (ai_verdict IN ('pending', 'rejected', 'unverified', 'verified')),
    ai_note TEXT NOT NULL DEFAULT '',
    labels TEXT NOT NULL DEFAULT '[]',
    -- In the zone, of an enabled type and not rejected: the default filter of the Alerts list.
    is_listed INTEGER NOT NULL,
    delivery_reason TEXT NOT NULL,
    delivered_at INTEGER,
    recipient_count INTEGER,
    user_state TEXT NOT NULL DEFAULT 'new' CHECK (user_state IN ('new', 'dismissed', 'confirmed')),
    user_state_changed_by TEXT REFERENCES users (id),
    user_state_changed_at INTEGER,
    -- The track that the snapshot shows.
    subject_track_id TEXT NOT NULL,
    -- A key is written after its object, so no row points to a missing one.
    thumb_key TEXT,
    snapshot_key TEXT,
    snapshot_at INTEGER,
    snapshot_box TEXT,
    clip_key TEXT,
    clip_expired INTEGER NOT NULL DEFAULT 0,
    -- Unique in a site, and raised by each change that the app must see.
    change_sequence INTEGER NOT NULL DEFAULT 0
) STRICT;

-- The trailing columns let a filtered list reject a row without reading it.
CREATE INDEX events_by_site ON events (site_id, started_at, id);
CREATE INDEX events_by_type ON events (site_id, type, started_at, id, ai_verdict);
CREATE INDEX events_by_camera ON events (camera_id, started_at, id, type, ai_verdict, is_listed);
CREATE INDEX events_by_change ON events (site_id, change_sequence);
CREATE INDEX listed_events_by_site ON events (site_id, started_at, id) WHERE is_listed;
CREATE INDEX listed_events_by_type ON events (site_id, type, started_at, id) WHERE is_listed;
CREATE INDEX rejected_events ON events (site_id, started_at, id, type, camera_id)
    WHERE ai_verdict = 'rejected';
CREATE INDEX unread_events ON events (site_id, started_at, id, type, camera_id)
    WHERE delivered_at IS NOT NULL AND user_state = 'new';
CREATE INDEX dismissed_events ON events (site_id, user_state_changed_at)
    WHERE user_state = 'dismissed';
CREATE INDEX open_events ON events (last_reported_at) WHERE ended_at IS NULL;
CREATE INDEX events_awaiting_summary ON events (site_id, delivered_at)
    WHERE delivery_reason = 'sent_in_summary' AND recipient_count IS NULL;

CREATE TABLE tracks (
    id TEXT NOT NULL PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id),
    camera_id TEXT NOT NULL REFERENCES cameras (id),
    object_class TEXT NOT NULL,
    color TEXT,
    has_bag INTEGER NOT NULL,
    -- A bit mask; see `tracks::Behavior`.
    behaviors INTEGER NOT NULL,
    -- Whether any detection was outside business hours.
    is_after_hours INTEGER NOT NULL,
    verdict TEXT NOT NULL CHECK (verdict IN ('pending', 'rejected', 'unverified', 'verified')),
    verification_outcome TEXT,
    -- The highest detector score, and the time of that detection.
    score REAL NOT NULL,
    best_seen_at INTEGER NOT NULL,
    started_at INTEGER NOT NULL,
    last_seen_at INTEGER NOT NULL
) STRICT;

CREATE TABLE event_tracks (
    event_id TEXT NOT NULL REFERENCES events (id),
    track_id TEXT NOT NULL REFERENCES tracks (id),
    PRIMARY KEY (event_id, track_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX event_tracks_by_track ON event_tracks (track_id);

-- What only later reports and the rule preview need. Rows are deleted after 8 days.
CREATE TABLE track_details (
    track_id TEXT NOT NULL PRIMARY KEY REFERENCES tracks (id),
    camera_id TEXT NOT NULL,
    last_seen_at INTEGER NOT NULL,
    last_reported_at INTEGER NOT NULL,
    progress TEXT NOT NULL DEFAULT '{}',
    -- JSON: [[Unix milliseconds, x, y, width, height], ...].
    path TEXT NOT NULL
) STRICT;
CREATE INDEX track_details_by_camera ON track_details (camera_id, last_seen_at);
CREATE INDEX track_details_by_age ON track_details (last_reported_at);

-- A track's best frame. It is kept until the track can start no more events and object storage
-- has the snapshot of each event that shows it.
CREATE TABLE track_frames (
    track_id TEXT NOT NULL PRIMARY KEY REFERENCES tracks (id),
    expires_at INTEGER NOT NULL,
    captured_at INTEGER NOT NULL,
    bounding_box TEXT NOT NULL,
    jpeg BLOB NOT NULL
) STRICT;

CREATE TABLE pending_snapshots (
    event_id TEXT NOT NULL PRIMARY KEY REFERENCES events (id),
    track_id TEXT NOT NULL REFERENCES track_frames (track_id)
) STRICT;
CREATE INDEX pending_snapshots_by_track ON pending_snapshots (track_id);

-- The crops that wait for verification.
CREATE TABLE pending_crops (
    track_id TEXT NOT NULL REFERENCES tracks (id),
    report_sequence INTEGER NOT NULL,
    bounding_box TEXT NOT NULL,
    jpeg BLOB NOT NULL
) STRICT;
CREATE INDEX pending_crops_by_track ON pending_crops (track_id, report_sequence);
