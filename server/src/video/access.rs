use std::sync::Arc;

use axum::extract::FromRequestParts;
use axum::http::request::Parts;

use super::VideoSource;
use super::playbacks::{MediaGrant, MediaScope, Playback, Viewer, create_expired_url_error};
use crate::auth::{SessionId, authenticate_session};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::get_path_id;
use crate::operator;
use crate::state::AppState;

/// A valid `token` in the path, whose viewer may still watch its camera.
pub struct MediaAccess {
    pub playback: Arc<Playback>,
    pub source: VideoSource,
    pub is_camera_online: bool,
}

impl FromRequestParts<AppState> for MediaAccess {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token: String = get_path_id(parts, "token").await?;
        authorize_grant(state, &state.video.playbacks.verify_token(&token)?).await
    }
}

/// Runs for every playlist and segment, so a stream ends with its session or plan.
pub async fn authorize_grant(state: &AppState, grant: &MediaGrant) -> ApiResult<MediaAccess> {
    let camera = sqlx::query!(
        "SELECT cameras.site_id, cameras.is_online, orgs.plan_status
         FROM cameras
         JOIN sites ON sites.id = cameras.site_id
         JOIN orgs ON orgs.id = sites.org_id
         WHERE cameras.id = ? AND cameras.removed_at IS NULL",
        grant.camera_id
    )
    .fetch_optional(state.database.reader())
    .await?
    .ok_or_else(|| ApiError::not_found("camera"))?;
    match grant.viewer {
        Viewer::User(session_id) => authorize_user(state, session_id, grant.scope).await?,
        Viewer::Operator { .. } => operator::require_video_access(state, camera.site_id).await?,
    }
    camera.plan_status.require_unlocked()?;
    Ok(MediaAccess {
        playback: state
            .video
            .playbacks
            .extend_playback(grant, state.now())
            .await?,
        source: VideoSource {
            site_id: camera.site_id,
            camera_id: grant.camera_id,
        },
        is_camera_online: camera.is_online,
    })
}

async fn authorize_user(
    state: &AppState,
    session_id: SessionId,
    scope: MediaScope,
) -> ApiResult<()> {
    let user = authenticate_session(state.database.reader(), session_id).await;
    let user = user.map_err(|error| match error.code {
        ErrorCode::Unauthenticated => create_expired_url_error(),
        _ => error,
    })?;
    match scope {
        MediaScope::Export(_) => user.require_owner(),
        MediaScope::Live(_) | MediaScope::Recording | MediaScope::Previews => Ok(()),
    }
}
