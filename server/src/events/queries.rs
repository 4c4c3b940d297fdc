use sqlx::SqliteExecutor;
use sqlx::types::Json;
use yardlight_protocol::{OrgId, SiteId};

use super::api::{Delivery, UserStateChange};
use super::{Event, EventId, UserState};
use crate::clips::is_expired;
use crate::error::{ApiError, ApiResult};
use crate::sites;
use crate::state::AppState;

/// Counting stops here, so that the time of a count does not grow with the site's history.
const MAX_UNREAD_COUNT: i64 = 1000;

/// For ids that come from the database. An id from a user goes through `get_org_event`.
pub async fn get_event(
    state: &AppState,
    executor: impl SqliteExecutor<'_>,
    event_id: EventId,
) -> ApiResult<Event> {
    let mut events = get_events(state, executor, &[event_id]).await?;
    events.pop().ok_or_else(|| ApiError::not_found("event"))
}

/// Fails with 404 for an event of another org.
pub async fn get_org_event(state: &AppState, org_id: OrgId, event_id: EventId) -> ApiResult<Event> {
    let reader = state.database.reader();
    let event = get_event(state, reader, event_id).await?;
    if sites::get_site(reader, event.site_id).await?.org_id != org_id {
        return Err(ApiError::not_found("event"));
    }
    Ok(event)
}

/// Returns the events in the order of `event_ids`.
pub async fn get_events(
    state: &AppState,
    executor: impl SqliteExecutor<'_>,
    event_ids: &[EventId],
) -> ApiResult<Vec<Event>> {
    let rows = sqlx::query!(
        r#"SELECT events.id, events.site_id, camera_id, cameras.name AS camera_name,
                  events.type AS event_type, started_at, ended_at, clip_key, clip_expired, thumb_key,
                  events.snapshot_at, ai_verdict, ai_note, labels, user_state,
                  users.email AS "user_email?", user_state_changed_at, delivery_reason,
                  delivered_at, recipient_count, is_in_zone, is_listed, change_sequence
           FROM json_each(?) AS requested
           CROSS JOIN events ON events.id = requested.value
           JOIN cameras ON cameras.id = events.camera_id
           LEFT JOIN users ON users.id = events.user_state_changed_by
           ORDER BY requested.key"#,
        Json(event_ids)
    )
    .fetch_all(executor)
    .await?;

    let mut events = Vec::with_capacity(rows.len());
    for row in rows {
        let clip_expired = row.clip_expired || is_expired(row.started_at, state.now());
        let thumb_key = row.thumb_key.filter(|_| !clip_expired);
        let thumbnail_url = match &thumb_key {
            Some(key) => Some(state.storage.sign_url(key).await?),
            None => None,
        };
        let user_state_change = row.user_email.zip(row.user_state_changed_at);
        events.push(Event {
            id: row.id,
            site_id: row.site_id,
            camera_id: row.camera_id,
            camera_name: row.camera_name,
            event_type: row.event_type,
            started_at: row.started_at,
            ended_at: row.ended_at,
            clip_key: row.clip_key.filter(|_| !clip_expired),
            clip_expired,
            thumb_key,
            thumbnail_url,
            snapshot_at: row.snapshot_at.filter(|_| !clip_expired),
            ai_verdict: row.ai_verdict,
            ai_note: row.ai_note,
            labels: row.labels.0,
            user_state: row.user_state,
            user_state_change: user_state_change.map(|(email, at)| UserStateChange { email, at }),
            delivery: Delivery {
                reason: row.delivery_reason,
                at: row.delivered_at,
                recipient_count: row.recipient_count,
            },
            is_in_zone: row.is_in_zone,
            is_listed: row.is_listed,
            is_unread: row.delivered_at.is_some() && row.user_state == UserState::New,
            change_sequence: row.change_sequence,
        });
    }
    Ok(events)
}

/// Returns at most `MAX_UNREAD_COUNT`.
pub async fn count_unread_events(
    executor: impl SqliteExecutor<'_>,
    site_id: SiteId,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "SELECT count(*) FROM (
             SELECT 1 FROM events INDEXED BY unread_events
             WHERE site_id = ? AND delivered_at IS NOT NULL AND user_state = 'new' LIMIT ?
         )",
        site_id,
        MAX_UNREAD_COUNT
    )
    .fetch_one(executor)
    .await
}

/// Returns the `change_sequence` of the site's latest change, or 0.
pub async fn get_change_cursor(
    executor: impl SqliteExecutor<'_>,
    site_id: SiteId,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(max(change_sequence), 0) AS "cursor!: i64"
           FROM events WHERE site_id = ?"#,
        site_id
    )
    .fetch_one(executor)
    .await
}
