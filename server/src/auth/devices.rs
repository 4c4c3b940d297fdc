//! A user's sessions, which the app shows as signed-in devices.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use yardlight_protocol::Timestamp;

use super::{CurrentUser, SessionId};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Member, Path, SignedIn};
use crate::state::AppState;

const MAX_LISTED_SESSION_COUNT: i64 = 100;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_sessions, end_all_sessions))
        .routes(routes!(end_session))
        .routes(routes!(sign_out))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Session {
    id: SessionId,
    #[schema(required)]
    device_name: Option<String>,
    /// Up to five minutes behind.
    last_used_at: Timestamp,
    is_current: bool,
    can_receive_alerts: bool,
}

/// List the user's sessions: the current one, then the 99 that were used last
#[utoipa::path(get, path = "/sessions", tag = "auth", responses((status = OK, body = Vec<Session>)))]
async fn list_sessions(
    State(state): State<AppState>,
    Member(user): Member,
) -> ApiResult<Json<Vec<Session>>> {
    let sessions = sqlx::query_as!(
        Session,
        r#"SELECT id, device_name, last_used_at, id = ?1 AS "is_current!: bool",
                  id IN (SELECT session_id FROM push_devices) AS "can_receive_alerts!: bool"
           FROM sessions WHERE user_id = ?2 ORDER BY id = ?1 DESC, last_used_at DESC LIMIT ?3"#,
        user.session_id,
        user.id,
        MAX_LISTED_SESSION_COUNT
    )
    .fetch_all(state.database.reader())
    .await?;
    Ok(Json(sessions))
}

/// End all of the user's sessions, the current one included
#[utoipa::path(delete, path = "/sessions", tag = "auth", responses((status = NO_CONTENT)))]
async fn end_all_sessions(
    State(state): State<AppState>,
    SignedIn(user): SignedIn,
) -> ApiResult<StatusCode> {
    delete_sessions(&state, &user, None).await
}

/// End one of the user's sessions
#[utoipa::path(
    delete, path = "/sessions/{sessionId}", tag = "auth", params(("sessionId" = SessionId, Path)),
    responses((status = NO_CONTENT))
)]
async fn end_session(
    State(state): State<AppState>,
    SignedIn(user): SignedIn,
    Path(session_id): Path<SessionId>,
) -> ApiResult<StatusCode> {
    delete_sessions(&state, &user, Some(session_id)).await
}

/// End the current session
#[utoipa::path(post, path = "/auth/sign-out", tag = "auth", responses((status = NO_CONTENT)))]
async fn sign_out(
    State(state): State<AppState>,
    SignedIn(user): SignedIn,
) -> ApiResult<StatusCode> {
    delete_sessions(&state, &user, Some(user.session_id)).await
}

/// Deletes the user's session `session_id`, or all of them for `None`.
async fn delete_sessions(
    state: &AppState,
    user: &CurrentUser,
    session_id: Option<SessionId>,
) -> ApiResult<StatusCode> {
    let mut transaction = state.database.begin().await?;
    let deletion = sqlx::query!(
        "DELETE FROM sessions WHERE user_id = ?1 AND (?2 IS NULL OR id = ?2)",
        user.id,
        session_id
    )
    .execute(&mut *transaction)
    .await?;
    if deletion.rows_affected() == 0 {
        return Err(ApiError::not_found("device"));
    }
    transaction.revalidate_sockets(user.org_id);
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
