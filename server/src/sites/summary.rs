use serde::Serialize;
use utoipa::ToSchema;
use yardlight_protocol::{GatewayId, OrgId, SiteId, Timestamp};

use super::{BusinessHours, Site, SiteTimeZone};
use crate::arming::load_schedule;
use crate::error::ApiResult;
use crate::events::count_unread_events;
use crate::state::AppState;

/// A site with its current state, as the site list and the site header show it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = Site)]
pub struct SiteSummary {
    id: SiteId,
    org_id: OrgId,
    name: String,
    address: String,
    #[schema(required)]
    lat: Option<f64>,
    #[schema(required)]
    lng: Option<f64>,
    time_zone: SiteTimeZone,
    business_hours: BusinessHours,
    /// Null while no gateway is paired.
    #[schema(required)]
    gateway_id: Option<GatewayId>,
    is_gateway_online: bool,
    #[schema(required)]
    gateway_last_seen_at: Option<Timestamp>,
    /// Computed from the arming schedule.
    armed: bool,
    /// Null if the state never changes.
    #[schema(required)]
    armed_changes_at: Option<Timestamp>,
    camera_count: i64,
    offline_camera_count: i64,
    unread_alert_count: i64,
    /// A signed URL of a recent snapshot from one of the site's cameras.
    #[schema(required)]
    snapshot_url: Option<String>,
    #[schema(required)]
    snapshot_at: Option<Timestamp>,
}

impl SiteSummary {
    pub async fn load(state: &AppState, site: Site) -> ApiResult<Self> {
        let now = state.now();
        let mut connection = state.database.reader().acquire().await?;
        let schedule = load_schedule(&mut connection, &site).await?;
        let gateway = sqlx::query!(
            "SELECT id, last_seen_at FROM gateways WHERE site_id = ?",
            site.id
        )
        .fetch_optional(&mut *connection)
        .await?;
        let camera_count = sqlx::query_scalar!(
            "SELECT count(*) FROM cameras WHERE site_id = ? AND removed_at IS NULL",
            site.id
        )
        .fetch_one(&mut *connection)
        .await?;
        Ok(Self {
            id: site.id,
            org_id: site.org_id,
            name: site.name,
            address: site.address,
            lat: site.lat,
            lng: site.lng,
            time_zone: site.time_zone,
            business_hours: site.business_hours,
            gateway_id: gateway.as_ref().map(|gateway| gateway.id),
            is_gateway_online: false,
            gateway_last_seen_at: gateway.map(|gateway| gateway.last_seen_at),
            armed: schedule.is_armed(now),
            armed_changes_at: schedule.find_next_change(now),
            camera_count,
            offline_camera_count: camera_count,
            unread_alert_count: count_unread_events(&mut *connection, site.id).await?,
            snapshot_url: None,
            snapshot_at: None,
        })
    }
}
