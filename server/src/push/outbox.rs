//! Durable delivery. Of a device's entries with one replacement key, only the oldest has a job, so
//! that a retried "offline" cannot arrive after "back online" and replace it.

use std::time::Duration;

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use yardlight_protocol::OrgId;

use super::devices::{PushDevice, PushPlatform, find_device};
use super::providers::send_to_device;
use super::{Notification, NotificationTarget, PushError, PushMessage, Urgency};
use crate::auth::SessionId;
use crate::jobs::{Job, JobError, JobResult};
use crate::orgs::PlanStatus;
use crate::state::AppState;
use crate::transaction::Transaction;

const CONCURRENCY: usize = 32;
/// More than fit in a message's time to live, which is what ends the retries.
const MAX_ATTEMPTS: usize = 100_000;
const MIN_RETRY_AFTER: Duration = Duration::from_secs(1);

/// Queues `notification` for every device of the org, and returns how many users it will reach.
pub async fn notify_org(
    transaction: &mut Transaction,
    org_id: OrgId,
    notification: Notification,
) -> anyhow::Result<usize> {
    enqueue_message(transaction, org_id, &notification.into()).await
}

/// `notify_org` for a caller that sets `urgency` or `detected_at`.
pub async fn enqueue_message(
    transaction: &mut Transaction,
    org_id: OrgId,
    message: &PushMessage,
) -> anyhow::Result<usize> {
    let mut recipients = sqlx::query!(
        "SELECT session_id, platform, user_id, plan_status
         FROM users
         JOIN orgs ON orgs.id = users.org_id
         JOIN sessions ON sessions.user_id = users.id
         JOIN push_devices ON push_devices.session_id = sessions.id
         WHERE users.org_id = ? AND users.removed_at IS NULL",
        org_id
    )
    .fetch_all(&mut **transaction)
    .await?;
    recipients.retain(|recipient| is_allowed_by_plan(message, recipient.plan_status));

    for recipient in &recipients {
        let entry_id = sqlx::query!(
            "INSERT INTO push_outbox (session_id, replacement_key, message) VALUES (?, ?, ?)",
            recipient.session_id,
            message.replacement_key,
            message
        )
        .execute(&mut **transaction)
        .await?
        .last_insert_rowid();
        let oldest_entry =
            find_oldest_entry(transaction, recipient.session_id, &message.replacement_key).await?;
        if let Some(entry) = oldest_entry.filter(|entry| entry.id == entry_id) {
            entry.enqueue_job(transaction, recipient.platform).await?;
        }
    }
    Ok(recipients
        .iter()
        .map(|recipient| recipient.user_id)
        .unique()
        .count())
}

/// An inactive org gets only the notification that says so.
fn is_allowed_by_plan(message: &PushMessage, plan_status: PlanStatus) -> bool {
    plan_status != PlanStatus::Inactive || message.target == NotificationTarget::Plan
}

async fn find_oldest_entry(
    transaction: &mut Transaction,
    session_id: SessionId,
    replacement_key: &str,
) -> sqlx::Result<Option<OutboxEntry>> {
    sqlx::query!(
        "SELECT id, message FROM push_outbox WHERE session_id = ? AND replacement_key = ?
         ORDER BY id LIMIT 1",
        session_id,
        replacement_key
    )
    .map(|row| OutboxEntry {
        id: row.id,
        urgency: row.message.urgency,
    })
    .fetch_optional(&mut **transaction)
    .await
}

#[derive(Serialize, Deserialize)]
struct OutboxEntry {
    id: i64,
    urgency: Urgency,
}

impl OutboxEntry {
    async fn enqueue_job(
        self,
        transaction: &mut Transaction,
        platform: PushPlatform,
    ) -> anyhow::Result<()> {
        match platform {
            PushPlatform::Android => transaction.enqueue_job(&SendFcmPush(self)).await,
            PushPlatform::Ios => transaction.enqueue_job(&SendApnsPush(self)).await,
        }
    }

    async fn send(self, state: AppState) -> JobResult {
        let reader = state.database.reader();
        let row = sqlx::query!(
            "SELECT session_id, message, plan_status
             FROM push_outbox
             JOIN sessions ON sessions.id = push_outbox.session_id
             JOIN users ON users.id = sessions.user_id
             JOIN orgs ON orgs.id = users.org_id
             WHERE push_outbox.id = ? AND users.removed_at IS NULL",
            self.id
        )
        .fetch_optional(reader)
        .await?;
        let Some(row) = row else { return Ok(()) };
        let Some(device) = find_device(reader, row.session_id).await? else {
            return Ok(());
        };

        if state.now() >= row.message.expires_at {
            tracing::warn!(session_id = %device.session_id, "a push expired in the outbox");
        } else if is_allowed_by_plan(&row.message, row.plan_status) {
            attempt_delivery(&state, &device, &row.message).await?;
        }

        let remove_entry = |state| self.remove_entry(state, device, row.message.replacement_key);
        Ok(state.run_on_write_thread(remove_entry).await?)
    }

    /// Also queues the device's next entry with the same `replacement_key`.
    async fn remove_entry(
        self,
        state: AppState,
        device: PushDevice,
        replacement_key: String,
    ) -> anyhow::Result<()> {
        let mut transaction = state.database.begin().await?;
        sqlx::query!("DELETE FROM push_outbox WHERE id = ?", self.id)
            .execute(&mut *transaction)
            .await?;
        let next_entry =
            find_oldest_entry(&mut transaction, device.session_id, &replacement_key).await?;
        if let Some(next_entry) = next_entry {
            next_entry
                .enqueue_job(&mut transaction, device.platform)
                .await?;
        }
        transaction.commit().await
    }
}

/// Fails only if another attempt can succeed.
async fn attempt_delivery(
    state: &AppState,
    device: &PushDevice,
    message: &PushMessage,
) -> JobResult {
    match send_to_device(state, device, message).await {
        Ok(()) => {
            if let Some(detected_at) = message.detected_at {
                let latency = state.now().duration_since(detected_at);
                state.metrics.record_alert_latency(latency);
            }
            Ok(())
        }
        Err(PushError::Unregistered { .. }) => Ok(()),
        Err(PushError::Rejected(cause)) => {
            tracing::error!(session_id = %device.session_id, "a push was rejected: {cause:#}");
            Ok(())
        }
        Err(PushError::Unavailable {
            retry_after: Some(delay),
            cause,
        }) => {
            let time_to_live = message.expires_at.duration_since(state.now());
            Err(JobError::RetryAfter(
                delay.min(time_to_live).max(MIN_RETRY_AFTER),
                cause,
            ))
        }
        Err(PushError::Unavailable {
            retry_after: None,
            cause,
        }) => Err(JobError::Retry(cause)),
    }
}

/// Each provider has its own queue, so that a slow one does not delay the other.
macro_rules! define_push_job {
    ($name:ident, $queue:literal) => {
        #[derive(Serialize, Deserialize)]
        pub struct $name(OutboxEntry);

        impl Job for $name {
            const QUEUE: &'static str = $queue;
            const CONCURRENCY: usize = CONCURRENCY;
            const MAX_ATTEMPTS: usize = MAX_ATTEMPTS;

            fn get_priority(&self) -> usize {
                usize::from(self.0.urgency == Urgency::TimeSensitive)
            }

            async fn run(self, state: AppState) -> JobResult {
                self.0.send(state).await
            }
        }
    };
}

define_push_job!(SendApnsPush, "send_apns_push");
define_push_job!(SendFcmPush, "send_fcm_push");
