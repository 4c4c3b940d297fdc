//! An org's service plan. Billing happens elsewhere and sets it with `org set-plan`.

mod changes;
mod routes;

use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;
use yardlight_protocol::{OrgId, Timestamp};

pub use changes::{AnnouncePlanChange, PlanChange, change_plan};
pub use routes::create_router;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::orgs::PlanStatus;

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Org {
    pub id: OrgId,
    pub name: String,
    pub plan_status: PlanStatus,
    pub plan_renews_at: Timestamp,
    pub monitoring_addon: bool,
}

impl Org {
    /// Monitoring continues while a payment is past due, like video and alerts.
    pub fn has_monitoring(&self) -> bool {
        self.monitoring_addon && self.plan_status != PlanStatus::Inactive
    }

    pub fn require_monitoring(&self) -> ApiResult<()> {
        if !self.has_monitoring() {
            let message = "Your plan does not include professional monitoring.";
            return Err(ApiError::new(ErrorCode::MonitoringAddonRequired, message));
        }
        Ok(())
    }

    /// A dispatch needs an active plan, and no add-on.
    pub fn require_active_plan(&self) -> ApiResult<()> {
        if self.plan_status == PlanStatus::PastDue {
            let message = "Help cannot be requested while the plan's payment is past due.";
            return Err(ApiError::new(ErrorCode::PlanPastDue, message));
        }
        self.plan_status.require_unlocked()
    }
}

pub async fn load_org(executor: impl SqliteExecutor<'_>, org_id: OrgId) -> ApiResult<Org> {
    sqlx::query_as!(
        Org,
        "SELECT id, name, plan_status, plan_renews_at, monitoring_addon FROM orgs WHERE id = ?",
        org_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| ApiError::not_found("organization"))
}
