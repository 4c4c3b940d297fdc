-- Describes the object that events.clip_key names.
CREATE TABLE clips (
    event_id TEXT NOT NULL PRIMARY KEY REFERENCES events (id),
    -- Part of the object's key, so that a longer clip never overwrites one that is playing.
    version INTEGER NOT NULL,
    stream TEXT NOT NULL CHECK (stream IN ('main', 'sub')),
    started_at INTEGER NOT NULL,
    ended_at INTEGER NOT NULL,
    byte_count INTEGER NOT NULL,
    sha256 TEXT NOT NULL
) STRICT;

-- The upload queue. It is on the server, so it outlasts an outage or a restart of either end.
CREATE TABLE clip_requests (
    event_id TEXT NOT NULL PRIMARY KEY REFERENCES events (id),
    site_id TEXT NOT NULL,
    event_started_at INTEGER NOT NULL,
    -- Both are null when the clip needs no more video.
    queue TEXT CHECK (queue IN ('first_alert_clip', 'alert_clip', 'background')),
    due_at INTEGER,
    failure_count INTEGER NOT NULL DEFAULT 0,
    -- JSON: the latest range that the gateway answered, with or without video.
    answered_range TEXT
) STRICT;
CREATE INDEX pending_clip_requests ON clip_requests (site_id, queue, event_started_at, due_at)
    WHERE due_at IS NOT NULL;

CREATE INDEX unexpired_events ON events (started_at) WHERE NOT clip_expired;
CREATE INDEX timeline_events ON events (camera_id, type, started_at) WHERE is_listed;
