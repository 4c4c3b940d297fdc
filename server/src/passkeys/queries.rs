use serde::Serialize;
use sqlx::types::Json;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use webauthn_rs::prelude::{CredentialID, Passkey};
use yardlight_protocol::Timestamp;

use super::PasskeyId;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::orgs::UserId;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeySummary {
    id: PasskeyId,
    /// The device on which the passkey was created.
    name: String,
    created_at: Timestamp,
    #[schema(required)]
    last_used_at: Option<Timestamp>,
}

pub async fn list_summaries(
    executor: impl SqliteExecutor<'_>,
    user_id: UserId,
) -> sqlx::Result<Vec<PasskeySummary>> {
    sqlx::query_as!(
        PasskeySummary,
        "SELECT id, name, created_at, last_used_at FROM passkeys WHERE user_id = ? ORDER BY id",
        user_id
    )
    .fetch_all(executor)
    .await
}

pub async fn list_credential_ids(
    executor: impl SqliteExecutor<'_>,
    user_id: UserId,
) -> sqlx::Result<Vec<CredentialID>> {
    sqlx::query_scalar!(
        "SELECT credential_id FROM passkeys WHERE user_id = ?",
        user_id
    )
    .fetch_all(executor)
    .await
}

/// Fails with 409 if any account already has the credential.
pub async fn insert_passkey(
    connection: &mut SqliteConnection,
    user_id: UserId,
    passkey: &Passkey,
    name: &str,
    now: Timestamp,
) -> ApiResult<()> {
    let insertion = sqlx::query!(
        "INSERT INTO passkeys (id, user_id, credential_id, credential, name, created_at)
         VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (credential_id) DO NOTHING",
        PasskeyId::generate(),
        user_id,
        passkey.cred_id(),
        Json(passkey),
        name,
        now
    )
    .execute(connection)
    .await?;
    if insertion.rows_affected() == 0 {
        return Err(ApiError::new(
            ErrorCode::Conflict,
            "This passkey is already registered.",
        ));
    }
    Ok(())
}

pub async fn delete_passkey(
    connection: &mut SqliteConnection,
    user_id: UserId,
    passkey_id: PasskeyId,
) -> ApiResult<()> {
    let deletion = sqlx::query!(
        "DELETE FROM passkeys WHERE id = ? AND user_id = ?",
        passkey_id,
        user_id
    )
    .execute(connection)
    .await?;
    if deletion.rows_affected() == 0 {
        return Err(ApiError::not_found("passkey"));
    }
    Ok(())
}
