CREATE TABLE sites (
    id TEXT NOT NULL PRIMARY KEY,
    org_id TEXT NOT NULL REFERENCES orgs (id),
    name TEXT NOT NULL,
    address TEXT NOT NULL,
    lat REAL,
    lng REAL,
    time_zone TEXT NOT NULL,
    business_hours TEXT NOT NULL,
    created_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sites_by_org ON sites (org_id);
