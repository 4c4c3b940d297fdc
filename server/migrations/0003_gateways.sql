CREATE TABLE gateways (
    id TEXT NOT NULL PRIMARY KEY,
    token_hash TEXT NOT NULL UNIQUE,
    site_id TEXT UNIQUE REFERENCES sites (id),
    last_seen_at INTEGER NOT NULL,
    created_at INTEGER NOT NULL
) STRICT;

-- A removed camera keeps the row, because its events stay.
CREATE TABLE cameras (
    id TEXT NOT NULL PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id),
    name TEXT NOT NULL,
    lat REAL,
    lng REAL,
    last_frame_at INTEGER,
    created_at INTEGER NOT NULL,
    removed_at INTEGER
) STRICT;
CREATE INDEX cameras_by_site ON cameras (site_id);
