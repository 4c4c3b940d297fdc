use std::time::Duration;

use apalis::prelude::{
    AbortError, Attempt, BackendExt, BoxDynError, Monitor, Strategy, TaskId, WorkerBuilder,
    WorkerBuilderExt,
};
use apalis_sqlite::SqliteStorage;
use futures_util::future::BoxFuture;
use serde_json::Value;
use tokio::runtime::Handle;
use tokio::task::JoinHandle;
use tokio_stream::wrappers::WatchStream;
use uuid::Uuid;

use super::storage::{postpone_job, requeue_orphaned_jobs};
use super::{Job, JobError, JobResult};
use crate::state::AppState;

/// Finds delayed jobs, and jobs that another process enqueued.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
const RESTART_DELAY: Duration = Duration::from_secs(1);

/// Runs the jobs of one queue.
#[derive(Clone, Copy)]
pub struct JobWorker {
    pub queue: &'static str,
    concurrency: usize,
    max_retry_delay: Duration,
    /// Takes untyped JSON, because a payload that apalis fails to decode ends its worker.
    handler: fn(Value, AppState) -> BoxFuture<'static, JobResult>,
}

impl JobWorker {
    pub fn new<J: Job>() -> Self {
        Self {
            queue: J::QUEUE,
            concurrency: J::CONCURRENCY,
            max_retry_delay: J::MAX_RETRY_DELAY,
            handler: |payload, state| {
                Box::pin(async move {
                    let job: J = serde_json::from_value(payload)
                        .map_err(|error| JobError::Abort(error.into()))?;
                    job.run(state).await
                })
            },
        }
    }

    /// Runs until shutdown. A database error ends an apalis worker, so this restarts it.
    pub async fn run(self, state: AppState) {
        while !state.shutdown.is_cancelled() {
            let poll_queue = |state| self.poll_queue(state, Handle::current());
            if let Err(error) = state.run_on_write_thread(poll_queue).await {
                tracing::error!(queue = self.queue, "worker failed: {error:#}");
                tokio::time::sleep(RESTART_DELAY).await;
            }
        }
    }

    /// The jobs themselves run on `job_runtime`.
    async fn poll_queue(self, state: AppState, job_runtime: Handle) -> anyhow::Result<()> {
        requeue_orphaned_jobs(&state.database.writer, self.queue).await?;
        let shutdown = state.shutdown.clone();
        let monitor = Monitor::new().register(move |_| {
            let signals = state.database.job_signals.subscribe(self.queue);
            let strategy = Strategy::new()
                .stream(WatchStream::new(signals))
                .interval(POLL_INTERVAL);
            // A fetched job already belongs to this worker. Marking it as running too would take
            // another transaction, which reads every pending job of every queue.
            let config = apalis_sqlite::Config::default()
                .queue(self.queue)
                .batch_size(self.concurrency)
                .lock_tasks(false);
            let backend = SqliteStorage::<Value>::new(&state.database.writer)
                .with_config(config)
                .poll_with_strategy(strategy);
            let (state, job_runtime) = (state.clone(), job_runtime.clone());
            // apalis refuses a worker name that it has seen in the last 30 s.
            WorkerBuilder::new(format!("{}-{}", self.queue, Uuid::new_v4()))
                .backend(backend)
                .concurrency(self.concurrency)
                .build(move |payload: Value, id: TaskId, attempt: Attempt| {
                    // A task turns a panic into an error, which would otherwise end the worker.
                    let task = job_runtime.spawn((self.handler)(payload, state.clone()));
                    self.finish_attempt(state.clone(), task, id, attempt.current())
                })
        });
        let shutdown_signal = async move {
            shutdown.cancelled().await;
            Ok(())
        };
        // Without a terminator, `run_with_signal` keeps waiting for the signal after its worker ends.
        let monitor = monitor.with_terminator(std::future::pending());
        Ok(monitor.run_with_signal(shutdown_signal).await?)
    }

    async fn finish_attempt(
        self,
        state: AppState,
        task: JoinHandle<JobResult>,
        id: TaskId,
        attempt_number: usize,
    ) -> Result<(), BoxDynError> {
        let outcome = task.await.unwrap_or_else(|panic| Err(panic.into()));
        if outcome.is_err() {
            state.metrics.record_job_failure(self.queue);
        }
        let (delay, error) = match outcome {
            Ok(()) => return Ok(()),
            Err(JobError::Retry(error)) => (self.compute_backoff(attempt_number), error),
            Err(JobError::RetryAfter(delay, error)) => (delay, error),
            Err(JobError::Abort(error)) => {
                tracing::error!(queue = self.queue, %id, "job aborted: {error:#}");
                return Err(AbortError::new(error).into());
            }
        };
        tracing::warn!(queue = self.queue, %id, attempt_number, ?delay, "job failed: {error:#}");
        postpone_job(&state.database.writer, &id, delay).await?;
        Err(error.into())
    }

    fn compute_backoff(self, attempt_number: usize) -> Duration {
        let exponent = u32::try_from(attempt_number.saturating_sub(1)).unwrap_or(u32::MAX);
        Duration::from_secs(2_u64.saturating_pow(exponent)).min(self.max_retry_delay)
    }
}
