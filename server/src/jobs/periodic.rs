use std::time::Duration;

use futures_util::FutureExt;
use futures_util::future::BoxFuture;

use crate::state::AppState;

/// A function that runs at startup and then after each interval. It keeps no state of its own,
/// so a failed or missed run is made up by the next one.
pub struct PeriodicTask {
    name: &'static str,
    interval: Duration,
    handler: Box<dyn Fn(AppState) -> BoxFuture<'static, anyhow::Result<()>> + Send>,
}

impl PeriodicTask {
    pub fn new<F>(
        name: &'static str,
        interval: Duration,
        handler: impl Fn(AppState) -> F + Send + 'static,
    ) -> Self
    where
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        Self {
            name,
            interval,
            handler: Box::new(move |state| handler(state).boxed()),
        }
    }

    /// Runs until shutdown.
    pub async fn run(self, state: AppState) {
        while !state.shutdown.is_cancelled() {
            let outcome = tokio::spawn((self.handler)(state.clone())).await;
            if let Err(error) = outcome.unwrap_or_else(|panic| Err(panic.into())) {
                tracing::error!(task = self.name, "periodic task failed: {error:#}");
            }
            state
                .shutdown
                .run_until_cancelled(tokio::time::sleep(self.interval))
                .await;
        }
    }
}
