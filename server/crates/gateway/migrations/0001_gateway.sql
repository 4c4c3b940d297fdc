CREATE TABLE identity (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    token TEXT NOT NULL,
    -- The latest pairing. It outlives a revoked token, so that recording continues.
    org_id TEXT,
    site_id TEXT,
    -- A recent corrected time: the lower bound of the clock at the next start.
    clock_checkpoint INTEGER
) STRICT;

CREATE TABLE cameras (
    key TEXT PRIMARY KEY,
    -- `CameraDefinition` in JSON, login included. Null once the owner removes the camera.
    definition TEXT,
    -- The configuration file's entry as last imported. Null for a camera added from the app.
    imported_definition TEXT
) STRICT;

CREATE TABLE track_queue (
    id INTEGER PRIMARY KEY,
    track_id TEXT NOT NULL,
    camera_id TEXT NOT NULL,
    report TEXT NOT NULL,
    frame_jpeg BLOB
) STRICT;
