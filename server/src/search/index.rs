//! Reads tracks through the signature indexes. No query's cost depends on the number of tracks.

use std::ops::Range;
use std::time::Duration;

use sqlx::SqliteConnection;
use sqlx::types::Json;
use yardlight_protocol::{CameraId, SiteId, Timestamp, TrackId};

use crate::events::{EventId, EventType};

/// A track that started this long before the range is found if it lasts into the range.
const MAX_TRACK_LEAD: Duration = Duration::from_hours(1);

pub struct TrackScope {
    pub site_id: SiteId,
    /// `None` is every camera of the site.
    pub camera_ids: Option<Vec<CameraId>>,
    pub time_range: Range<Timestamp>,
}

/// A track together with one of the events that it is part of.
pub struct TrackEvent {
    pub track_id: TrackId,
    pub score: f32,
    pub best_seen_at: Timestamp,
    pub event_id: EventId,
    pub event_type: EventType,
    pub event_started_at: Timestamp,
    pub event_last_seen_at: Timestamp,
}

/// Lists the distinct signatures of a site's tracks, with one index seek for each.
pub async fn list_signatures(
    connection: &mut SqliteConnection,
    site_id: SiteId,
) -> sqlx::Result<Vec<String>> {
    let lines = sqlx::query_scalar!(
        r#"WITH RECURSIVE signatures (value) AS (
               SELECT min(signature) FROM tracks WHERE site_id = ?1
               UNION ALL
               SELECT (SELECT min(signature) FROM tracks WHERE site_id = ?1 AND signature > value)
               FROM signatures WHERE value IS NOT NULL
           )
           SELECT group_concat(value, char(10)) AS "lines: String" FROM signatures"#,
        site_id
    )
    .fetch_one(connection)
    .await?;
    Ok(lines
        .unwrap_or_default()
        .lines()
        .map(str::to_owned)
        .collect())
}

/// Returns the events of the newest `track_limit` tracks in `scope` that have one of `signatures`,
/// newest track first.
pub async fn list_track_events(
    connection: &mut SqliteConnection,
    scope: &TrackScope,
    signatures: &[String],
    track_limit: u16,
) -> sqlx::Result<Vec<TrackEvent>> {
    let row_ids = Json(find_track_rows(connection, scope, signatures, track_limit).await?);
    sqlx::query_as!(
        TrackEvent,
        "SELECT tracks.id AS track_id, score, best_seen_at, events.id AS event_id,
                events.type AS event_type, events.started_at AS event_started_at,
                events.last_seen_at AS event_last_seen_at
         FROM tracks
         CROSS JOIN event_tracks ON event_tracks.track_id = tracks.id
         CROSS JOIN events ON events.id = event_tracks.event_id
         WHERE tracks.rowid IN (SELECT value FROM json_each(?))
           AND events.last_seen_at >= ? AND events.started_at < ?
         ORDER BY tracks.started_at DESC, tracks.id",
        row_ids,
        scope.time_range.start,
        scope.time_range.end
    )
    .fetch_all(connection)
    .await
}

/// SQLite reads each signature's tracks newest first, and moves to the next signature at the first
/// track that is too old for the limit.
async fn find_track_rows(
    connection: &mut SqliteConnection,
    scope: &TrackScope,
    signatures: &[String],
    limit: u16,
) -> sqlx::Result<Vec<i64>> {
    let Range { start, end } = scope.time_range;
    let mut query = sqlx::QueryBuilder::new("SELECT rowid FROM tracks WHERE ");
    match &scope.camera_ids {
        None => query.push("site_id = ").push_bind(scope.site_id),
        Some(camera_ids) => {
            query.push("camera_id IN (SELECT value FROM json_each(");
            query.push_bind(Json(camera_ids)).push("))")
        }
    };
    query.push(" AND signature IN (SELECT value FROM json_each(");
    query.push_bind(Json(signatures)).push("))");
    query
        .push(" AND started_at >= ")
        .push_bind(start - MAX_TRACK_LEAD);
    query.push(" AND started_at < ").push_bind(end);
    // The first operand is in the index, which spares most tracks the read of their row.
    query.push(" AND (started_at >= ").push_bind(start);
    query.push(" OR last_seen_at >= ").push_bind(start);
    query
        .push(") ORDER BY started_at DESC LIMIT ")
        .push_bind(limit);
    query.build_query_scalar().fetch_all(connection).await
}
