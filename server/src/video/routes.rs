//! Starts live and recorded playbacks.

use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{CameraId, StreamKind, Timestamp};

use super::VideoSource;
use super::playbacks::{MediaGrant, MediaScope, Viewer};
use super::relay::fetch_recorded_segments;
use super::uploads::create_not_recorded_error;
use super::watch_log::record_watching;
use crate::cameras::CameraMember;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_live_playback))
        .routes(routes!(get_recorded_playback))
}

/// Returns the URL of the main stream's HLS playlist. The caller checks that `viewer` may watch
/// the camera.
pub fn create_live_url(state: &AppState, camera_id: CameraId, viewer: Viewer) -> ApiResult<String> {
    MediaGrant::new(state, camera_id, viewer, MediaScope::Live(StreamKind::Main)).create_url(state)
}

#[derive(Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
struct LiveQuery {
    stream: StreamKind,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LivePlayback {
    live_url: String,
}

/// Get a new live URL for one of a camera's streams
#[utoipa::path(
    get, path = "/cameras/{cameraId}/live", tag = "video",
    params(("cameraId" = CameraId, Path), LiveQuery),
    responses((status = OK, body = LivePlayback))
)]
async fn get_live_playback(
    State(state): State<AppState>,
    CameraMember { user, camera, .. }: CameraMember,
    Query(query): Query<LiveQuery>,
) -> ApiResult<Json<LivePlayback>> {
    let grant = MediaGrant::new(
        &state,
        camera.id,
        Viewer::User(user.session_id),
        MediaScope::Live(query.stream),
    );
    Ok(Json(LivePlayback {
        live_url: grant.create_url(&state)?,
    }))
}

#[derive(Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
struct RecordingQuery {
    /// Defaults to the main stream.
    stream: Option<StreamKind>,
    from: Timestamp,
}

/// Up to 15 minutes of video without a gap. The time of day is `startedAt` plus the position.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RecordedPlayback {
    /// An HLS playlist.
    url: String,
    /// The keyframe at or before `from`, or the end of the gap in which `from` lies.
    started_at: Timestamp,
    /// The `from` of the request for the following video.
    ended_at: Timestamp,
}

/// Get a camera's recorded video from a time
#[utoipa::path(
    get, path = "/cameras/{cameraId}/recording", tag = "video",
    params(("cameraId" = CameraId, Path), RecordingQuery),
    responses((status = OK, body = RecordedPlayback))
)]
async fn get_recorded_playback(
    State(state): State<AppState>,
    CameraMember { user, site, camera }: CameraMember,
    Query(query): Query<RecordingQuery>,
) -> ApiResult<Json<RecordedPlayback>> {
    let source = VideoSource {
        site_id: site.id,
        camera_id: camera.id,
    };
    let stream = query.stream.unwrap_or(StreamKind::Main);
    let segments = fetch_recorded_segments(&state, source, stream, query.from).await?;
    let (first, last) = segments
        .first()
        .zip(segments.last())
        .ok_or_else(create_not_recorded_error)?;
    let (started_at, ended_at) = (first.started_at, last.started_at + last.duration());

    let grant = MediaGrant::new(
        &state,
        camera.id,
        Viewer::User(user.session_id),
        MediaScope::Recording,
    );
    record_watching(&state, &grant.viewer, site.id, Some(camera.id)).await?;
    let playback = state
        .video
        .playbacks
        .extend_playback(&grant, state.now())
        .await?;
    playback.recorded_segments.get_or_init(|| segments);
    Ok(Json(RecordedPlayback {
        url: grant.create_url(&state)?,
        started_at,
        ended_at,
    }))
}
