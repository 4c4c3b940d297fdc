use sqlx::SqliteExecutor;
use yardlight_protocol::Timestamp;

use super::{MonitoredEvent, MonitoredSite, StoredSetting, WebhookContent, enqueue_webhook};
use crate::error::{ApiError, ApiResult};
use crate::events::EventId;
use crate::realtime::ServerMessage;
use crate::sites::Site;
use crate::transaction::Transaction;

/// A verified or unverified event of an enabled type, inside the camera's zone.
pub struct ForwardableEvent {
    pub id: EventId,
    /// The moment of the event that is being evaluated, to which `is_armed` applies.
    pub occurred_at: Timestamp,
    pub is_armed: bool,
    pub is_delayed: bool,
}

/// Sends the event to the monitoring center if the site was monitored at `occurred_at`. An event
/// is sent once; the result says whether this call sent it.
pub async fn forward_event(
    transaction: &mut Transaction,
    site: &Site,
    setting: &StoredSetting,
    event: ForwardableEvent,
    now: Timestamp,
) -> anyhow::Result<bool> {
    if !setting.is_monitored(event.occurred_at, event.is_armed) {
        return Ok(false);
    }
    let insertion = sqlx::query!(
        "INSERT INTO forwarded_events (event_id, forwarded_at) VALUES (?, ?) ON CONFLICT DO NOTHING",
        event.id,
        now
    )
    .execute(&mut **transaction)
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(false);
    }

    let content = WebhookContent::EventDetected {
        site: MonitoredSite::load(transaction, site).await?,
        event: load_monitored_event(&mut **transaction, event.id).await?,
        is_delayed: event.is_delayed,
    };
    enqueue_webhook(transaction, content, now).await?;
    let message = ServerMessage::OperatorUpdate { event_id: event.id };
    transaction.publish_to_site(site.org_id, site.id, message);
    Ok(true)
}

pub async fn load_monitored_event(
    executor: impl SqliteExecutor<'_>,
    event_id: EventId,
) -> ApiResult<MonitoredEvent> {
    sqlx::query_as!(
        MonitoredEvent,
        "SELECT events.id, events.site_id, camera_id, cameras.name AS camera_name,
                type AS event_type, started_at, ai_verdict, ai_note
         FROM events JOIN cameras ON cameras.id = camera_id
         WHERE events.id = ?",
        event_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("event"))
}
