//! Reads and writes the rows behind `EventState`.

use std::ops::RangeInclusive;

use sqlx::SqliteConnection;
use sqlx::types::Json;
use yardlight_protocol::{CameraId, Timestamp, TrackId};

use super::state::MAX_EVENT_DURATION;
use super::{CameraContext, EventDescription, EventId, EventState, describe_event, mark_groups};
use crate::tracks::{Behavior, add_track_behavior, list_event_tracks};

/// Lists the camera's events that overlap `period`.
pub async fn list_event_states(
    connection: &mut SqliteConnection,
    camera_id: CameraId,
    period: RangeInclusive<Timestamp>,
) -> sqlx::Result<Vec<EventState>> {
    let (from, to) = period.into_inner();
    sqlx::query_as!(
        EventState,
        r#"SELECT id, type AS event_type, is_in_zone, is_type_enabled, started_at, last_seen_at,
                  dwell_started_at, ended_at IS NOT NULL AS "has_ended!: bool",
                  user_state = 'dismissed' AS "is_dismissed!: bool", ai_verdict AS verdict,
                  delivery_reason, subject_track_id
           FROM events
           WHERE camera_id = ? AND started_at BETWEEN ? AND ? AND last_seen_at >= ?"#,
        camera_id,
        from - MAX_EVENT_DURATION,
        to,
        from
    )
    .fetch_all(connection)
    .await
}

pub async fn save_event(
    connection: &mut SqliteConnection,
    context: &CameraContext,
    event: &EventState,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO events
             (id, site_id, camera_id, is_in_zone, dwell_started_at, last_reported_at, type,
              started_at, last_seen_at, ended_at, is_type_enabled, ai_verdict, is_listed,
              delivery_reason, subject_track_id)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ?13, ?14, ?15)
         ON CONFLICT (id) DO UPDATE
         SET type = ?7, started_at = ?8, last_seen_at = ?9, ended_at = ?10, is_type_enabled = ?11,
             ai_verdict = ?12, is_listed = ?13, delivery_reason = ?14, subject_track_id = ?15",
        event.id,
        context.site.id,
        context.camera_id,
        event.is_in_zone,
        event.dwell_started_at,
        now,
        event.event_type,
        event.started_at,
        event.last_seen_at,
        event.has_ended.then_some(event.last_seen_at),
        event.is_type_enabled,
        event.verdict,
        event.is_listed(),
        event.delivery_reason,
        event.subject_track_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Records that the event has new detections, which postpones its end.
pub async fn record_detections(
    connection: &mut SqliteConnection,
    event: &EventState,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE events SET last_seen_at = ?, last_reported_at = ? WHERE id = ?",
        event.last_seen_at,
        now,
        event.id
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn add_event_track(
    connection: &mut SqliteConnection,
    event_id: EventId,
    track_id: TrackId,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO event_tracks (event_id, track_id) VALUES (?, ?) ON CONFLICT DO NOTHING",
        event_id,
        track_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Rewrites the labels and the note from the event's tracks. Returns whether either changed.
pub async fn refresh_description(
    connection: &mut SqliteConnection,
    event: &EventState,
) -> sqlx::Result<bool> {
    let mut tracks = list_event_tracks(connection, event.id).await?;
    for track_id in mark_groups(&mut tracks) {
        add_track_behavior(connection, track_id, Behavior::Group).await?;
    }
    let EventDescription { labels, note } = describe_event(event, &tracks);
    let update = sqlx::query!(
        "UPDATE events SET labels = ?1, ai_note = ?2
         WHERE id = ?3 AND (labels, ai_note) != (?1, ?2)",
        Json(labels),
        note,
        event.id
    )
    .execute(connection)
    .await?;
    Ok(update.rows_affected() > 0)
}
