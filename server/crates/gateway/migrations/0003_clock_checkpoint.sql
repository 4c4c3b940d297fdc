-- A recent reading of the gateway's clock, from which the next process starts.
CREATE TABLE clock_checkpoint (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    time INTEGER NOT NULL,
    -- `Uptime` in JSON, read at the same instant.
    uptime TEXT
) STRICT;

INSERT INTO clock_checkpoint (id, time)
SELECT 1, clock_checkpoint FROM identity WHERE clock_checkpoint IS NOT NULL;

ALTER TABLE identity DROP COLUMN clock_checkpoint;

CREATE INDEX queued_reports_uncorrected ON queued_reports (id) WHERE clock_offset IS NULL;
