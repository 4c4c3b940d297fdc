use std::collections::HashMap;
use std::time::Duration;

use itertools::Itertools;
use tokio::sync::Mutex;
use yardlight_protocol::{DiskHealth, SiteId, Timestamp};

use super::messages::MessageComposer;
use super::problems::{EquipmentState, FaultyCamera, GatewayConnection, Problems};
use crate::arming::load_schedule;
use crate::cameras::list_site_cameras;
use crate::push::enqueue_message;
use crate::sites::get_site;
use crate::state::AppState;

/// A longer time between two checks means that the server was suspended or its clock stepped.
const MAX_CHECK_GAP: Duration = Duration::from_secs(45);

#[derive(Default)]
pub struct HealthMonitor(Mutex<Option<ObservationPeriod>>);

/// A run of checks without a gap. A gateway's silence before it may be the server's own downtime.
struct ObservationPeriod {
    started_at: Timestamp,
    last_check_at: Timestamp,
    connection_times: HashMap<SiteId, Timestamp>,
    disk_fault_times: HashMap<SiteId, Timestamp>,
}

impl ObservationPeriod {
    fn continue_or_start(previous: Option<Self>, now: Timestamp) -> Self {
        match previous {
            Some(period)
                if (now - MAX_CHECK_GAP..now + MAX_CHECK_GAP).contains(&period.last_check_at) =>
            {
                Self {
                    last_check_at: now,
                    ..period
                }
            }
            _ => Self {
                started_at: now,
                last_check_at: now,
                connection_times: HashMap::new(),
                disk_fault_times: HashMap::new(),
            },
        }
    }

    /// Returns the time since which the site's disk has been healthy.
    fn observe_disk(&mut self, site_id: SiteId, disk_health: DiskHealth) -> Timestamp {
        if disk_health != DiskHealth::Healthy {
            self.disk_fault_times.insert(site_id, self.last_check_at);
        }
        *self
            .disk_fault_times
            .get(&site_id)
            .unwrap_or(&self.started_at)
    }

    fn observe_connection(
        &mut self,
        site_id: SiteId,
        is_connected: bool,
        last_seen_at: Timestamp,
    ) -> GatewayConnection {
        if is_connected {
            let since = *self
                .connection_times
                .entry(site_id)
                .or_insert(self.last_check_at);
            GatewayConnection::Connected { since }
        } else {
            self.connection_times.remove(&site_id);
            GatewayConnection::Silent {
                since: last_seen_at.max(self.started_at),
            }
        }
    }
}

/// Notifies the users of each site whose problems differ from those that they were last told of.
pub async fn check_site_health(state: AppState) -> anyhow::Result<()> {
    let mut period_guard = state.health.0.lock().await;
    let now = state.now();
    let period = ObservationPeriod::continue_or_start(period_guard.take(), now);
    let period = period_guard.insert(period);

    let mut faulty_cameras = list_faulty_cameras(&state).await?;
    let gateways = sqlx::query!(
        r#"SELECT gateways.site_id AS "site_id!", last_seen_at, disk_health,
                  reported_problems AS "reported_problems?: Problems"
           FROM gateways LEFT JOIN site_health ON site_health.site_id = gateways.site_id
           WHERE gateways.site_id IS NOT NULL"#
    )
    .fetch_all(state.database.reader())
    .await?;
    for gateway in gateways {
        let site_id = gateway.site_id;
        let is_connected = state.gateways.is_connected(site_id);
        let equipment = EquipmentState {
            connection: period.observe_connection(site_id, is_connected, gateway.last_seen_at),
            disk_health: gateway.disk_health,
            disk_healthy_since: period.observe_disk(site_id, gateway.disk_health),
            faulty_cameras: faulty_cameras.remove(&site_id).unwrap_or_default(),
        };
        let reported = gateway.reported_problems.unwrap_or_default();
        let current = equipment.find_problems(&reported, now);
        if current != reported {
            report_change(&state, site_id, gateway.last_seen_at, &reported, &current).await?;
        }
    }
    Ok(())
}

/// Leaves out the cameras that the present gateway has no settings for.
async fn list_faulty_cameras(state: &AppState) -> sqlx::Result<HashMap<SiteId, Vec<FaultyCamera>>> {
    let cameras = sqlx::query!(
        "SELECT id, site_id, is_online, last_seen_at, created_at FROM cameras
         WHERE removed_at IS NULL AND gateway_id IS NOT NULL AND (NOT is_online OR is_lens_covered)"
    )
    .map(|row| {
        let camera = FaultyCamera {
            id: row.id,
            is_online: row.is_online,
            last_seen_at: row.last_seen_at.unwrap_or(row.created_at),
        };
        (row.site_id, camera)
    })
    .fetch_all(state.database.reader())
    .await?;
    Ok(cameras.into_iter().into_group_map())
}

async fn report_change(
    state: &AppState,
    site_id: SiteId,
    gateway_last_seen_at: Timestamp,
    reported: &Problems,
    current: &Problems,
) -> anyhow::Result<()> {
    let mut transaction = state.database.begin().await?;
    let now = state.now();
    let site = get_site(&mut *transaction, site_id).await?;
    let composer = MessageComposer {
        cameras: list_site_cameras(&mut *transaction, site_id).await?,
        is_armed: load_schedule(&mut transaction, &site).await?.is_armed(now),
        gateway_last_seen_at,
        now,
        site,
    };
    for message in composer.compose_messages(reported, current) {
        enqueue_message(&mut transaction, composer.site.org_id, &message).await?;
    }
    sqlx::query!(
        "INSERT OR REPLACE INTO site_health (site_id, reported_problems) VALUES (?, ?)",
        site_id,
        current
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await
}
