use std::time::Duration;

use serde::{Deserialize, Serialize};
use yardlight_protocol::Timestamp;

use super::codes::{CODE_LIFETIME, check_lock, issue_code};
use crate::clients::mail::Email;
use crate::jobs::{Job, JobError, JobResult};
use crate::orgs::{EmailAddress, find_user_by_email};
use crate::state::AppState;

/// An address's failure count is forgotten after this time without a request or an attempt.
const FAILURE_RETENTION: Duration = Duration::from_hours(24);

/// Generates the code in the job, so that no stored payload holds it. Unknown addresses get a job
/// too, so that the request takes the same time for them.
#[derive(Serialize, Deserialize)]
pub struct SendSignInCode {
    pub email: EmailAddress,
    pub requested_at: Timestamp,
}

impl Job for SendSignInCode {
    const QUEUE: &'static str = "send_sign_in_code";
    const MAX_RETRY_DELAY: Duration = Duration::from_secs(15);

    async fn run(self, state: AppState) -> JobResult {
        let now = state.now();
        let user_id = find_user_by_email(state.database.reader(), &self.email).await?;
        if user_id.is_none() || now > self.requested_at + CODE_LIFETIME {
            return Ok(());
        }

        let mut transaction = state.database.begin().await?;
        check_lock(&mut transaction, &self.email, now)
            .await
            .map_err(|error| JobError::Abort(error.into()))?;
        let code = issue_code(&mut transaction, &self.email, now).await?;
        let expiry = ExpireSignInCode {
            email: self.email.clone(),
        };
        transaction.schedule_job(&expiry, CODE_LIFETIME).await?;
        transaction.commit().await?;

        Ok(state
            .mailer
            .send_email(&self.email, &compose_code_email(code))
            .await?)
    }
}

fn compose_code_email(code: String) -> Email {
    let minute_count = CODE_LIFETIME.as_secs() / 60;
    Email {
        subject: format!("{code} is your Yardlight sign-in code"),
        heading: "Your sign-in code".to_owned(),
        code: Some(code),
        paragraphs: vec![
            format!("Enter it in the Yardlight app within {minute_count} minutes. It works once."),
            "If you did not ask for a code, you can ignore this e-mail.".to_owned(),
        ],
    }
}

/// Erases the hash of a code that was not used.
#[derive(Serialize, Deserialize)]
pub struct ExpireSignInCode {
    email: EmailAddress,
}

impl Job for ExpireSignInCode {
    const QUEUE: &'static str = "expire_sign_in_code";

    async fn run(self, state: AppState) -> JobResult {
        sqlx::query!(
            "UPDATE sign_in_codes SET code_hash = NULL WHERE email = ? AND expires_at <= ?",
            self.email,
            state.now()
        )
        .execute(&state.database.writer)
        .await?;
        Ok(())
    }
}

pub async fn delete_stale_sign_in_codes(state: AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE updated_at < ?",
        state.now() - FAILURE_RETENTION
    )
    .execute(&state.database.writer)
    .await?;
    Ok(())
}
