//! Delivers a dispatch to the monitoring center, and tells the users when nobody answers.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use yardlight_protocol::Timestamp;

use super::announcements::{publish_dispatch, push_status};
use super::model::{CONFIRMATION_TIMEOUT, JOIN_PERIOD};
use super::{DispatchEntry, DispatchId, DispatchState, EntryKind, load_dispatch};
use crate::jobs::{Job, JobResult};
use crate::monitoring::{MonitoredSite, OutboxMessage, WebhookContent, enqueue_webhook};
use crate::sites::get_site;
use crate::state::AppState;
use crate::transaction::Transaction;

pub async fn enqueue_dispatch_webhook(
    transaction: &mut Transaction,
    dispatch_id: DispatchId,
    content: WebhookContent,
    now: Timestamp,
) -> anyhow::Result<()> {
    let message = OutboxMessage::new(content, now)?;
    transaction
        .enqueue_job(&DeliverDispatchWebhook {
            dispatch_id,
            message,
        })
        .await
}

pub async fn schedule_deadlines(
    transaction: &mut Transaction,
    dispatch_id: DispatchId,
) -> anyhow::Result<()> {
    transaction
        .schedule_job(
            &CheckDispatchDeadline::Confirmation(dispatch_id),
            CONFIRMATION_TIMEOUT,
        )
        .await?;
    transaction
        .schedule_job(&CheckDispatchDeadline::Expiry(dispatch_id), JOIN_PERIOD)
        .await
}

/// Retries for as long as the dispatch is open.
#[derive(Serialize, Deserialize)]
pub struct DeliverDispatchWebhook {
    dispatch_id: DispatchId,
    message: OutboxMessage,
}

impl Job for DeliverDispatchWebhook {
    const QUEUE: &'static str = "deliver_dispatch_webhook";
    const CONCURRENCY: usize = 64;
    const MAX_RETRY_DELAY: Duration = Duration::from_secs(4);

    async fn run(self, state: AppState) -> JobResult {
        let dispatch_state = sqlx::query_scalar!(
            "SELECT state FROM dispatches WHERE id = ?",
            self.dispatch_id
        )
        .fetch_one(state.database.reader())
        .await?;
        if !dispatch_state.is_open() {
            return Ok(());
        }
        let result = self.message.send(&state).await;
        match result {
            Ok(()) => mark_delivered(&state, self.dispatch_id).await?,
            Err(_) => mark_unconfirmed(&state, self.dispatch_id).await?,
        }
        result
    }
}

/// Does nothing if an operator has acted on the dispatch.
#[derive(Serialize, Deserialize)]
pub enum CheckDispatchDeadline {
    Confirmation(DispatchId),
    Expiry(DispatchId),
}

impl Job for CheckDispatchDeadline {
    const QUEUE: &'static str = "check_dispatch_deadline";

    async fn run(self, state: AppState) -> JobResult {
        match self {
            Self::Confirmation(dispatch_id) => mark_unconfirmed(&state, dispatch_id).await?,
            Self::Expiry(dispatch_id) => expire_dispatch(&state, dispatch_id).await?,
        }
        Ok(())
    }
}

async fn mark_delivered(state: &AppState, dispatch_id: DispatchId) -> anyhow::Result<()> {
    let mut transaction = state.database.begin().await?;
    let mut dispatch = load_dispatch(&mut transaction, dispatch_id).await?;
    if dispatch.delivered_at.is_some() {
        return Ok(());
    }
    let site = get_site(&mut *transaction, dispatch.site_id).await?;
    dispatch.delivered_at = Some(state.now());
    publish_dispatch(&mut transaction, &site, &dispatch).await?;
    transaction.commit().await
}

async fn mark_unconfirmed(state: &AppState, dispatch_id: DispatchId) -> anyhow::Result<()> {
    let mut transaction = state.database.begin().await?;
    let mut dispatch = load_dispatch(&mut transaction, dispatch_id).await?;
    if dispatch.state != DispatchState::Requested || dispatch.is_unconfirmed {
        return Ok(());
    }
    let site = get_site(&mut *transaction, dispatch.site_id).await?;
    dispatch.is_unconfirmed = true;
    publish_dispatch(&mut transaction, &site, &dispatch).await?;
    push_status(&mut transaction, &site, &dispatch, state.now()).await?;
    transaction.commit().await
}

/// Ends the delivery attempts too: responders must not be sent hours after the emergency.
async fn expire_dispatch(state: &AppState, dispatch_id: DispatchId) -> anyhow::Result<()> {
    let mut transaction = state.database.begin().await?;
    let mut dispatch = load_dispatch(&mut transaction, dispatch_id).await?;
    if dispatch.state != DispatchState::Requested {
        return Ok(());
    }
    let now = state.now();
    let site = get_site(&mut *transaction, dispatch.site_id).await?;
    DispatchEntry::new(EntryKind::Failed, None, now)
        .insert(&mut transaction, dispatch_id)
        .await?;
    dispatch.state = DispatchState::Failed;
    let dispatch = publish_dispatch(&mut transaction, &site, &dispatch).await?;
    push_status(&mut transaction, &site, &dispatch, now).await?;
    let content = WebhookContent::DispatchExpired {
        site: MonitoredSite::load(&mut transaction, &site).await?,
        dispatch,
    };
    enqueue_webhook(&mut transaction, content, now).await?;
    transaction.commit().await
}
