//! Durable background jobs on apalis, and tasks that run at a fixed interval.

mod periodic;
mod signals;
mod storage;
mod worker;

use std::time::Duration;

use serde::Serialize;
use serde::de::DeserializeOwned;

pub use periodic::PeriodicTask;
pub(crate) use signals::JobSignals;
pub(crate) use storage::{
    count_waiting_jobs, delete_finished_jobs, has_recent_heartbeat, insert_job, migrate_job_tables,
};
pub use worker::JobWorker;

use crate::state::AppState;

/// A job's payload and its handler. A job can run again after a crash, so `run` is idempotent.
/// The payload is stored, so it holds no secret.
pub trait Job: Serialize + DeserializeOwned + Send + Sync + 'static {
    /// Stored with each job: a renamed queue needs a migration.
    const QUEUE: &'static str;
    const CONCURRENCY: usize = 8;
    /// About one day at the default `MAX_RETRY_DELAY`.
    const MAX_ATTEMPTS: usize = 1500;
    /// The retry delay starts at 1 s and doubles up to this value.
    const MAX_RETRY_DELAY: Duration = Duration::from_secs(60);

    /// Among due jobs of one queue, a higher value runs first.
    fn get_priority(&self) -> usize {
        0
    }

    fn run(self, state: AppState) -> impl Future<Output = JobResult> + Send;
}

pub type JobResult = Result<(), JobError>;

#[derive(Debug)]
pub enum JobError {
    /// Run again with exponential backoff. `?` converts every error to this variant.
    Retry(anyhow::Error),
    /// Run again after the delay, such as that of a `Retry-After` header.
    RetryAfter(Duration, anyhow::Error),
    /// Do not run again.
    Abort(anyhow::Error),
}

impl<E: Into<anyhow::Error>> From<E> for JobError {
    fn from(error: E) -> Self {
        Self::Retry(error.into())
    }
}
