-- A site's slots neither overlap nor cross midnight.
CREATE TABLE arming_slots (
    id TEXT NOT NULL PRIMARY KEY,
    site_id TEXT NOT NULL REFERENCES sites (id),
    weekday INTEGER NOT NULL CHECK (weekday BETWEEN 0 AND 6),
    start_time TEXT NOT NULL,
    end_time TEXT NOT NULL CHECK (end_time > start_time)
) STRICT;
CREATE INDEX arming_slots_by_site ON arming_slots (site_id, weekday, start_time);

-- The bounds are instants, because wall times cannot express an hour that spans a clock change.
CREATE TABLE arming_exceptions (
    creation_order INTEGER NOT NULL PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    site_id TEXT NOT NULL REFERENCES sites (id),
    starts_at INTEGER NOT NULL,
    ends_at INTEGER NOT NULL,
    armed INTEGER NOT NULL,
    is_business_closed INTEGER NOT NULL,
    is_override INTEGER NOT NULL,
    note TEXT NOT NULL
) STRICT;
CREATE INDEX arming_exceptions_by_site ON arming_exceptions (site_id);
