use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::is_expired;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::events::{EventId, get_org_event};
use crate::extract::{Json, Member, Path};
use crate::state::AppState;
use crate::video::{VideoFile, Viewer, create_not_recorded_error, record_export, record_watching};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_event_clip))
        .routes(routes!(export_event_clip))
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Clip {
    /// A signed URL of the MP4, valid for 5 minutes.
    pub url: String,
    /// Changes when a longer clip replaces this one.
    pub clip_key: String,
    /// False while more of the event's video is expected.
    pub is_complete: bool,
    #[serde(flatten)]
    pub file: VideoFile,
}

/// The caller checks that its viewer may see the event.
pub async fn get_clip(state: &AppState, event_id: EventId) -> ApiResult<Clip> {
    // One snapshot, so that the key and the file belong to the same version.
    let mut transaction = state.database.reader().begin().await?;
    let event = sqlx::query!(
        r#"SELECT started_at, clip_key, clip_expired, due_at IS NOT NULL AS "is_pending!: bool"
           FROM events LEFT JOIN clip_requests ON clip_requests.event_id = events.id
           WHERE events.id = ?"#,
        event_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("event"))?;
    let file = sqlx::query_as!(
        VideoFile,
        "SELECT started_at, ended_at, byte_count, sha256 FROM clips WHERE event_id = ?",
        event_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    transaction.commit().await?;

    if event.clip_expired || is_expired(event.started_at, state.now()) {
        return Err(ApiError::new(
            ErrorCode::ClipExpired,
            "This clip has expired. Video is kept for 90 days.",
        ));
    }
    match event.clip_key.zip(file) {
        Some((clip_key, file)) => Ok(Clip {
            url: state.storage.sign_url(&clip_key).await?,
            clip_key,
            is_complete: !event.is_pending,
            file,
        }),
        None if event.is_pending => Err(ApiError::new(
            ErrorCode::ClipPending,
            "This clip has not arrived from the site yet.",
        )),
        None => Err(create_not_recorded_error()),
    }
}

/// Get a signed URL of an event's clip
#[utoipa::path(
    get, path = "/events/{eventId}/clip", tag = "video",
    params(("eventId" = EventId, Path)),
    responses(
        (status = OK, body = Clip),
        (status = CONFLICT, body = ApiError, description = "The first part is not stored yet"),
        (status = GONE, body = ApiError, description = "The event is more than 90 days old")
    )
)]
async fn get_event_clip(
    State(state): State<AppState>,
    Member(user): Member,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<Clip>> {
    let event = get_org_event(&state, user.org_id, event_id).await?;
    let clip = get_clip(&state, event_id).await?;
    record_watching(
        &state,
        &Viewer::User(user.session_id),
        event.site_id,
        Some(event.camera_id),
    )
    .await?;
    Ok(Json(clip))
}

/// Get an event's clip in order to save it, which the activity log records
#[utoipa::path(
    post, path = "/events/{eventId}/clip/export", tag = "video",
    params(("eventId" = EventId, Path)),
    responses((status = OK, body = Clip))
)]
async fn export_event_clip(
    State(state): State<AppState>,
    Member(user): Member,
    Path(event_id): Path<EventId>,
) -> ApiResult<Json<Clip>> {
    let event = get_org_event(&state, user.org_id, event_id).await?;
    user.require_owner()?;
    let clip = get_clip(&state, event_id).await?;
    record_export(&state, &user, event.site_id, &event.camera_name).await?;
    Ok(Json(clip))
}
