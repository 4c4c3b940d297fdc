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

CREATE TABLE queued_reports (
    id INTEGER PRIMARY KEY,
    track_id TEXT NOT NULL,
    camera_id TEXT NOT NULL,
    -- `TrackReport` in JSON, with uncorrected times.
    report TEXT NOT NULL,
    -- Null if the process that wrote the row never measured its offset.
    clock_offset INTEGER,
    frame_jpeg BLOB
) STRICT;

CREATE TABLE queued_crops (
    id INTEGER PRIMARY KEY,
    report_id INTEGER NOT NULL REFERENCES queued_reports (id) ON DELETE CASCADE,
    jpeg BLOB NOT NULL
) STRICT;

CREATE INDEX queued_crops_by_report ON queued_crops (report_id);
