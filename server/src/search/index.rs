//! Reads tracks through their indexes. No query's cost depends on the number of tracks.

use std::ops::Range;
use std::time::Duration;

use sqlx::SqliteConnection;
use sqlx::types::Json;
use yardlight_protocol::{CameraId, SiteId, Timestamp, TrackId};

use crate::events::{EventId, EventType};

/// A track that started this long before the range is found if it lasts into the range.
const MAX_TRACK_LEAD: Duration = Duration::from_hours(1);
/// Reading this many tracks in order takes about as long as 500 index seeks.
const MAX_SCANNED_TRACK_COUNT: u16 = 2000;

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

pub async fn list_signatures(
    connection: &mut SqliteConnection,
    site_id: SiteId,
) -> sqlx::Result<Vec<String>> {
    // One row, because SQLx passes each row from one thread to another.
    let lines = sqlx::query_scalar!(
        r#"SELECT group_concat(signature, char(10)) AS "lines: String"
           FROM site_signatures WHERE site_id = ?"#,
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

/// A broad question has many signatures, and finds enough among the newest tracks. A narrow one
/// needs few index seeks.
async fn find_track_rows(
    connection: &mut SqliteConnection,
    scope: &TrackScope,
    signatures: &[String],
    limit: u16,
) -> sqlx::Result<Vec<i64>> {
    let earliest_start = scope.time_range.start - MAX_TRACK_LEAD;
    let scan_start = sqlx::query_scalar!(
        "SELECT started_at FROM tracks INDEXED BY tracks_by_time
         WHERE site_id = ? AND started_at >= ? AND started_at < ?
         ORDER BY started_at DESC LIMIT 1 OFFSET ?",
        scope.site_id,
        earliest_start,
        scope.time_range.end,
        MAX_SCANNED_TRACK_COUNT
    )
    .fetch_optional(&mut *connection)
    .await?;

    let query = TrackQuery {
        scope,
        signatures,
        limit,
    };
    let scanned_rows = query
        .fetch_rows(
            connection,
            TrackIndex::Time,
            scan_start.unwrap_or(earliest_start),
        )
        .await?;
    if scan_start.is_none() || scanned_rows.len() == usize::from(limit) {
        return Ok(scanned_rows);
    }
    let index = match scope.camera_ids {
        None => TrackIndex::SiteSignature,
        Some(_) => TrackIndex::CameraSignature,
    };
    query.fetch_rows(connection, index, earliest_start).await
}

/// With a signature index, SQLite reads each signature's tracks newest first, and moves to the
/// next signature at the first track that is too old for the limit.
#[derive(Clone, Copy, PartialEq, strum::Display)]
enum TrackIndex {
    #[strum(to_string = "tracks_by_time")]
    Time,
    #[strum(to_string = "tracks_by_site_signature")]
    SiteSignature,
    #[strum(to_string = "tracks_by_camera_signature")]
    CameraSignature,
}

struct TrackQuery<'a> {
    scope: &'a TrackScope,
    signatures: &'a [String],
    limit: u16,
}

impl TrackQuery<'_> {
    async fn fetch_rows(
        &self,
        connection: &mut SqliteConnection,
        index: TrackIndex,
        earliest_start: Timestamp,
    ) -> sqlx::Result<Vec<i64>> {
        let Range { start, end } = self.scope.time_range;
        let mut query = sqlx::QueryBuilder::new("SELECT json_group_array(rowid) FROM (");
        query.push(format_args!("SELECT rowid FROM tracks INDEXED BY {index}"));
        query.push(" WHERE signature IN (SELECT value FROM json_each(");
        query.push_bind(Json(self.signatures)).push("))");
        // The camera index lacks `site_id`, so this test would read each candidate's row.
        if index != TrackIndex::CameraSignature {
            query.push(" AND site_id = ").push_bind(self.scope.site_id);
        }
        if let Some(camera_ids) = &self.scope.camera_ids {
            query.push(" AND camera_id IN (SELECT value FROM json_each(");
            query.push_bind(Json(camera_ids)).push("))");
        }
        query.push(" AND started_at >= ").push_bind(earliest_start);
        query.push(" AND started_at < ").push_bind(end);
        // The first operand is in the index, which spares most tracks the read of their row.
        query.push(" AND (started_at >= ").push_bind(start);
        query.push(" OR last_seen_at >= ").push_bind(start);
        query.push(") ORDER BY started_at DESC LIMIT ");
        query.push_bind(self.limit).push(")");
        let Json(row_ids) = query.build_query_scalar().fetch_one(connection).await?;
        Ok(row_ids)
    }
}
