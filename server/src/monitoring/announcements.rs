//! Tells open apps and the monitoring center that a site's monitoring changed.

use serde::{Deserialize, Serialize};
use yardlight_protocol::{OrgId, SiteId, Timestamp};

use super::settings::save_setting;
use super::{
    MonitoredSite, MonitoringSetting, StoredSetting, WebhookContent, enqueue_webhook, load_setting,
};
use crate::jobs::{Job, JobResult};
use crate::realtime::ServerMessage;
use crate::sites::{Site, get_site};
use crate::state::AppState;
use crate::transaction::Transaction;

/// Saves `stored` under the next revision, and announces it.
pub async fn publish_setting(
    transaction: &mut Transaction,
    site: &Site,
    mut stored: StoredSetting,
    now: Timestamp,
) -> anyhow::Result<MonitoringSetting> {
    stored.revision += 1;
    save_setting(&mut **transaction, site.id, &stored).await?;
    let monitoring = stored.to_setting(site.id, now);
    let content = WebhookContent::MonitoringChanged {
        site: MonitoredSite::load(transaction, site).await?,
        monitoring: monitoring.clone(),
    };
    enqueue_webhook(transaction, content, now).await?;
    let message = ServerMessage::MonitoringUpdate {
        monitoring: monitoring.clone(),
    };
    transaction.publish_to_site(site.org_id, site.id, message);
    Ok(monitoring)
}

/// Announces the setting of each of the org's sites, after its plan gained or lost monitoring.
pub async fn announce_org_settings(
    transaction: &mut Transaction,
    org_id: OrgId,
) -> anyhow::Result<()> {
    let site_ids = sqlx::query_scalar!(
        "SELECT sites.id FROM sites JOIN monitoring_settings ON site_id = sites.id WHERE org_id = ?",
        org_id
    )
    .fetch_all(&mut **transaction)
    .await?;
    for site_id in site_ids {
        let job = AnnounceMonitoringChange {
            site_id,
            cause: ChangeCause::Plan,
        };
        transaction.enqueue_job(&job).await?;
    }
    Ok(())
}

pub async fn schedule_on_demand_end(
    transaction: &mut Transaction,
    site_id: SiteId,
    end: Timestamp,
    now: Timestamp,
) -> anyhow::Result<()> {
    let job = AnnounceMonitoringChange {
        site_id,
        cause: ChangeCause::OnDemandEnd(end),
    };
    transaction
        .schedule_job(&job, end.duration_since(now))
        .await
}

/// Announces a change of mode that no request to this process caused.
#[derive(Serialize, Deserialize)]
pub struct AnnounceMonitoringChange {
    site_id: SiteId,
    cause: ChangeCause,
}

#[derive(Serialize, Deserialize)]
enum ChangeCause {
    OnDemandEnd(Timestamp),
    Plan,
}

impl Job for AnnounceMonitoringChange {
    const QUEUE: &'static str = "announce_monitoring_change";

    async fn run(self, state: AppState) -> JobResult {
        let mut transaction = state.database.begin().await?;
        let site = get_site(&mut *transaction, self.site_id).await?;
        let stored = load_setting(&mut transaction, &site).await?;
        let current_end = stored.on_demand_period.as_ref().map(|period| period.end);
        if let ChangeCause::OnDemandEnd(end) = self.cause
            && current_end != Some(end)
        {
            // The period was extended or stopped.
            return Ok(());
        }
        publish_setting(&mut transaction, &site, stored, state.now()).await?;
        Ok(transaction.commit().await?)
    }
}
