-- A device belongs to a session, and stops receiving pushes when that session ends.
CREATE TABLE push_devices (
    session_id TEXT NOT NULL PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    platform TEXT NOT NULL CHECK (platform IN ('ios', 'android')),
    token TEXT NOT NULL UNIQUE,
    registered_at INTEGER NOT NULL
) STRICT;

-- The pushes that no provider has accepted yet. AUTOINCREMENT, because jobs refer to the id.
CREATE TABLE push_outbox (
    id INTEGER NOT NULL PRIMARY KEY AUTOINCREMENT,
    session_id TEXT NOT NULL REFERENCES push_devices (session_id) ON DELETE CASCADE,
    replacement_key TEXT NOT NULL,
    message TEXT NOT NULL
) STRICT;
CREATE INDEX push_outbox_by_device ON push_outbox (session_id, replacement_key);

-- The equipment problems of which a site's users have been notified, as a JSON array.
CREATE TABLE site_health (
    site_id TEXT NOT NULL PRIMARY KEY REFERENCES sites (id),
    reported_problems TEXT NOT NULL
) STRICT;
