//! The durable queue of clips to fetch.

use std::time::Duration;

use sqlx::{SqliteConnection, SqliteExecutor};
use yardlight_protocol::Timestamp;

use super::plan::{ClipEvent, ClipPlan, ClipRange, plan_clip};
use crate::events::EventId;
use crate::video::VideoSource;

const MAX_RETRY_DELAY: Duration = Duration::from_secs(60);

pub struct ClipRequest {
    pub source: VideoSource,
    /// `None` if the clip needs no more video.
    pub plan: Option<ClipPlan>,
    /// The version that the next stored clip gets.
    pub version: i64,
    pub failure_count: i64,
}

/// Queues what the event's clip lacks. Call it after the event is created, alerts, ends, or has a
/// detection after `CLIP_PADDING` without one; repeating a call changes nothing.
pub async fn request_clips(
    connection: &mut SqliteConnection,
    event_id: EventId,
    now: Timestamp,
) -> sqlx::Result<()> {
    let plan = load_request(&mut *connection, event_id, now).await?.plan;
    sqlx::query!(
        "INSERT INTO clip_requests (event_id, site_id, event_started_at, queue, due_at)
         SELECT id, site_id, started_at, ?2, ?3 FROM events WHERE id = ?1
         ON CONFLICT (event_id) DO UPDATE SET queue = ?2, due_at = ?3",
        event_id,
        plan.map(|plan| plan.queue),
        plan.map(|plan| plan.due_at)
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_request(
    executor: impl SqliteExecutor<'_>,
    event_id: EventId,
    now: Timestamp,
) -> sqlx::Result<ClipRequest> {
    let row = sqlx::query!(
        r#"SELECT events.site_id, events.camera_id, events.started_at, events.last_seen_at,
                  events.ended_at, events.clip_expired,
                  coalesce(delivered_at, forwarded_at) IS NOT NULL AS "is_alert!: bool",
                  clip_requests.answered_range, clips.version AS "version?",
                  clip_requests.failure_count AS "failure_count?"
           FROM events
           LEFT JOIN forwarded_events ON forwarded_events.event_id = events.id
           LEFT JOIN clip_requests ON clip_requests.event_id = events.id
           LEFT JOIN clips ON clips.event_id = events.id
           WHERE events.id = ?"#,
        event_id
    )
    .fetch_one(executor)
    .await?;
    let event = ClipEvent {
        started_at: row.started_at,
        last_seen_at: row.last_seen_at,
        has_ended: row.ended_at.is_some(),
        is_alert: row.is_alert,
    };
    Ok(ClipRequest {
        source: VideoSource {
            site_id: row.site_id,
            camera_id: row.camera_id,
        },
        plan: plan_clip(event, row.answered_range, now).filter(|_| !row.clip_expired),
        version: row.version.unwrap_or(0) + 1,
        failure_count: row.failure_count.unwrap_or(0),
    })
}

/// Also queues the next request, if the event is open or changed during the upload.
pub async fn record_answer(
    connection: &mut SqliteConnection,
    event_id: EventId,
    range: ClipRange,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE clip_requests SET answered_range = ?, failure_count = 0 WHERE event_id = ?",
        range,
        event_id
    )
    .execute(&mut *connection)
    .await?;
    request_clips(connection, event_id, now).await
}

/// Postpones the request by 1 s, doubled for each earlier failure.
pub async fn record_failure(
    executor: impl SqliteExecutor<'_>,
    event_id: EventId,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE clip_requests
         SET due_at = min(? + (1000 << min(failure_count, 16)), ?), failure_count = failure_count + 1
         WHERE event_id = ? AND due_at IS NOT NULL",
        now,
        now + MAX_RETRY_DELAY,
        event_id
    )
    .execute(executor)
    .await?;
    Ok(())
}
