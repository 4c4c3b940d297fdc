//! What the timeline draws: recording coverage from the gateway, and events from the database.

use axum::extract::State;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::{CameraId, RETENTION_PERIOD, TimeSpan, Timestamp};

use super::VideoSource;
use super::playbacks::{MediaGrant, MediaScope, Viewer};
use super::relay::fetch_coverage;
use super::timeline_events::{
    TimelineEvent, find_next_event, find_previous_event, list_timeline_events,
};
use crate::cameras::CameraMember;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_coverage))
        .routes(routes!(get_timeline_events))
        .routes(routes!(get_adjacent_events))
}

pub fn validate_span(from: Timestamp, to: Timestamp) -> ApiResult<TimeSpan> {
    if to <= from {
        return Err(ApiError::invalid_field(
            "to",
            "Choose an end after the start.",
        ));
    }
    Ok(TimeSpan { from, to })
}

#[derive(Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
struct SpanQuery {
    /// A time more than 90 days ago counts as 90 days ago.
    from: Timestamp,
    to: Timestamp,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Coverage {
    /// Oldest first. Gaps shorter than 2 s, or than 1/2000 of the requested range, are closed.
    spans: Vec<TimeSpan>,
    /// Gives a JPEG of the recording at the time in the query parameter `at`.
    preview_url: String,
}

/// List the recorded parts of a range
#[utoipa::path(
    get, path = "/cameras/{cameraId}/timeline/coverage", tag = "video",
    params(("cameraId" = CameraId, Path), SpanQuery),
    responses((status = OK, body = Coverage))
)]
async fn get_coverage(
    State(state): State<AppState>,
    CameraMember { user, site, camera }: CameraMember,
    Query(query): Query<SpanQuery>,
) -> ApiResult<Json<Coverage>> {
    let source = VideoSource {
        site_id: site.id,
        camera_id: camera.id,
    };
    let spans = fetch_coverage(&state, source, validate_span(query.from, query.to)?).await?;
    let grant = MediaGrant::new(
        &state,
        camera.id,
        Viewer::User(user.session_id),
        MediaScope::Previews,
    );
    Ok(Json(Coverage {
        spans,
        preview_url: grant.create_url(&state)?,
    }))
}

/// List the events to draw for a range: of each type, at most one per 1/120 of it
#[utoipa::path(
    get, path = "/cameras/{cameraId}/timeline/events", tag = "video",
    params(("cameraId" = CameraId, Path), SpanQuery),
    responses((status = OK, body = Vec<TimelineEvent>))
)]
async fn get_timeline_events(
    State(state): State<AppState>,
    CameraMember { camera, .. }: CameraMember,
    Query(query): Query<SpanQuery>,
) -> ApiResult<Json<Vec<TimelineEvent>>> {
    let span = validate_span(query.from, query.to)?;
    let span = TimeSpan {
        from: span.from.max(state.now() - RETENTION_PERIOD),
        ..span
    };
    Ok(Json(
        list_timeline_events(state.database.reader(), camera.id, span).await?,
    ))
}

#[derive(Deserialize, IntoParams, Validate)]
#[garde(allow_unvalidated)]
#[into_params(parameter_in = Query)]
struct AdjacentEventsQuery {
    at: Timestamp,
}

#[derive(Serialize, ToSchema)]
struct AdjacentEvents {
    #[schema(required)]
    previous: Option<TimelineEvent>,
    #[schema(required)]
    next: Option<TimelineEvent>,
}

/// Get the events that start last before a time and first after it
#[utoipa::path(
    get, path = "/cameras/{cameraId}/timeline/adjacent-events", tag = "video",
    params(("cameraId" = CameraId, Path), AdjacentEventsQuery),
    responses((status = OK, body = AdjacentEvents))
)]
async fn get_adjacent_events(
    State(state): State<AppState>,
    CameraMember { camera, .. }: CameraMember,
    Query(AdjacentEventsQuery { at }): Query<AdjacentEventsQuery>,
) -> ApiResult<Json<AdjacentEvents>> {
    let reader = state.database.reader();
    let oldest_time = state.now() - RETENTION_PERIOD;
    Ok(Json(AdjacentEvents {
        previous: find_previous_event(reader, camera.id, at)
            .await?
            .filter(|event| event.started_at > oldest_time),
        next: find_next_event(reader, camera.id, at.max(oldest_time)).await?,
    }))
}
