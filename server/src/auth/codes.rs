//! One-time sign-in codes and the lock after repeated failures.

use std::time::Duration;

use sqlx::SqliteConnection;
use yardlight_protocol::Timestamp;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::orgs::EmailAddress;
use crate::token::hash_token;

pub const CODE_LIFETIME: Duration = Duration::from_mins(10);
const MAX_FAILURE_COUNT: i64 = 5;
const LOCK_DURATION: Duration = Duration::from_mins(15);

/// Replaces the address's code with a new one and returns it. The failure count is kept.
pub async fn issue_code(
    connection: &mut SqliteConnection,
    email: &EmailAddress,
    now: Timestamp,
) -> sqlx::Result<String> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hash, expires_at, updated_at)
         VALUES (?1, ?2, ?3, ?4)
         ON CONFLICT (email) DO UPDATE SET code_hash = ?2, expires_at = ?3, updated_at = ?4",
        email,
        hash_code(email, &code),
        now + CODE_LIFETIME,
        now
    )
    .execute(connection)
    .await?;
    Ok(code)
}

/// Returns whether `code` is the address's unexpired code. A match consumes the code, and a
/// mismatch counts toward the lock, so the caller commits in both cases.
pub async fn redeem_code(
    connection: &mut SqliteConnection,
    email: &EmailAddress,
    code: &str,
    now: Timestamp,
) -> sqlx::Result<bool> {
    let deletion = sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email = ? AND code_hash = ? AND expires_at > ?",
        email,
        hash_code(email, code),
        now
    )
    .execute(&mut *connection)
    .await?;
    let is_match = deletion.rows_affected() == 1;
    if !is_match {
        record_failure(connection, email, now).await?;
    }
    Ok(is_match)
}

/// Fails with 429 while the address is locked.
pub async fn check_lock(
    connection: &mut SqliteConnection,
    email: &EmailAddress,
    now: Timestamp,
) -> ApiResult<()> {
    let locked_until = sqlx::query_scalar!(
        "SELECT locked_until FROM sign_in_codes WHERE email = ? AND locked_until > ?",
        email,
        now
    )
    .fetch_optional(connection)
    .await?;
    let Some(locked_until) = locked_until.flatten() else {
        return Ok(());
    };
    let remaining = locked_until.duration_since(now);
    let minute_count = remaining.as_secs().div_ceil(60).max(1);
    let message = format!("Too many wrong codes. Try again in {minute_count} min.");
    Err(ApiError::new(ErrorCode::SignInLocked, message).with_retry_after(remaining))
}

async fn record_failure(
    connection: &mut SqliteConnection,
    email: &EmailAddress,
    now: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, failure_count, updated_at) VALUES (?1, 1, ?2)
         ON CONFLICT (email) DO UPDATE SET failure_count = failure_count + 1, updated_at = ?2",
        email,
        now
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE sign_in_codes SET code_hash = NULL, failure_count = 0, locked_until = ?
         WHERE email = ? AND failure_count >= ?",
        now + LOCK_DURATION,
        email,
        MAX_FAILURE_COUNT
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ignores the spaces and hyphens with which a code is often pasted.
fn hash_code(email: &EmailAddress, code: &str) -> String {
    let digits: String = code.chars().filter(char::is_ascii_alphanumeric).collect();
    hash_token(&format!("{email}:{digits}"))
}
