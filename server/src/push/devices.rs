//! The phones that receive pushes: at most one per session.

use serde::Deserialize;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use yardlight_protocol::Timestamp;

use crate::auth::SessionId;
use crate::orgs::UserId;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum PushPlatform {
    Android,
    Ios,
}

pub struct PushDevice {
    pub session_id: SessionId,
    pub platform: PushPlatform,
    pub token: String,
    pub registered_at: Timestamp,
}

/// Takes the token from any other session, so that a phone gets only its present user's pushes.
pub async fn register_device(
    connection: &mut SqliteConnection,
    device: &PushDevice,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_devices WHERE token = ? AND session_id <> ?",
        device.token,
        device.session_id
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO push_devices (session_id, platform, token, registered_at) VALUES (?1, ?2, ?3, ?4)
         ON CONFLICT (session_id) DO UPDATE SET platform = ?2, token = ?3, registered_at = ?4",
        device.session_id,
        device.platform,
        device.token,
        device.registered_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn find_device(
    executor: impl SqliteExecutor<'_>,
    session_id: SessionId,
) -> sqlx::Result<Option<PushDevice>> {
    sqlx::query_as!(
        PushDevice,
        "SELECT session_id, platform, token, registered_at FROM push_devices WHERE session_id = ?",
        session_id
    )
    .fetch_optional(executor)
    .await
}

pub async fn delete_device(
    executor: impl SqliteExecutor<'_>,
    session_id: SessionId,
) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM push_devices WHERE session_id = ?", session_id)
        .execute(executor)
        .await?;
    Ok(())
}

/// Keeps a token that its phone registered again after `unregistered_at`.
pub async fn delete_dead_token(
    executor: impl SqliteExecutor<'_>,
    token: &str,
    unregistered_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM push_devices WHERE token = ? AND registered_at <= ?",
        token,
        unregistered_at
    )
    .execute(executor)
    .await?;
    Ok(())
}

pub async fn find_newest_push_token(
    executor: impl SqliteExecutor<'_>,
    user_id: UserId,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT token FROM push_devices JOIN sessions ON sessions.id = session_id
         WHERE user_id = ? ORDER BY registered_at DESC LIMIT 1",
        user_id
    )
    .fetch_optional(executor)
    .await
}
