//! What a player requests. A token in the path takes the place of the bearer token.

use std::sync::Arc;
use std::time::Duration;

use axum::extract::State;
use axum::http::header::CONTENT_TYPE;
use axum::response::{IntoResponse, Response};
use garde::Validate;
use serde::Deserialize;
use tokio::time::Instant;
use tower_http::compression::CompressionLayer;
use utoipa::IntoParams;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{Segment, SegmentId, StreamKind, Timestamp, UploadContent};

use super::access::MediaAccess;
use super::playbacks::MediaScope;
use super::relay::{fetch_content, fetch_live_segments};
use super::{LivePlaylist, record_watching, render_recorded_playlist};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Path, Query};
use crate::state::AppState;

/// A player starts three segments from the end, and AVPlayer fails on an empty playlist.
const STARTUP_SEGMENT_COUNT: usize = 3;
const STARTUP_TIMEOUT: Duration = Duration::from_secs(8);
const STARTUP_POLL_INTERVAL: Duration = Duration::from_millis(250);

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_playlist))
        .route_layer(CompressionLayer::new())
        .routes(routes!(get_init_segment))
        .routes(routes!(get_media_segment))
        .routes(routes!(get_preview))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
struct SegmentPath {
    file_id: i64,
    index: u32,
}

#[derive(Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
struct PreviewQuery {
    at: Timestamp,
}

pub fn create_media_response(content_type: &'static str, body: impl IntoResponse) -> Response {
    ([(CONTENT_TYPE, content_type)], body).into_response()
}

/// Get a live or recorded HLS playlist
#[utoipa::path(
    get, path = "/media/{token}/index.m3u8", tag = "media", security(()),
    params(("token" = String, Path)),
    responses((status = OK, description = "A media playlist", content_type = "application/vnd.apple.mpegurl"))
)]
async fn get_playlist(State(state): State<AppState>, access: MediaAccess) -> ApiResult<Response> {
    let playlist = match (
        access.playback.grant.scope,
        access.playback.recorded_segments.get(),
    ) {
        (MediaScope::Live(stream), _) => render_live_playlist(&state, &access, stream).await?,
        (MediaScope::Recording, Some(segments)) => render_recorded_playlist(segments),
        _ => return Err(ApiError::not_found("playlist")),
    };
    Ok(create_media_response(
        "application/vnd.apple.mpegurl",
        playlist,
    ))
}

async fn render_live_playlist(
    state: &AppState,
    access: &MediaAccess,
    stream: StreamKind,
) -> ApiResult<String> {
    let has_started = access.playback.lock_live_playlist().is_some();
    let segments = if has_started {
        fetch_live_segments(state, access.source, stream).await?
    } else {
        let segments = wait_for_live_segments(state, access, stream).await?;
        let camera_id = (stream == StreamKind::Main).then_some(access.source.camera_id);
        record_watching(
            state,
            &access.playback.grant.viewer,
            access.source.site_id,
            camera_id,
        )
        .await?;
        segments
    };
    let mut playlist = access.playback.lock_live_playlist();
    let playlist = playlist.get_or_insert_with(|| LivePlaylist::new(&segments));
    playlist.update(&segments);
    Ok(playlist.render())
}

/// Waits only for a camera that connected in the last few seconds.
async fn wait_for_live_segments(
    state: &AppState,
    access: &MediaAccess,
    stream: StreamKind,
) -> ApiResult<Arc<[Segment]>> {
    let deadline = Instant::now() + STARTUP_TIMEOUT;
    let mut segments = fetch_live_segments(state, access.source, stream).await?;
    while segments.len() < STARTUP_SEGMENT_COUNT
        && access.is_camera_online
        && Instant::now() < deadline
    {
        tokio::time::sleep(STARTUP_POLL_INTERVAL).await;
        segments = fetch_live_segments(state, access.source, stream).await?;
    }
    if segments.is_empty() {
        return Err(ApiError::new(
            ErrorCode::NotRecorded,
            "This camera is not sending video.",
        ));
    }
    Ok(segments)
}

/// Get the init segment of an HLS segment
#[utoipa::path(
    get, path = "/media/{token}/segments/{fileId}/{index}/init.mp4", tag = "media", security(()),
    params(("token" = String, Path), SegmentPath),
    responses((status = OK, description = "The ftyp and moov boxes", content_type = "video/mp4"))
)]
async fn get_init_segment(
    State(state): State<AppState>,
    access: MediaAccess,
    Path(path): Path<SegmentPath>,
) -> ApiResult<Response> {
    relay_segment(&state, &access, path, |id| UploadContent::InitSegment {
        id,
    })
    .await
}

/// Get an HLS segment
#[utoipa::path(
    get, path = "/media/{token}/segments/{fileId}/{index}/media.m4s", tag = "media", security(()),
    params(("token" = String, Path), SegmentPath),
    responses((status = OK, description = "Fragmented MP4", content_type = "video/mp4"))
)]
async fn get_media_segment(
    State(state): State<AppState>,
    access: MediaAccess,
    Path(path): Path<SegmentPath>,
) -> ApiResult<Response> {
    relay_segment(&state, &access, path, |id| UploadContent::MediaSegment {
        id,
    })
    .await
}

async fn relay_segment(
    state: &AppState,
    access: &MediaAccess,
    SegmentPath { file_id, index }: SegmentPath,
    to_content: fn(SegmentId) -> UploadContent,
) -> ApiResult<Response> {
    let id = SegmentId { file_id, index };
    if !access.playback.includes_segment(id) {
        return Err(ApiError::not_found("segment"));
    }
    let bytes = fetch_content(state, access.source, to_content(id)).await?;
    Ok(create_media_response("video/mp4", bytes))
}

/// Get a small picture of the recording at a time
#[utoipa::path(
    get, path = "/media/{token}/preview.jpg", tag = "media", security(()),
    params(("token" = String, Path), PreviewQuery),
    responses((status = OK, description = "The last keyframe at or before `at`", content_type = "image/jpeg"))
)]
async fn get_preview(
    State(state): State<AppState>,
    access: MediaAccess,
    Query(query): Query<PreviewQuery>,
) -> ApiResult<Response> {
    if access.playback.grant.scope != MediaScope::Previews {
        return Err(ApiError::not_found("preview"));
    }
    let bytes = fetch_content(
        &state,
        access.source,
        UploadContent::Preview { at: query.at },
    )
    .await?;
    Ok(create_media_response("image/jpeg", bytes))
}
