CREATE TABLE site_contacts (
    site_id TEXT NOT NULL PRIMARY KEY REFERENCES sites (id),
    primary_contact TEXT,
    secondary_contact TEXT,
    alarm_permit_number TEXT NOT NULL,
    access_notes TEXT NOT NULL,
    local_emergency_number TEXT
) STRICT;

-- A site without a row is not monitored. base_mode applies outside the on-demand period.
CREATE TABLE monitoring_settings (
    site_id TEXT NOT NULL PRIMARY KEY REFERENCES sites (id),
    base_mode TEXT NOT NULL CHECK (base_mode IN ('off', 'always', 'schedule')),
    on_demand_from INTEGER,
    on_demand_until INTEGER,
    revision INTEGER NOT NULL
) STRICT;

CREATE TABLE forwarded_events (
    event_id TEXT NOT NULL PRIMARY KEY REFERENCES events (id),
    forwarded_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE operator_actions (
    id INTEGER NOT NULL PRIMARY KEY,
    event_id TEXT NOT NULL REFERENCES events (id),
    kind TEXT NOT NULL CHECK (kind IN ('video_opened', 'noted')),
    operator_name TEXT NOT NULL,
    note TEXT,
    created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX operator_actions_by_event ON operator_actions (event_id);

-- The names and the location are copies, so a later edit does not change what responders were told.
-- requested_by is null when an operator started the dispatch.
CREATE TABLE dispatches (
    id TEXT NOT NULL PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id),
    camera_id TEXT NOT NULL REFERENCES cameras (id),
    event_id TEXT REFERENCES events (id),
    service TEXT NOT NULL CHECK (service IN ('police', 'fire', 'medical')),
    requested_by TEXT REFERENCES users (id),
    state TEXT NOT NULL
        CHECK (state IN ('requested', 'accepted', 'dispatched', 'closed', 'failed')),
    business_name TEXT NOT NULL,
    camera_name TEXT NOT NULL,
    address TEXT NOT NULL,
    lat REAL,
    lng REAL,
    is_unconfirmed INTEGER NOT NULL DEFAULT 0,
    is_cancel_requested INTEGER NOT NULL DEFAULT 0,
    delivered_at INTEGER,
    joinable_until INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX dispatches_by_site ON dispatches (site_id, id);
CREATE INDEX open_dispatches ON dispatches (site_id, id) WHERE state NOT IN ('closed', 'failed');

CREATE TRIGGER refuse_duplicate_dispatch BEFORE INSERT ON dispatches
WHEN EXISTS (
    SELECT 1 FROM dispatches
    WHERE site_id = NEW.site_id AND service = NEW.service
      AND state NOT IN ('closed', 'failed') AND joinable_until > NEW.created_at
)
BEGIN
    SELECT RAISE(ABORT, 'site_id already has a joinable open dispatch for service');
END;

-- A dispatch's history. Rows are only appended.
CREATE TABLE dispatch_entries (
    id INTEGER NOT NULL PRIMARY KEY,
    dispatch_id TEXT NOT NULL REFERENCES dispatches (id),
    kind TEXT NOT NULL CHECK (kind IN (
        'requested', 'joined', 'cancel_requested', 'noted',
        'accepted', 'dispatched', 'closed', 'failed'
    )),
    user_id TEXT REFERENCES users (id),
    actor_name TEXT,
    camera_id TEXT REFERENCES cameras (id),
    camera_name TEXT,
    event_id TEXT REFERENCES events (id),
    note TEXT,
    created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX dispatch_entries_by_dispatch ON dispatch_entries (dispatch_id);
CREATE INDEX dispatch_entries_by_event ON dispatch_entries (event_id) WHERE event_id IS NOT NULL;
