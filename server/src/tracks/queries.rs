use std::collections::HashMap;
use std::time::Duration;

use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor, SqlitePool};
use yardlight_protocol::{CameraId, Timestamp, TrackId};

use super::{Behavior, Behaviors, Track, TrackPath, TrackSummary};
use crate::events::{CameraContext, EventId, MAX_DETECTION_GAP};
use crate::state::AppState;

/// Longer than the 7 days that a rule preview replays.
const DETAIL_RETENTION: Duration = Duration::from_hours(8 * 24);
const DELETE_BATCH_SIZE: u32 = 500;

async fn get_summaries(
    executor: impl SqliteExecutor<'_>,
    track_ids: &[TrackId],
) -> sqlx::Result<Vec<TrackSummary>> {
    sqlx::query_as!(
        TrackSummary,
        "SELECT id, object_class, color, has_bag, behaviors, is_after_hours, verdict,
                verification_outcome, score, best_seen_at, started_at, last_seen_at
         FROM tracks WHERE id IN (SELECT value FROM json_each(?))",
        Json(track_ids)
    )
    .fetch_all(executor)
    .await
}

/// Finds a track of the camera that can still take reports.
pub async fn find_track(
    connection: &mut SqliteConnection,
    camera_id: CameraId,
    track_id: TrackId,
) -> sqlx::Result<Option<Track>> {
    let row = sqlx::query!(
        "SELECT object_class, color, has_bag, behaviors, is_after_hours, verdict,
                verification_outcome, score, best_seen_at, started_at, tracks.last_seen_at,
                progress, path
         FROM track_details JOIN tracks ON tracks.id = track_id
         WHERE track_id = ? AND track_details.camera_id = ?",
        track_id,
        camera_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(row.map(|row| Track {
        summary: TrackSummary {
            id: track_id,
            object_class: row.object_class,
            color: row.color,
            has_bag: row.has_bag,
            behaviors: row.behaviors,
            is_after_hours: row.is_after_hours,
            verdict: row.verdict,
            verification_outcome: row.verification_outcome,
            score: row.score,
            best_seen_at: row.best_seen_at,
            started_at: row.started_at,
            last_seen_at: row.last_seen_at,
        },
        progress: row.progress,
        path: row.path,
    }))
}

pub async fn is_track_id_taken(
    connection: &mut SqliteConnection,
    track_id: TrackId,
) -> sqlx::Result<bool> {
    let row = sqlx::query!("SELECT id FROM tracks WHERE id = ?", track_id);
    Ok(row.fetch_optional(connection).await?.is_some())
}

/// Lists the camera's tracks that were last seen at most `MAX_DETECTION_GAP` before `at`.
pub async fn list_preceding_tracks(
    connection: &mut SqliteConnection,
    camera_id: CameraId,
    at: Timestamp,
) -> sqlx::Result<Vec<Track>> {
    let rows = sqlx::query!(
        "SELECT track_id, progress, path FROM track_details
         WHERE camera_id = ? AND last_seen_at BETWEEN ? AND ?",
        camera_id,
        at - MAX_DETECTION_GAP,
        at
    )
    .fetch_all(&mut *connection)
    .await?;
    let details = rows.into_iter().map(|row| (row.track_id, row)).collect();
    let tracks = join_summaries(connection, details).await?.into_iter();
    Ok(Vec::from_iter(tracks.map(|(summary, row)| Track {
        summary,
        progress: row.progress,
        path: row.path,
    })))
}

/// Lists the camera's `limit` newest tracks that were seen at or after `from`, in no order.
pub async fn list_recent_tracks(
    reader: &SqlitePool,
    camera_id: CameraId,
    from: Timestamp,
    limit: u16,
) -> sqlx::Result<Vec<(TrackSummary, TrackPath)>> {
    let rows = sqlx::query!(
        "SELECT track_id, path FROM track_details WHERE camera_id = ? AND last_seen_at >= ?
         ORDER BY last_seen_at DESC LIMIT ?",
        camera_id,
        from,
        limit
    )
    .fetch_all(reader)
    .await?;
    let paths = rows.into_iter().map(|row| (row.track_id, row.path));
    join_summaries(reader, paths.collect()).await
}

async fn join_summaries<T>(
    executor: impl SqliteExecutor<'_>,
    mut values: HashMap<TrackId, T>,
) -> sqlx::Result<Vec<(TrackSummary, T)>> {
    if values.is_empty() {
        return Ok(Vec::new());
    }
    let track_ids: Vec<_> = values.keys().copied().collect();
    let summaries = get_summaries(executor, &track_ids).await?.into_iter();
    let pairs = summaries.filter_map(|summary| {
        let value = values.remove(&summary.id)?;
        Some((summary, value))
    });
    Ok(pairs.collect())
}

pub async fn list_event_tracks(
    connection: &mut SqliteConnection,
    event_id: EventId,
) -> sqlx::Result<Vec<TrackSummary>> {
    sqlx::query_as!(
        TrackSummary,
        "SELECT id, object_class, color, has_bag, behaviors, is_after_hours, verdict,
                verification_outcome, score, best_seen_at, started_at, last_seen_at
         FROM event_tracks CROSS JOIN tracks ON tracks.id = track_id WHERE event_id = ?",
        event_id
    )
    .fetch_all(connection)
    .await
}

/// `stored_summary` is the track's row as it was read, or `None` for a new track.
pub async fn save_track(
    connection: &mut SqliteConnection,
    context: &CameraContext,
    track: &Track,
    stored_summary: Option<&TrackSummary>,
    now: Timestamp,
) -> sqlx::Result<()> {
    let summary = &track.summary;
    if stored_summary.is_some_and(|stored| stored.has_same_attributes(summary)) {
        // The common case leaves the search indexes alone.
        sqlx::query!(
            "UPDATE tracks SET last_seen_at = ? WHERE id = ?",
            summary.last_seen_at,
            summary.id
        )
        .execute(&mut *connection)
        .await?;
    } else {
        upsert_summary(connection, context, summary).await?;
    }
    sqlx::query!(
        "INSERT INTO track_details
             (track_id, camera_id, last_seen_at, last_reported_at, progress, path)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6)
         ON CONFLICT (track_id) DO UPDATE
         SET last_seen_at = ?3, last_reported_at = ?4, progress = ?5, path = ?6",
        summary.id,
        context.camera_id,
        summary.last_seen_at,
        now,
        track.progress,
        track.path
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn upsert_summary(
    connection: &mut SqliteConnection,
    context: &CameraContext,
    summary: &TrackSummary,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO tracks
             (id, site_id, camera_id, started_at, object_class, color, has_bag, behaviors,
              is_after_hours, verdict, verification_outcome, score, best_seen_at, last_seen_at)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ?13, ?14)
         ON CONFLICT (id) DO UPDATE
         SET object_class = ?5, color = ?6, has_bag = ?7, behaviors = ?8, is_after_hours = ?9,
             verdict = ?10, verification_outcome = ?11, score = ?12, best_seen_at = ?13,
             last_seen_at = ?14",
        summary.id,
        context.site.id,
        context.camera_id,
        summary.started_at,
        summary.object_class,
        summary.color,
        summary.has_bag,
        summary.behaviors,
        summary.is_after_hours,
        summary.verdict,
        summary.verification_outcome,
        summary.score,
        summary.best_seen_at,
        summary.last_seen_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn add_track_behavior(
    connection: &mut SqliteConnection,
    track_id: TrackId,
    behavior: Behavior,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE tracks SET behaviors = behaviors | ? WHERE id = ?",
        Behaviors::from_iter([behavior]),
        track_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_old_track_details(state: AppState) -> anyhow::Result<()> {
    loop {
        let deletion = sqlx::query!(
            "DELETE FROM track_details WHERE rowid IN (
                 SELECT rowid FROM track_details WHERE last_reported_at < ? LIMIT ?
             )",
            state.now() - DETAIL_RETENTION,
            DELETE_BATCH_SIZE
        )
        .execute(&state.database.writer)
        .await?;
        if deletion.rows_affected() < u64::from(DELETE_BATCH_SIZE) {
            return Ok(());
        }
    }
}
