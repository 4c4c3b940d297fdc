//! Runs one task for each site and queue that has due requests. A shared job queue would let one
//! site with a slow uplink occupy every worker.

use std::collections::HashSet;
use std::hash::Hash;
use std::sync::{Arc, Mutex, PoisonError};

use yardlight_protocol::SiteId;

use super::ClipQueue;
use super::requests::record_failure;
use super::upload::upload_clip;
use crate::events::EventId;
use crate::state::AppState;

#[derive(Default)]
pub struct ClipScheduler {
    running_queues: Arc<Mutex<HashSet<(SiteId, ClipQueue)>>>,
    /// An event changes queues when it alerts, possibly during an upload.
    uploading_events: Arc<Mutex<HashSet<EventId>>>,
}

/// Holds `key` in a set until it is dropped.
struct Claim<Key: Copy + Eq + Hash> {
    keys: Arc<Mutex<HashSet<Key>>>,
    key: Key,
}

impl<Key: Copy + Eq + Hash> Claim<Key> {
    /// Returns `None` if `key` is already claimed.
    fn acquire(keys: &Arc<Mutex<HashSet<Key>>>, key: Key) -> Option<Self> {
        let is_new = keys
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
            .insert(key);
        is_new.then(|| Self {
            keys: keys.clone(),
            key,
        })
    }
}

impl<Key: Copy + Eq + Hash> Drop for Claim<Key> {
    fn drop(&mut self) {
        self.keys
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
            .remove(&self.key);
    }
}

/// The requests of a site whose gateway is offline stay queued.
pub async fn start_clip_uploads(state: AppState) -> anyhow::Result<()> {
    let due_queues = sqlx::query!(
        r#"SELECT DISTINCT site_id, queue AS "queue!" FROM clip_requests WHERE due_at <= ?"#,
        state.now()
    )
    .fetch_all(state.database.reader())
    .await?;
    for row in due_queues {
        if state.gateways.is_connected(row.site_id)
            && let Some(claim) = Claim::acquire(
                &state.clip_scheduler.running_queues,
                (row.site_id, row.queue),
            )
        {
            tokio::spawn(run_queue(state.clone(), claim));
        }
    }
    Ok(())
}

async fn run_queue(state: AppState, claim: Claim<(SiteId, ClipQueue)>) {
    let (site_id, queue) = claim.key;
    if let Some(Err(error)) = state
        .shutdown
        .run_until_cancelled(drain_queue(&state, site_id, queue))
        .await
    {
        tracing::error!(%site_id, "cannot read the clip queue: {error}");
    }
}

/// Takes the newest event first, so that a backlog does not delay a live alert.
async fn drain_queue(state: &AppState, site_id: SiteId, queue: ClipQueue) -> sqlx::Result<()> {
    loop {
        // Each of the other two queues can hold a claim on one of these events.
        let event_ids = sqlx::query_scalar!(
            "SELECT event_id FROM clip_requests WHERE site_id = ? AND queue = ? AND due_at <= ?
             ORDER BY event_started_at DESC LIMIT 3",
            site_id,
            queue,
            state.now()
        )
        .fetch_all(state.database.reader())
        .await?;
        let uploading_events = &state.clip_scheduler.uploading_events;
        let Some(claim) = event_ids
            .into_iter()
            .find_map(|id| Claim::acquire(uploading_events, id))
        else {
            return Ok(());
        };
        if let Err(error) = upload_clip(state, claim.key).await {
            tracing::warn!(event_id = %claim.key, "clip upload failed: {error:#}");
            return record_failure(&state.database.writer, claim.key, state.now()).await;
        }
    }
}
