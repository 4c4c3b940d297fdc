CREATE TABLE orgs (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL,
    plan_status TEXT NOT NULL CHECK (plan_status IN ('active', 'past_due', 'inactive')),
    plan_renews_at INTEGER NOT NULL,
    monitoring_addon INTEGER NOT NULL,
    created_at INTEGER NOT NULL
) STRICT;

-- A removed user keeps the row, because events and dispatches are attributed to it.
CREATE TABLE users (
    id TEXT NOT NULL PRIMARY KEY,
    org_id TEXT NOT NULL REFERENCES orgs (id),
    email TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('owner', 'viewer')),
    created_at INTEGER NOT NULL,
    first_signed_in_at INTEGER,
    removed_at INTEGER
) STRICT;
CREATE UNIQUE INDEX users_by_email ON users (email) WHERE removed_at IS NULL;
CREATE INDEX users_by_org ON users (org_id);

CREATE TABLE sessions (
    id TEXT NOT NULL PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users (id),
    token_hash TEXT NOT NULL UNIQUE,
    device_name TEXT,
    created_at INTEGER NOT NULL,
    last_used_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Unknown addresses get a row too, so that they lock like known ones.
CREATE TABLE sign_in_codes (
    email TEXT NOT NULL PRIMARY KEY,
    code_hash TEXT,
    expires_at INTEGER,
    failure_count INTEGER NOT NULL DEFAULT 0,
    locked_until INTEGER,
    updated_at INTEGER NOT NULL
) STRICT;

CREATE TABLE activity_entries (
    id INTEGER NOT NULL PRIMARY KEY,
    org_id TEXT NOT NULL REFERENCES orgs (id),
    actor_kind TEXT NOT NULL CHECK (actor_kind IN ('user', 'operator')),
    actor_name TEXT NOT NULL,
    action TEXT NOT NULL,
    site_id TEXT,
    subject TEXT,
    created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX activity_entries_by_org ON activity_entries (org_id, id);
