use axum::extract::{DefaultBodyLimit, State};
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::CameraId;

use super::ingestion::ingest_report;
use super::upload::{MAX_UPLOAD_BYTES, TrackUpload};
use crate::cameras::GatewayCamera;
use crate::error::ApiResult;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(report_track))
        .layer(DefaultBodyLimit::max(MAX_UPLOAD_BYTES))
}

/// Report a track; a repeated report changes nothing
#[utoipa::path(
    post, path = "/gateway/cameras/{cameraId}/tracks", tag = "gateway",
    security(("gateway" = [])), params(("cameraId" = CameraId, Path)),
    request_body(content = TrackUpload, content_type = "multipart/form-data"),
    responses((status = NO_CONTENT, description = "The track and its event are on disk"))
)]
async fn report_track(
    State(state): State<AppState>,
    GatewayCamera { camera, .. }: GatewayCamera,
    upload: TrackUpload,
) -> ApiResult<StatusCode> {
    ingest_report(&state, camera.id, upload).await?;
    Ok(StatusCode::NO_CONTENT)
}
