use serde::Serialize;
use utoipa::ToSchema;
use yardlight_protocol::{GatewayId, OrgId, SiteId, Timestamp};

use super::{BusinessHours, Site, SiteTimeZone};
use crate::arming::load_schedule;
use crate::cameras::{Camera, list_site_cameras, sign_snapshot_url};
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
    camera_count: usize,
    offline_camera_count: usize,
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
        let cameras = list_site_cameras(&mut *connection, site.id).await?;
        let cover_camera = choose_cover_camera(&cameras);
        let snapshot_url = match cover_camera {
            Some(camera) => Some(sign_snapshot_url(&state.storage, camera.id).await?),
            None => None,
        };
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
            is_gateway_online: state.gateways.is_connected(site.id),
            gateway_last_seen_at: gateway.map(|gateway| gateway.last_seen_at),
            armed: schedule.is_armed(now),
            armed_changes_at: schedule.find_next_change(now),
            camera_count: cameras.len(),
            offline_camera_count: cameras.iter().filter(|camera| !camera.is_online).count(),
            unread_alert_count: count_unread_events(&mut *connection, site.id).await?,
            snapshot_url,
            snapshot_at: cover_camera.and_then(|camera| camera.snapshot_at),
        })
    }
}

/// The first camera with a snapshot, preferably one that works.
fn choose_cover_camera(cameras: &[Camera]) -> Option<&Camera> {
    cameras
        .iter()
        .filter(|camera| camera.snapshot_at.is_some())
        .min_by_key(|camera| (camera.is_lens_covered, !camera.is_online))
}
