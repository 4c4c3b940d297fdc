//! Deletes the clips and pictures of events older than 90 days. The rows stay.

use itertools::Itertools;
use sqlx::SqliteConnection;
use sqlx::types::Json;
use yardlight_protocol::{RETENTION_PERIOD, Timestamp};

use super::DeleteObjects;
use crate::events::{EventId, publish_bulk_change};
use crate::state::AppState;

/// Keeps each write transaction short, so that new events do not wait for it.
const BATCH_SIZE: i64 = 200;

pub async fn expire_events(state: AppState) -> anyhow::Result<()> {
    while !state.shutdown.is_cancelled() && expire_batch(&state).await? {}
    Ok(())
}

/// Returns false if no event was due. The job that deletes the objects commits with the rows that
/// stop naming them, so no row points to a missing object and no object is left behind.
async fn expire_batch(state: &AppState) -> anyhow::Result<bool> {
    let mut transaction = state.database.begin().await?;
    let events = sqlx::query!(
        "SELECT events.id, events.site_id, sites.org_id, clip_key, thumb_key, snapshot_key
         FROM events INDEXED BY unexpired_events JOIN sites ON sites.id = events.site_id
         WHERE NOT clip_expired AND started_at <= ? ORDER BY started_at LIMIT ?",
        state.now() - RETENTION_PERIOD,
        BATCH_SIZE
    )
    .fetch_all(&mut *transaction)
    .await?;
    if events.is_empty() {
        return Ok(false);
    }
    let event_ids: Vec<EventId> = events.iter().map(|event| event.id).collect();
    detach_media(&mut transaction, &event_ids).await?;
    let ids_by_site = events
        .iter()
        .map(|event| ((event.org_id, event.site_id), event.id))
        .into_group_map();
    for ((org_id, site_id), event_ids) in ids_by_site {
        publish_bulk_change(&mut transaction, org_id, site_id, &event_ids).await?;
    }
    let keys = events
        .into_iter()
        .flat_map(|event| [event.clip_key, event.thumb_key, event.snapshot_key]);
    transaction
        .enqueue_job(&DeleteObjects {
            keys: keys.flatten().collect(),
        })
        .await?;
    transaction.commit().await?;
    Ok(true)
}

async fn detach_media(
    connection: &mut SqliteConnection,
    event_ids: &[EventId],
) -> sqlx::Result<()> {
    let event_ids = Json(event_ids);
    sqlx::query!(
        "UPDATE events SET clip_expired = 1, clip_key = NULL, thumb_key = NULL, snapshot_key = NULL
         WHERE id IN (SELECT value FROM json_each(?))",
        event_ids
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM clips WHERE event_id IN (SELECT value FROM json_each(?))",
        event_ids
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM clip_requests WHERE event_id IN (SELECT value FROM json_each(?))",
        event_ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Whether an event's video is past retention, whether or not it has been deleted yet.
pub fn is_expired(event_started_at: Timestamp, now: Timestamp) -> bool {
    event_started_at + RETENTION_PERIOD <= now
}
