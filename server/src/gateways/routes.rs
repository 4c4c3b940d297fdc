use std::time::Duration;

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{DiskHealth, GatewayId, SiteId, Timestamp};

use super::{registration, revoke_site_gateway, socket};
use crate::activity::{Activity, ActivityAction};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, SiteMember, SiteOwner};
use crate::rate_limit::RateLimit;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(registration::register_gateway))
        .routes(routes!(socket::open_gateway_socket))
        .routes(routes!(get_site_gateway, remove_site_gateway))
}

pub struct GatewayLimits {
    pub pairing_attempts_per_org: RateLimit,
    pub registrations_per_client: RateLimit,
    pub setup_requests_per_site: RateLimit,
    /// Each report takes the database's only write connection.
    pub status_reports_per_gateway: RateLimit,
}

impl Default for GatewayLimits {
    fn default() -> Self {
        Self {
            pairing_attempts_per_org: RateLimit::new(20, Duration::from_secs(30)),
            registrations_per_client: RateLimit::new(300, Duration::from_mins(1)),
            setup_requests_per_site: RateLimit::new(60, Duration::from_secs(1)),
            status_reports_per_gateway: RateLimit::new(200, Duration::from_millis(400)),
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Gateway {
    id: GatewayId,
    is_online: bool,
    last_seen_at: Timestamp,
    disk_health: DiskHealth,
    /// The size of all recordings.
    disk_used_bytes: i64,
    /// The size that recordings may reach before the oldest are deleted.
    disk_capacity_bytes: i64,
}

/// Get a site's gateway
#[utoipa::path(
    get, path = "/sites/{siteId}/gateway", tag = "cameras", params(("siteId" = SiteId, Path)),
    responses((status = OK, body = Gateway))
)]
async fn get_site_gateway(
    State(state): State<AppState>,
    SiteMember { site, .. }: SiteMember,
) -> ApiResult<Json<Gateway>> {
    let row = sqlx::query!(
        "SELECT id, last_seen_at, disk_health, disk_used_bytes, disk_capacity_bytes
         FROM gateways WHERE site_id = ?",
        site.id
    )
    .fetch_optional(state.database.reader())
    .await?
    .ok_or_else(|| ApiError::not_found("gateway"))?;
    Ok(Json(Gateway {
        id: row.id,
        is_online: state.gateways.is_connected(site.id),
        last_seen_at: row.last_seen_at,
        disk_health: row.disk_health,
        disk_used_bytes: row.disk_used_bytes,
        disk_capacity_bytes: row.disk_capacity_bytes,
    }))
}

/// Revoke a site's gateway
///
/// The site keeps its cameras, events and clips.
#[utoipa::path(
    delete, path = "/sites/{siteId}/gateway", tag = "cameras", params(("siteId" = SiteId, Path)),
    responses((status = NO_CONTENT))
)]
async fn remove_site_gateway(
    State(state): State<AppState>,
    SiteOwner { user, site }: SiteOwner,
) -> ApiResult<StatusCode> {
    let mut transaction = state.database.begin().await?;
    revoke_site_gateway(&state, &mut transaction, site.org_id, site.id)
        .await?
        .ok_or_else(|| ApiError::not_found("gateway"))?;
    Activity::from_user(&user, ActivityAction::GatewayRemoved)
        .with_site(site.id)
        .insert(&mut transaction, state.now())
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
