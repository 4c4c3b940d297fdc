//! The listed events of one camera. Each query makes a bounded number of index seeks, whatever
//! the number of events.

use itertools::Itertools;
use serde::Serialize;
use sqlx::SqlitePool;
use sqlx::types::Json;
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
    // One row, because SQLx passes each row from one thread to another.
    let Json(rows) = sqlx::query_scalar!(
        r#"WITH RECURSIVE shown (id, type, started_at, last_seen_at) AS (
               SELECT NULL, value, ?3 - ?5, NULL FROM json_each(?2)
               UNION ALL
               SELECT events.id, events.type, events.started_at, events.last_seen_at
               FROM shown JOIN events ON events.rowid = (
                   SELECT rowid FROM events INDEXED BY timeline_events
                   WHERE is_listed AND camera_id = ?1 AND type = shown.type
                       AND started_at >= shown.started_at + ?5 AND started_at < ?4
                   ORDER BY started_at LIMIT 1
               )
           )
           SELECT json_group_array(json_array(id, type, started_at, last_seen_at))
               AS "rows!: Json<Vec<(EventId, EventType, i64, i64)>>"
           FROM shown WHERE id IS NOT NULL"#,
        camera_id,
        Json(EVENT_TYPES),
        span.from,
        span.to,
        min_spacing_millis
    )
    .fetch_one(pool)
    .await?;
    let events = rows
        .into_iter()
        .map(|(id, event_type, started_at, last_seen_at)| TimelineEvent {
            id,
            event_type,
            started_at: Timestamp::from_millis(started_at),
            last_seen_at: Timestamp::from_millis(last_seen_at),
        });
    Ok(events
        .sorted_by_key(|event| (event.event_type, event.started_at))
        .collect())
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
