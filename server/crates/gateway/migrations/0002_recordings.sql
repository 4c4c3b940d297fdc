-- One row for each recording file, which holds up to 15 minutes of one stream.
CREATE TABLE recording_files (
    -- Never reused, so the id orders files by age whatever the clock read.
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    camera_id TEXT NOT NULL,
    stream TEXT NOT NULL CHECK (stream IN ('main', 'sub')),
    -- The id of the run's first file, or NULL in that file's own row.
    run_id INTEGER,
    started_at INTEGER NOT NULL,
    -- ended_at and byte_count are written when the file is closed.
    ended_at INTEGER NOT NULL,
    byte_count INTEGER NOT NULL DEFAULT 0,
    is_open INTEGER NOT NULL DEFAULT 1,
    -- The times are from the gateway's own clock, whose offset from the server's is not yet known.
    has_uncorrected_times INTEGER NOT NULL
) STRICT;

CREATE INDEX recording_files_by_time ON recording_files (camera_id, stream, ended_at, started_at);
CREATE INDEX recording_files_open ON recording_files (camera_id, stream) WHERE is_open;
CREATE INDEX recording_files_uncorrected ON recording_files (id) WHERE has_uncorrected_times;
