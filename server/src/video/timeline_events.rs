//! The listed events of one camera. Each query makes a bounded number of index seeks, whatever
//! the number of events.

use serde::Serialize;
use sqlx::SqlitePool;
use utoipa::ToSchema;
use yardlight_protocol::{CameraId, TimeSpan, Timestamp};

use crate::events::{EventId, EventType};

const MAX_EVENTS_PER_TYPE: i64 = 120;
const EVENT_TYPES: [EventType; 4] = [
    EventType::Vehicle,
    EventType::Person,
    EventType::Loitering,
    EventType::Intrusion,
];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelineEvent {
    pub id: EventId,
    #[serde(rename = "type")]
    pub event_type: EventType,
    pub started_at: Timestamp,
    pub last_seen_at: Timestamp,
}

/// After each event, skips those of its type that would be drawn on top of it. The result is
/// ordered by type, least urgent first, and then by time.
pub async fn list_timeline_events(
    pool: &SqlitePool,
    camera_id: CameraId,
    span: TimeSpan,
) -> sqlx::Result<Vec<TimelineEvent>> {
    let min_spacing_millis = span.duration().as_millis() as i64 / MAX_EVENTS_PER_TYPE + 1;
    let mut events = Vec::new();
    for event_type in EVENT_TYPES {
        let query = sqlx::query_as!(
            TimelineEvent,
            "WITH RECURSIVE start_times (started_at) AS (
                 SELECT min(started_at) FROM events INDEXED BY timeline_events
                 WHERE is_listed AND camera_id = ?1 AND type = ?2 AND started_at >= ?3
                 UNION ALL
                 SELECT (
                     SELECT min(started_at) FROM events INDEXED BY timeline_events
                     WHERE is_listed AND camera_id = ?1 AND type = ?2
                         AND started_at >= start_times.started_at + ?5
                 )
                 FROM start_times WHERE started_at < ?4
             )
             SELECT id, type AS event_type, started_at, last_seen_at
             FROM events INDEXED BY timeline_events
             WHERE is_listed AND camera_id = ?1 AND type = ?2
                 AND started_at IN (SELECT started_at FROM start_times WHERE started_at < ?4)
             ORDER BY started_at",
            camera_id,
            event_type,
            span.from,
            span.to,
            min_spacing_millis
        );
        events.extend(query.fetch_all(pool).await?);
    }
    Ok(events)
}

pub async fn find_previous_event(
    pool: &SqlitePool,
    camera_id: CameraId,
    at: Timestamp,
) -> sqlx::Result<Option<TimelineEvent>> {
    sqlx::query_as!(
        TimelineEvent,
        "SELECT id, type AS event_type, started_at, last_seen_at
         FROM events INDEXED BY timeline_events
         WHERE is_listed AND camera_id = ? AND started_at < ?
             AND type IN ('vehicle', 'person', 'loitering', 'intrusion')
         ORDER BY started_at DESC LIMIT 1",
        camera_id,
        at
    )
    .fetch_optional(pool)
    .await
}

pub async fn find_next_event(
    pool: &SqlitePool,
    camera_id: CameraId,
    at: Timestamp,
) -> sqlx::Result<Option<TimelineEvent>> {
    sqlx::query_as!(
        TimelineEvent,
        "SELECT id, type AS event_type, started_at, last_seen_at
         FROM events INDEXED BY timeline_events
         WHERE is_listed AND camera_id = ? AND started_at > ?
             AND type IN ('vehicle', 'person', 'loitering', 'intrusion')
         ORDER BY started_at LIMIT 1",
        camera_id,
        at
    )
    .fetch_optional(pool)
    .await
}
