use serde::Serialize;
use sqlx::{SqliteConnection, SqliteExecutor};
use utoipa::ToSchema;
use yardlight_protocol::{OrgId, Timestamp};

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::orgs::{EmailAddress, Role, UserId};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffMember {
    pub id: UserId,
    pub email: EmailAddress,
    pub role: Role,
    pub invited_at: Timestamp,
    /// False until the first sign-in.
    pub has_joined: bool,
    /// Whether a signed-in device of this user has a push token.
    pub can_receive_alerts: bool,
}

pub async fn list_members(
    executor: impl SqliteExecutor<'_>,
    org_id: OrgId,
) -> sqlx::Result<Vec<StaffMember>> {
    sqlx::query_as!(
        StaffMember,
        r#"SELECT id, email, role, created_at AS invited_at,
                  first_signed_in_at IS NOT NULL AS "has_joined!: bool",
                  EXISTS (SELECT 1 FROM sessions JOIN push_devices ON session_id = sessions.id
                          WHERE user_id = users.id) AS "can_receive_alerts!: bool"
           FROM users WHERE org_id = ? AND removed_at IS NULL ORDER BY email"#,
        org_id
    )
    .fetch_all(executor)
    .await
}

pub async fn get_member(
    connection: &mut SqliteConnection,
    org_id: OrgId,
    user_id: UserId,
) -> ApiResult<StaffMember> {
    let members = list_members(connection, org_id).await?;
    let member = members.into_iter().find(|member| member.id == user_id);
    member.ok_or_else(|| ApiError::not_found("person"))
}

pub async fn update_role(
    connection: &mut SqliteConnection,
    user_id: UserId,
    role: Role,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET role = ? WHERE id = ?", role, user_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Push registrations and media URLs end with the sessions.
pub async fn remove_user(
    connection: &mut SqliteConnection,
    user_id: UserId,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE users SET removed_at = ? WHERE id = ?", now, user_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM passkeys WHERE user_id = ?", user_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!("DELETE FROM sessions WHERE user_id = ?", user_id)
        .execute(connection)
        .await?;
    Ok(())
}

/// Fails with 409 if the transaction's changes leave the org without an owner who has signed in.
/// An invited owner does not count, because the address may be mistyped.
pub async fn require_remaining_owner(
    connection: &mut SqliteConnection,
    org_id: OrgId,
) -> ApiResult<()> {
    let members = list_members(connection, org_id).await?;
    if members
        .iter()
        .any(|member| member.role == Role::Owner && member.has_joined)
    {
        return Ok(());
    }
    let message = "Your business needs an owner. First make someone who has signed in an owner.";
    Err(ApiError::new(ErrorCode::Conflict, message))
}
