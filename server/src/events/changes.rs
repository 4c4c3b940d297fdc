//! Makes a change to an event visible, on the socket and to the `since` cursor.

use sqlx::types::Json;
use yardlight_protocol::{OrgId, SiteId};

use super::queries::get_change_cursor;
use super::{Event, EventId, get_event};
use crate::realtime::ServerMessage;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Call after a write to the event's row. Sends `event:update` on commit.
pub async fn publish_change(
    state: &AppState,
    transaction: &mut Transaction,
    event_id: EventId,
) -> anyhow::Result<Event> {
    let (org_id, event) = record_change(state, transaction, event_id).await?;
    let message = ServerMessage::EventUpdate {
        event: Box::new(event.clone()),
    };
    transaction.publish_to_site(org_id, event.site_id, message);
    Ok(event)
}

/// Call after a write to many events of one site. Sends one `event:bulk_update` on commit.
pub async fn publish_bulk_change(
    transaction: &mut Transaction,
    org_id: OrgId,
    site_id: SiteId,
    event_ids: &[EventId],
) -> sqlx::Result<()> {
    let change_cursor = get_change_cursor(&mut **transaction, site_id).await?;
    sqlx::query!(
        "UPDATE events SET change_sequence = ? + changed.key + 1
         FROM json_each(?) AS changed WHERE events.id = changed.value",
        change_cursor,
        Json(event_ids)
    )
    .execute(&mut **transaction)
    .await?;
    transaction.publish_to_site(org_id, site_id, ServerMessage::EventBulkUpdate { site_id });
    Ok(())
}

/// Gives the event the site's next `change_sequence`, and returns it with its org.
pub async fn record_change(
    state: &AppState,
    transaction: &mut Transaction,
    event_id: EventId,
) -> anyhow::Result<(OrgId, Event)> {
    let org_id = sqlx::query_scalar!(
        r#"UPDATE events
           SET change_sequence = 1 + (
               SELECT max(change_sequence) FROM events AS other WHERE other.site_id = events.site_id
           )
           WHERE id = ?
           RETURNING (SELECT org_id FROM sites WHERE sites.id = site_id) AS "org_id!: OrgId""#,
        event_id
    )
    .fetch_one(&mut **transaction)
    .await?;
    let event = get_event(state, &mut **transaction, event_id).await?;
    Ok((org_id, event))
}
