//! Storage of exceptions. An override is an exception that starts at the moment of its creation.

use sqlx::SqliteConnection;
use yardlight_protocol::{SiteId, Timestamp, define_id};

use super::ExceptionPeriod;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::sites::{Site, SiteTimeZone};

const MAX_UPCOMING_EXCEPTION_COUNT: i64 = 100;
/// Ended exceptions still apply to events that a gateway reports late, and to the rule preview.
const MAX_ENDED_EXCEPTION_COUNT: i64 = 100;

define_id!(ArmingExceptionId);

pub struct Exception {
    pub id: ArmingExceptionId,
    pub period: ExceptionPeriod,
    pub is_override: bool,
    pub note: String,
}

/// Returns the exceptions in creation order, ended ones included.
pub async fn list_exceptions(
    connection: &mut SqliteConnection,
    site_id: SiteId,
) -> sqlx::Result<Vec<Exception>> {
    sqlx::query!(
        "SELECT id, starts_at, ends_at, armed, is_business_closed, is_override, note
         FROM arming_exceptions WHERE site_id = ? ORDER BY creation_order",
        site_id
    )
    .map(|row| Exception {
        id: row.id,
        period: ExceptionPeriod {
            starts_at: row.starts_at,
            ends_at: row.ends_at,
            armed: row.armed,
            is_business_closed: row.is_business_closed,
        },
        is_override: row.is_override,
        note: row.note,
    })
    .fetch_all(connection)
    .await
}

pub async fn insert_exception(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    exception: &Exception,
    now: Timestamp,
) -> sqlx::Result<()> {
    delete_oldest_exceptions(connection, site_id, now).await?;
    sqlx::query!(
        "INSERT INTO arming_exceptions
             (id, site_id, starts_at, ends_at, armed, is_business_closed, is_override, note)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)",
        exception.id,
        site_id,
        exception.period.starts_at,
        exception.period.ends_at,
        exception.period.armed,
        exception.period.is_business_closed,
        exception.is_override,
        exception.note
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps the exception's position in the creation order.
pub async fn update_exception(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    exception: &Exception,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "UPDATE arming_exceptions
         SET starts_at = ?, ends_at = ?, armed = ?, is_business_closed = ?, is_override = ?, note = ?
         WHERE id = ? AND site_id = ?",
        exception.period.starts_at,
        exception.period.ends_at,
        exception.period.armed,
        exception.period.is_business_closed,
        exception.is_override,
        exception.note,
        exception.id,
        site_id
    )
    .execute(connection)
    .await?;
    require_affected_row(result.rows_affected())
}

pub async fn delete_exception(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    exception_id: ArmingExceptionId,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "DELETE FROM arming_exceptions WHERE id = ? AND site_id = ?",
        exception_id,
        site_id
    )
    .execute(connection)
    .await?;
    require_affected_row(result.rows_affected())
}

/// Shortens the running override instead of deleting it, because it applies to earlier events.
pub async fn end_override(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE arming_exceptions SET ends_at = ?1 WHERE site_id = ?2 AND is_override AND ends_at > ?1",
        now,
        site_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails with 422 if the site has too many exceptions that have not ended. Call it after a write.
pub async fn check_exception_count(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    now: Timestamp,
) -> ApiResult<()> {
    let upcoming_count = sqlx::query_scalar!(
        "SELECT count(*) FROM arming_exceptions WHERE site_id = ? AND ends_at > ? AND NOT is_override",
        site_id,
        now
    )
    .fetch_one(connection)
    .await?;
    if upcoming_count > MAX_UPCOMING_EXCEPTION_COUNT {
        let message = format!(
            "A site can have {MAX_UPCOMING_EXCEPTION_COUNT} upcoming exceptions. Delete one first."
        );
        return Err(ApiError::new(ErrorCode::ValidationFailed, message));
    }
    Ok(())
}

/// Keeps the dates and wall times of the site's exceptions when its zone changes to
/// `new_time_zone`. An override keeps its duration instead.
pub async fn move_exceptions_to_time_zone(
    connection: &mut SqliteConnection,
    site: &Site,
    new_time_zone: &SiteTimeZone,
) -> ApiResult<()> {
    let move_instant =
        |at: Timestamp| new_time_zone.find_first_instant(at.to_zoned(&site.time_zone).datetime());
    for mut exception in list_exceptions(connection, site.id).await? {
        if !exception.is_override {
            exception.period.starts_at = move_instant(exception.period.starts_at)?;
            exception.period.ends_at = move_instant(exception.period.ends_at)?;
            update_exception(connection, site.id, &exception).await?;
        }
    }
    Ok(())
}

async fn delete_oldest_exceptions(
    connection: &mut SqliteConnection,
    site_id: SiteId,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM arming_exceptions WHERE id IN (
             SELECT id FROM arming_exceptions WHERE site_id = ? AND ends_at <= ?
             ORDER BY ends_at DESC LIMIT -1 OFFSET ?
         )",
        site_id,
        now,
        MAX_ENDED_EXCEPTION_COUNT
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn require_affected_row(row_count: u64) -> ApiResult<()> {
    if row_count == 0 {
        return Err(ApiError::not_found("exception"));
    }
    Ok(())
}
