use serde::{Deserialize, Serialize};

use crate::jobs::{Job, JobResult};
use crate::state::AppState;

/// Deletes objects that no row names any more.
#[derive(Serialize, Deserialize)]
pub struct DeleteObjects {
    pub keys: Vec<String>,
}

impl Job for DeleteObjects {
    const QUEUE: &'static str = "delete_objects";
    const CONCURRENCY: usize = 16;
    /// About a month, since video that is not deleted breaks the 90-day promise.
    const MAX_ATTEMPTS: usize = 45_000;

    async fn run(self, state: AppState) -> JobResult {
        Ok(state.storage.delete_objects(self.keys).await?)
    }
}
