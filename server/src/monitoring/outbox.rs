//! The durable outbox: a webhook is a job that commits with the change that it reports.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use uuid::Uuid;
use yardlight_protocol::Timestamp;

use super::{Webhook, WebhookContent, require_center};
use crate::clients::monitoring_center::WebhookError;
use crate::jobs::{Job, JobError, JobResult};
use crate::state::AppState;
use crate::transaction::Transaction;

const MIN_RETRY_AFTER: Duration = Duration::from_secs(1);
const MAX_RETRY_AFTER: Duration = Duration::from_secs(60);

/// The id and the body are stored, so every attempt sends the same ones.
#[derive(Serialize, Deserialize)]
pub struct OutboxMessage {
    webhook_id: String,
    body: String,
}

impl OutboxMessage {
    pub fn new(content: WebhookContent, timestamp: Timestamp) -> serde_json::Result<Self> {
        Ok(Self {
            webhook_id: format!("msg_{}", Uuid::now_v7().simple()),
            body: serde_json::to_string(&Webhook { timestamp, content })?,
        })
    }

    /// Makes one attempt.
    pub async fn send(&self, state: &AppState) -> JobResult {
        let center = require_center(state)?;
        center
            .post_webhook(&self.webhook_id, &self.body)
            .await
            .map_err(|error| match error {
                WebhookError::Refused {
                    retry_after: Some(delay),
                    ..
                } => JobError::RetryAfter(
                    delay.clamp(MIN_RETRY_AFTER, MAX_RETRY_AFTER),
                    error.into(),
                ),
                _ => JobError::Retry(error.into()),
            })
    }
}

pub async fn enqueue_webhook(
    transaction: &mut Transaction,
    content: WebhookContent,
    now: Timestamp,
) -> anyhow::Result<()> {
    let job = DeliverWebhook {
        is_delayed_event: matches!(
            content,
            WebhookContent::EventDetected {
                is_delayed: true,
                ..
            }
        ),
        message: OutboxMessage::new(content, now)?,
    };
    transaction.enqueue_job(&job).await
}

/// The webhooks of open dispatches have their own queue, so a backlog here does not delay them.
#[derive(Serialize, Deserialize)]
pub struct DeliverWebhook {
    message: OutboxMessage,
    is_delayed_event: bool,
}

impl Job for DeliverWebhook {
    const QUEUE: &'static str = "deliver_webhook";
    const CONCURRENCY: usize = 32;

    fn get_priority(&self) -> usize {
        usize::from(!self.is_delayed_event)
    }

    async fn run(self, state: AppState) -> JobResult {
        self.message.send(&state).await
    }
}
