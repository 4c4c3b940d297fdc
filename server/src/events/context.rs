use yardlight_protocol::CameraId;

use crate::alert_rules::{AlertRule, get_rule};
use crate::arming::{Schedule, load_schedule};
use crate::monitoring::{StoredSetting, load_setting};
use crate::orgs::PlanStatus;
use crate::sites::{Site, get_site};
use crate::state::AppState;

/// The settings that turn a camera's tracks into events and alerts.
#[derive(Clone)]
pub struct RuleContext {
    pub rule: AlertRule,
    pub schedule: Schedule,
    pub is_plan_inactive: bool,
}

/// Read before a write transaction begins, so that it holds the write connection for less time.
pub struct CameraContext {
    pub site: Site,
    pub camera_id: CameraId,
    pub camera_name: String,
    pub rules: RuleContext,
    pub monitoring_setting: StoredSetting,
}

impl CameraContext {
    /// Also loads a removed camera, whose last tracks may still await their verdicts.
    pub async fn load(state: &AppState, camera_id: CameraId) -> anyhow::Result<Self> {
        let mut connection = state.database.reader().acquire().await?;
        let camera = sqlx::query!(
            "SELECT cameras.name, cameras.site_id, orgs.plan_status
             FROM cameras
             JOIN sites ON sites.id = cameras.site_id
             JOIN orgs ON orgs.id = sites.org_id
             WHERE cameras.id = ?",
            camera_id
        )
        .fetch_one(&mut *connection)
        .await?;
        let site = get_site(&mut *connection, camera.site_id).await?;
        let rules = RuleContext {
            rule: get_rule(&mut *connection, camera_id).await?,
            schedule: load_schedule(&mut connection, &site).await?,
            is_plan_inactive: camera.plan_status == PlanStatus::Inactive,
        };
        Ok(Self {
            monitoring_setting: load_setting(&mut connection, &site).await?,
            site,
            camera_id,
            camera_name: camera.name,
            rules,
        })
    }
}
