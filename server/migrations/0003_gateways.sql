-- A revoked gateway keeps the row, so that its token cannot be registered again.
CREATE TABLE gateways (
    id TEXT NOT NULL PRIMARY KEY,
    token_hash TEXT NOT NULL UNIQUE,
    -- Null before pairing and after revocation.
    site_id TEXT UNIQUE REFERENCES sites (id),
    pairing_code_hash TEXT UNIQUE,
    pairing_code_expires_at INTEGER,
    disk_health TEXT NOT NULL DEFAULT 'healthy',
    disk_used_bytes INTEGER NOT NULL DEFAULT 0,
    disk_capacity_bytes INTEGER NOT NULL DEFAULT 0,
    last_seen_at INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    revoked_at INTEGER
) STRICT;

-- A removed camera keeps the row, because its events stay.
CREATE TABLE cameras (
    id TEXT NOT NULL PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id),
    camera_key TEXT NOT NULL,
    -- The gateway whose latest status report lists the camera.
    gateway_id TEXT REFERENCES gateways (id),
    name TEXT NOT NULL,
    lat REAL,
    lng REAL,
    snapshot_at INTEGER,
    created_at INTEGER NOT NULL,
    removed_at INTEGER,

    -- From the latest status report.
    origin TEXT NOT NULL,
    host TEXT NOT NULL,
    is_online INTEGER NOT NULL DEFAULT 0,
    last_seen_at INTEGER,
    failure TEXT,
    is_lens_covered INTEGER NOT NULL DEFAULT 0,
    has_substream INTEGER NOT NULL DEFAULT 0,
    keyframe_interval_millis INTEGER,
    oldest_recording_at INTEGER
) STRICT;
CREATE INDEX cameras_by_site ON cameras (site_id);
