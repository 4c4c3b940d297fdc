use serde::{Deserialize, Serialize};
use yardlight_protocol::{OrgId, Timestamp};

use super::{Org, load_org};
use crate::jobs::{Job, JobResult};
use crate::monitoring;
use crate::orgs::PlanStatus;
use crate::push::{self, Notification, NotificationTarget};
use crate::realtime::ServerMessage;
use crate::state::AppState;
use crate::transaction::Transaction;

/// A field that is `None` keeps its value.
#[derive(Default)]
pub struct PlanChange {
    pub status: Option<PlanStatus>,
    pub renews_at: Option<Timestamp>,
    pub monitoring_addon: Option<bool>,
}

/// Runs in an admin process, which has no sockets. Every effect is therefore a job, which the
/// serving process finds at its next poll.
pub async fn change_plan(
    transaction: &mut Transaction,
    org_id: OrgId,
    change: PlanChange,
    now: Timestamp,
) -> anyhow::Result<Org> {
    let previous = load_org(&mut **transaction, org_id).await?;
    let org = Org {
        plan_status: change.status.unwrap_or(previous.plan_status),
        plan_renews_at: change.renews_at.unwrap_or(previous.plan_renews_at),
        monitoring_addon: change.monitoring_addon.unwrap_or(previous.monitoring_addon),
        ..previous.clone()
    };
    sqlx::query!(
        "UPDATE orgs SET plan_status = ?, plan_renews_at = ?, monitoring_addon = ? WHERE id = ?",
        org.plan_status,
        org.plan_renews_at,
        org.monitoring_addon,
        org_id
    )
    .execute(&mut **transaction)
    .await?;

    if org.plan_status != previous.plan_status {
        push::notify_org(transaction, org_id, describe_status(&org, now)).await?;
    }
    if org.has_monitoring() != previous.has_monitoring() {
        monitoring::announce_org_settings(transaction, org_id).await?;
    }
    transaction
        .enqueue_job(&AnnouncePlanChange { org_id })
        .await?;
    Ok(org)
}

fn describe_status(org: &Org, now: Timestamp) -> Notification {
    let (title, effect) = match org.plan_status {
        PlanStatus::Active => (
            "Your plan is active",
            "Video, alerts and help requests are on",
        ),
        PlanStatus::PastDue => (
            "Payment is past due",
            "Video and alerts still work, but help cannot be requested",
        ),
        PlanStatus::Inactive => ("Your plan is inactive", "Video and alerts have stopped"),
    };
    Notification {
        title: title.to_owned(),
        body: format!("{effect} for {}.", org.name),
        target: NotificationTarget::Plan,
        replacement_key: org.id.to_string(),
        created_at: now,
    }
}

/// Makes open apps reload the plan, and closes their sockets if it is inactive.
#[derive(Serialize, Deserialize)]
pub struct AnnouncePlanChange {
    org_id: OrgId,
}

impl Job for AnnouncePlanChange {
    const QUEUE: &'static str = "announce_plan_change";

    async fn run(self, state: AppState) -> JobResult {
        state
            .realtime
            .publish_to_org(self.org_id, &ServerMessage::OrgUpdate);
        state.realtime.revalidate_sockets(self.org_id);
        Ok(())
    }
}
