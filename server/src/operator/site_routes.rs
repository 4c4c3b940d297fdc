use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{CameraId, SiteId};

use super::access::{Operator, require_site_access, require_video_access};
use super::input::OperatorVideoRequest;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::monitoring::MonitoredSite;
use crate::sites::get_site;
use crate::state::AppState;
use crate::video::{self, Viewer};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_monitored_site))
        .routes(routes!(open_live_video))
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

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OperatorLiveVideo {
    /// An HLS playlist that needs no header. It stops working when the site's monitoring ends.
    live_url: String,
}

/// Open a camera's live video, while its site is monitored or has an open dispatch
#[utoipa::path(
    post, path = "/operator/cameras/{cameraId}/live", tag = "operator", security(("operator" = [])),
    params(("cameraId" = CameraId, Path)),
    responses((status = OK, body = OperatorLiveVideo))
)]
async fn open_live_video(
    State(state): State<AppState>,
    _: Operator,
    Path(camera_id): Path<CameraId>,
    Json(request): Json<OperatorVideoRequest>,
) -> ApiResult<Json<OperatorLiveVideo>> {
    let site_id = sqlx::query_scalar!(
        "SELECT site_id FROM cameras WHERE id = ? AND removed_at IS NULL",
        camera_id
    )
    .fetch_optional(state.database.reader())
    .await?
    .ok_or_else(|| ApiError::not_found("camera"))?;
    require_video_access(&state, site_id).await?;
    let viewer = Viewer::Operator {
        name: request.operator_name.0,
    };
    Ok(Json(OperatorLiveVideo {
        live_url: video::create_live_url(&state, camera_id, viewer)?,
    }))
}
