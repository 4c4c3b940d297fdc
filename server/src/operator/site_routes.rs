use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{CameraId, SiteId};

use super::access::{Operator, require_site_access};
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::monitoring::MonitoredSite;
use crate::sites::get_site;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_monitored_site))
}

#[derive(Serialize, ToSchema)]
struct MonitoredSiteDetails {
    site: MonitoredSite,
    cameras: Vec<MonitoredCamera>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MonitoredCamera {
    id: CameraId,
    name: String,
    is_online: bool,
}

/// Get a site's contacts and cameras, while it is monitored or has an open dispatch
#[utoipa::path(
    get, path = "/operator/sites/{siteId}", tag = "operator", security(("operator" = [])),
    params(("siteId" = SiteId, Path)),
    responses((status = OK, body = MonitoredSiteDetails))
)]
async fn get_monitored_site(
    State(state): State<AppState>,
    _: Operator,
    Path(site_id): Path<SiteId>,
) -> ApiResult<Json<MonitoredSiteDetails>> {
    let mut connection = state.database.reader().acquire().await?;
    let site = get_site(&mut *connection, site_id).await?;
    require_site_access(&mut connection, &site, state.now()).await?;
    let cameras = sqlx::query_as!(
        MonitoredCamera,
        "SELECT id, name, is_online FROM cameras
         WHERE site_id = ? AND removed_at IS NULL ORDER BY name",
        site_id
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(MonitoredSiteDetails {
        site: MonitoredSite::load(&mut connection, &site).await?,
        cameras,
    }))
}
