use sqlx::{SqliteConnection, SqliteExecutor};
use yardlight_protocol::{OrgId, Timestamp};

use super::{EmailAddress, PlanStatus, Role, UserId};
use crate::error::{ApiError, ApiResult, ErrorCode};

pub struct NewOrg {
    pub name: String,
    pub owner_email: EmailAddress,
    pub plan_status: PlanStatus,
    pub plan_renews_at: Timestamp,
    pub monitoring_addon: bool,
}

/// Creates the org and its first owner.
pub async fn create_org(
    connection: &mut SqliteConnection,
    org: &NewOrg,
    now: Timestamp,
) -> ApiResult<OrgId> {
    let org_id = OrgId::generate();
    sqlx::query!(
        "INSERT INTO orgs (id, name, plan_status, plan_renews_at, monitoring_addon, created_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        org_id,
        org.name,
        org.plan_status,
        org.plan_renews_at,
        org.monitoring_addon,
        now
    )
    .execute(&mut *connection)
    .await?;
    create_user(connection, org_id, &org.owner_email, Role::Owner, now).await?;
    Ok(org_id)
}

/// Fails with 409 if `email` already belongs to a user of any org.
pub async fn create_user(
    connection: &mut SqliteConnection,
    org_id: OrgId,
    email: &EmailAddress,
    role: Role,
    now: Timestamp,
) -> ApiResult<UserId> {
    if find_user_by_email(&mut *connection, email).await?.is_some() {
        let message = format!("{email} already has a Yardlight account.");
        return Err(ApiError::new(ErrorCode::Conflict, message).with_field("email"));
    }
    let user_id = UserId::generate();
    sqlx::query!(
        "INSERT INTO users (id, org_id, email, role, created_at) VALUES (?, ?, ?, ?, ?)",
        user_id,
        org_id,
        email,
        role,
        now
    )
    .execute(connection)
    .await?;
    Ok(user_id)
}

pub async fn find_user_by_email(
    executor: impl SqliteExecutor<'_>,
    email: &EmailAddress,
) -> sqlx::Result<Option<UserId>> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = ? AND removed_at IS NULL",
        email
    )
    .fetch_optional(executor)
    .await
}
