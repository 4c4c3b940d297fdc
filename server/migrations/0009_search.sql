-- Everything that a question can ask about a track, except its camera and time. A site has few
-- distinct signatures, so a search tests each once and then reads only tracks that match.
-- `search::Signature` parses it.
ALTER TABLE tracks ADD COLUMN signature TEXT GENERATED ALWAYS AS (
    json_array(object_class, color, behaviors, has_bag, is_after_hours, verdict = 'rejected')
) VIRTUAL;
CREATE INDEX tracks_by_site_signature ON tracks (site_id, signature, started_at);
CREATE INDEX tracks_by_camera_signature ON tracks (camera_id, signature, started_at);

CREATE TABLE search_queries (
    -- Orders the history.
    sequence INTEGER NOT NULL PRIMARY KEY,
    id TEXT NOT NULL,
    user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    site_id TEXT NOT NULL REFERENCES sites (id),
    text TEXT NOT NULL,
    -- JSON: `search::Interpretation`.
    interpretation TEXT NOT NULL,
    -- JSON: a list of `search::Match`.
    matches TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    UNIQUE (user_id, site_id, id)
) STRICT;

-- Insights reads these counts and never the events. Buckets are quarter hours of UTC, which add up
-- to the hours and days of every time zone, so they stay valid when a site's zone changes.
CREATE TABLE site_event_counts (
    site_id TEXT NOT NULL,
    bucket_start INTEGER NOT NULL,
    vehicle_count INTEGER NOT NULL,
    person_count INTEGER NOT NULL,
    loitering_count INTEGER NOT NULL,
    intrusion_count INTEGER NOT NULL,
    -- A rejected event is in this count and in no other.
    rejected_count INTEGER NOT NULL,
    PRIMARY KEY (site_id, bucket_start)
) STRICT, WITHOUT ROWID;

-- Each event that is not rejected is in a quarter-hour bucket and in a one-day bucket.
CREATE TABLE camera_event_counts (
    camera_id TEXT NOT NULL,
    bucket_millis INTEGER NOT NULL,
    bucket_start INTEGER NOT NULL,
    event_count INTEGER NOT NULL,
    PRIMARY KEY (camera_id, bucket_millis, bucket_start)
) STRICT, WITHOUT ROWID;

-- SQLite has no stored procedures. Inserting into this view adds `delta` to both tables.
CREATE VIEW event_count_changes AS
    SELECT site_id, camera_id, started_at, type, ai_verdict, 0 AS delta FROM events WHERE FALSE;

CREATE TRIGGER apply_event_count_change INSTEAD OF INSERT ON event_count_changes
BEGIN
    INSERT INTO site_event_counts
    SELECT NEW.site_id, NEW.started_at / 900000 * 900000,
           NEW.delta * (category = 'vehicle'), NEW.delta * (category = 'person'),
           NEW.delta * (category = 'loitering'), NEW.delta * (category = 'intrusion'),
           NEW.delta * (category = 'rejected')
    FROM (SELECT iif(NEW.ai_verdict = 'rejected', 'rejected', NEW.type) AS category)
    WHERE TRUE
    ON CONFLICT DO UPDATE SET
        vehicle_count = vehicle_count + excluded.vehicle_count,
        person_count = person_count + excluded.person_count,
        loitering_count = loitering_count + excluded.loitering_count,
        intrusion_count = intrusion_count + excluded.intrusion_count,
        rejected_count = rejected_count + excluded.rejected_count;

    INSERT INTO camera_event_counts
    SELECT NEW.camera_id, bucket_millis, NEW.started_at / bucket_millis * bucket_millis, NEW.delta
    FROM (SELECT 900000 AS bucket_millis UNION ALL SELECT 86400000)
    WHERE NEW.ai_verdict != 'rejected'
    ON CONFLICT DO UPDATE SET event_count = event_count + excluded.event_count;
END;

CREATE TRIGGER count_inserted_event AFTER INSERT ON events
BEGIN
    INSERT INTO event_count_changes
    VALUES (NEW.site_id, NEW.camera_id, NEW.started_at, NEW.type, NEW.ai_verdict, 1);
END;

CREATE TRIGGER count_updated_event AFTER UPDATE OF started_at, type, ai_verdict ON events
WHEN (OLD.started_at, OLD.type, OLD.ai_verdict = 'rejected')
    != (NEW.started_at, NEW.type, NEW.ai_verdict = 'rejected')
BEGIN
    INSERT INTO event_count_changes
    VALUES (OLD.site_id, OLD.camera_id, OLD.started_at, OLD.type, OLD.ai_verdict, -1),
           (NEW.site_id, NEW.camera_id, NEW.started_at, NEW.type, NEW.ai_verdict, 1);
END;

CREATE TRIGGER count_deleted_event AFTER DELETE ON events
BEGIN
    INSERT INTO event_count_changes
    VALUES (OLD.site_id, OLD.camera_id, OLD.started_at, OLD.type, OLD.ai_verdict, -1);
END;
