use std::time::Duration;

use sqlx::{SqliteConnection, SqliteExecutor};
use yardlight_protocol::{OrgId, Timestamp, define_id};

use crate::activity::{Activity, ActivityAction};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::orgs::{EmailAddress, PlanStatus, Role, UserId};
use crate::state::AppState;
use crate::token::{generate_token, hash_token};

/// `last_used_at` is written at most this often, so that most requests need no write.
const LAST_USE_RESOLUTION: Duration = Duration::from_mins(5);

/// A phone that only receives alerts makes no request, so a session with a push token is exempt.
const MAX_IDLE_DURATION: Duration = Duration::from_hours(90 * 24);

define_id!(SessionId);

/// The user behind a valid session.
#[derive(Clone, Debug)]
pub struct CurrentUser {
    pub id: UserId,
    pub email: EmailAddress,
    pub role: Role,
    pub org_id: OrgId,
    pub org_name: String,
    pub plan_status: PlanStatus,
    pub session_id: SessionId,
}

impl CurrentUser {
    pub fn require_owner(&self) -> ApiResult<()> {
        if self.role != Role::Owner {
            return Err(ApiError::new(
                ErrorCode::Forbidden,
                "Only an owner can do this.",
            ));
        }
        Ok(())
    }
}

/// Signs the user in, and returns the new session's user and bearer token.
pub async fn create_session(
    connection: &mut SqliteConnection,
    user_id: UserId,
    device_name: Option<&str>,
    now: Timestamp,
) -> ApiResult<(CurrentUser, String)> {
    let session_id = SessionId::generate();
    let token = generate_token();
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, token_hash, device_name, created_at, last_used_at)
         VALUES (?1, ?2, ?3, ?4, ?5, ?5)",
        session_id,
        user_id,
        hash_token(&token),
        device_name,
        now
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE users SET first_signed_in_at = ? WHERE id = ? AND first_signed_in_at IS NULL",
        now,
        user_id
    )
    .execute(&mut *connection)
    .await?;
    let user = authenticate_session(&mut *connection, session_id).await?;
    Activity::from_user(&user, ActivityAction::SignedIn)
        .insert(connection, now)
        .await?;
    Ok((user, token))
}

/// Fails with 401 unless `token` belongs to a valid session, whose last use it then records.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let session = sqlx::query!(
        "SELECT id, last_used_at FROM sessions WHERE token_hash = ?",
        hash_token(token)
    )
    .fetch_optional(state.database.reader())
    .await?
    .ok_or_else(create_unauthenticated_error)?;
    let now = state.now();
    let idle_duration = now.duration_since(session.last_used_at);
    if idle_duration >= MAX_IDLE_DURATION {
        delete_expired_sessions(state.clone()).await?;
    }
    if idle_duration >= LAST_USE_RESOLUTION {
        sqlx::query!(
            "UPDATE sessions SET last_used_at = ? WHERE id = ?",
            now,
            session.id
        )
        .execute(&state.database.writer)
        .await?;
    }
    authenticate_session(state.database.reader(), session.id).await
}

/// Fails with 401 if the session has ended. Sockets and media URLs call it to end with their session.
pub async fn authenticate_session(
    executor: impl SqliteExecutor<'_>,
    session_id: SessionId,
) -> ApiResult<CurrentUser> {
    sqlx::query_as!(
        CurrentUser,
        "SELECT users.id, users.email, users.role, users.org_id, orgs.name AS org_name,
                orgs.plan_status, sessions.id AS session_id
         FROM sessions
         JOIN users ON users.id = sessions.user_id
         JOIN orgs ON orgs.id = users.org_id
         WHERE sessions.id = ? AND users.removed_at IS NULL",
        session_id
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(create_unauthenticated_error)
}

pub async fn delete_expired_sessions(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions
         WHERE last_used_at <= ? AND id NOT IN (SELECT session_id FROM push_devices)",
        state.now() - MAX_IDLE_DURATION
    )
    .execute(&state.database.writer)
    .await?;
    Ok(())
}

fn create_unauthenticated_error() -> ApiError {
    ApiError::new(ErrorCode::Unauthenticated, "Sign in to continue.")
}
