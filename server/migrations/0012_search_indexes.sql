CREATE INDEX tracks_by_time ON tracks (site_id, started_at);

-- Every signature that a track of the site has or had.
CREATE TABLE site_signatures (
    site_id TEXT NOT NULL,
    signature TEXT NOT NULL,
    PRIMARY KEY (site_id, signature)
) STRICT, WITHOUT ROWID;

INSERT INTO site_signatures SELECT DISTINCT site_id, signature FROM tracks;

CREATE TRIGGER record_inserted_signature AFTER INSERT ON tracks
BEGIN
    INSERT INTO site_signatures VALUES (NEW.site_id, NEW.signature) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER record_updated_signature
AFTER UPDATE OF object_class, color, behaviors, has_bag, is_after_hours, verdict ON tracks
BEGIN
    INSERT INTO site_signatures VALUES (NEW.site_id, NEW.signature) ON CONFLICT DO NOTHING;
END;
