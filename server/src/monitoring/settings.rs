use std::ops::Range;
use std::time::Duration;

use serde::{Deserialize, Serialize};
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use yardlight_protocol::{SiteId, Timestamp};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::plan::load_org;
use crate::sites::Site;

/// What "Start now" gives, and what each extension adds.
const ON_DEMAND_DURATION: Duration = Duration::from_hours(2);
const MAX_ON_DEMAND_HOURS: u64 = 24;

/// The mode that applies outside an on-demand period.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[schema(as = MonitoringBaseMode)]
pub enum BaseMode {
    #[default]
    Off,
    Always,
    Schedule,
}

/// `schedule` monitors the site while it is armed.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MonitoringMode {
    Off,
    Always,
    Schedule,
    OnDemand,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MonitoringSetting {
    pub site_id: SiteId,
    pub mode: MonitoringMode,
    /// The mode that returns when on-demand monitoring ends.
    pub base_mode: BaseMode,
    #[schema(required)]
    pub on_demand_from: Option<Timestamp>,
    #[schema(required)]
    pub on_demand_until: Option<Timestamp>,
    /// Increases with each change. Of two copies, the one with the higher value is current.
    pub revision: i64,
}

/// What the owner chose for a site. The mode in force also depends on the time and the plan.
#[derive(Clone, Debug, Default, PartialEq, Eq)]
pub struct StoredSetting {
    pub base_mode: BaseMode,
    /// The latest period. It stays after its end, for events that arrive late.
    pub on_demand_period: Option<Range<Timestamp>>,
    pub revision: i64,
    /// The plan lacks the add-on or is inactive. The owner's choice returns with the plan.
    pub is_suspended: bool,
}

impl StoredSetting {
    pub fn get_mode(&self, at: Timestamp) -> MonitoringMode {
        match self.base_mode {
            _ if self.is_suspended => MonitoringMode::Off,
            _ if self.get_on_demand_period(at).is_some() => MonitoringMode::OnDemand,
            BaseMode::Off => MonitoringMode::Off,
            BaseMode::Always => MonitoringMode::Always,
            BaseMode::Schedule => MonitoringMode::Schedule,
        }
    }

    pub fn is_monitored(&self, at: Timestamp, is_armed: bool) -> bool {
        match self.get_mode(at) {
            MonitoringMode::Off => false,
            MonitoringMode::Schedule => is_armed,
            MonitoringMode::Always | MonitoringMode::OnDemand => true,
        }
    }

    pub fn to_setting(&self, site_id: SiteId, now: Timestamp) -> MonitoringSetting {
        let period = self
            .get_on_demand_period(now)
            .filter(|_| !self.is_suspended);
        MonitoringSetting {
            site_id,
            mode: self.get_mode(now),
            base_mode: self.base_mode,
            on_demand_from: period.as_ref().map(|period| period.start),
            on_demand_until: period.map(|period| period.end),
            revision: self.revision,
        }
    }

    /// Leaves a running period as it is, so a retried request adds nothing.
    pub fn start_on_demand(&mut self, now: Timestamp) {
        if self.get_on_demand_period(now).is_none() {
            self.on_demand_period = Some(now..now + ON_DEMAND_DURATION);
        }
    }

    /// Extends the period only if it ends at `expected_end`, so a retried request adds nothing.
    pub fn extend_on_demand(&mut self, expected_end: Timestamp, now: Timestamp) -> ApiResult<()> {
        let Some(period) = self.get_on_demand_period(now) else {
            let message = "On-demand monitoring has ended. Start it again.";
            return Err(ApiError::new(ErrorCode::Conflict, message));
        };
        if period.end != expected_end {
            return Ok(());
        }
        let end = period.end + ON_DEMAND_DURATION;
        if end > now + Duration::from_hours(MAX_ON_DEMAND_HOURS) {
            let message = format!(
                "On-demand monitoring can run up to {MAX_ON_DEMAND_HOURS} hours ahead. For longer, choose 24/7."
            );
            return Err(ApiError::new(ErrorCode::Conflict, message));
        }
        self.on_demand_period = Some(period.start..end);
        Ok(())
    }

    pub fn stop_on_demand(&mut self, now: Timestamp) {
        if let Some(period) = self.get_on_demand_period(now) {
            self.on_demand_period = Some(period.start..now);
        }
    }

    fn get_on_demand_period(&self, at: Timestamp) -> Option<Range<Timestamp>> {
        self.on_demand_period
            .clone()
            .filter(|period| period.contains(&at))
    }
}

pub async fn load_setting(
    connection: &mut SqliteConnection,
    site: &Site,
) -> ApiResult<StoredSetting> {
    let row = sqlx::query!(
        "SELECT base_mode, on_demand_from, on_demand_until, revision
         FROM monitoring_settings WHERE site_id = ?",
        site.id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(row) = row else {
        return Ok(StoredSetting::default());
    };
    Ok(StoredSetting {
        base_mode: row.base_mode,
        on_demand_period: row
            .on_demand_from
            .zip(row.on_demand_until)
            .map(|(start, end)| start..end),
        revision: row.revision,
        is_suspended: !load_org(connection, site.org_id).await?.has_monitoring(),
    })
}

pub async fn save_setting(
    executor: impl SqliteExecutor<'_>,
    site_id: SiteId,
    setting: &StoredSetting,
) -> sqlx::Result<()> {
    let (on_demand_from, on_demand_until) = setting
        .on_demand_period
        .as_ref()
        .map(|period| (period.start, period.end))
        .unzip();
    sqlx::query!(
        "REPLACE INTO monitoring_settings
             (site_id, base_mode, on_demand_from, on_demand_until, revision)
         VALUES (?, ?, ?, ?, ?)",
        site_id,
        setting.base_mode,
        on_demand_from,
        on_demand_until,
        setting.revision
    )
    .execute(executor)
    .await?;
    Ok(())
}
