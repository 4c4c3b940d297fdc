use std::path::PathBuf;
use std::time::Duration;

use serde::{Deserialize, Serialize};
use yardlight_server::jobs::{Job, JobResult, JobWorker};
use yardlight_server::state::AppState;

use crate::support::{TestApp, wait_until};

#[derive(Clone, Copy, Serialize, Deserialize)]
enum FirstAttempt {
    Succeeds,
    Fails,
    Panics,
    Hangs,
}

/// Counts its attempts as the length of a file. Every attempt after the first succeeds.
#[derive(Serialize, Deserialize)]
struct CountingJob {
    counter_path: PathBuf,
    first_attempt: FirstAttempt,
}

impl CountingJob {
    fn new(app: &TestApp, first_attempt: FirstAttempt) -> Self {
        Self {
            counter_path: app.directory.path().join("attempts"),
            first_attempt,
        }
    }

    fn count_attempts(&self) -> usize {
        std::fs::read(&self.counter_path).map_or(0, |content| content.len())
    }

    async fn commit(&self, app: &TestApp, delay: Duration) {
        let mut transaction = app.state.database.begin().await.unwrap();
        transaction.schedule_job(self, delay).await.unwrap();
        transaction.commit().await.unwrap();
    }

    async fn assert_reaches_attempt(&self, expected_count: usize) {
        let description = format!("attempt {expected_count}");
        wait_until(&description, async || {
            self.count_attempts() == expected_count
        })
        .await;
    }
}

impl Job for CountingJob {
    const QUEUE: &'static str = "counting";

    async fn run(self, _: AppState) -> JobResult {
        let attempt_number = self.count_attempts() + 1;
        std::fs::write(&self.counter_path, vec![0; attempt_number])?;
        match (attempt_number, self.first_attempt) {
            (1, FirstAttempt::Fails) => Err(anyhow::anyhow!("first attempt").into()),
            (1, FirstAttempt::Panics) => panic!("first attempt"),
            (1, FirstAttempt::Hangs) => std::future::pending().await,
            _ => Ok(()),
        }
    }
}

fn start_worker(app: &TestApp) -> tokio::task::JoinHandle<()> {
    tokio::spawn(JobWorker::new::<CountingJob>().run(app.state.clone()))
}

#[tokio::test]
async fn job_of_a_rolled_back_transaction_does_not_run() {
    let app = TestApp::start().await;
    start_worker(&app);
    let job = CountingJob::new(&app, FirstAttempt::Succeeds);

    let mut transaction = app.state.database.begin().await.unwrap();
    transaction.enqueue_job(&job).await.unwrap();
    drop(transaction);

    app.wait_for_idle_jobs().await;
    assert_eq!(job.count_attempts(), 0);
}

#[tokio::test]
async fn scheduled_job_runs_only_after_its_delay() {
    let app = TestApp::start().await;
    start_worker(&app);
    let job = CountingJob::new(&app, FirstAttempt::Succeeds);
    job.commit(&app, Duration::from_hours(1)).await;
    app.wait_for_idle_jobs().await;
    assert_eq!(job.count_attempts(), 0);

    app.advance_time(Duration::from_hours(1)).await;

    job.assert_reaches_attempt(1).await;
}

#[tokio::test]
async fn failed_job_is_retried() {
    let app = TestApp::start().await;
    start_worker(&app);
    let job = CountingJob::new(&app, FirstAttempt::Fails);

    job.commit(&app, Duration::ZERO).await;

    job.assert_reaches_attempt(2).await;
}

#[tokio::test]
async fn panicking_job_is_retried() {
    let app = TestApp::start().await;
    start_worker(&app);
    let job = CountingJob::new(&app, FirstAttempt::Panics);

    job.commit(&app, Duration::ZERO).await;

    job.assert_reaches_attempt(2).await;
}

#[tokio::test]
async fn new_worker_requeues_the_job_of_a_killed_one() {
    let app = TestApp::start().await;
    let first_worker = start_worker(&app);
    let job = CountingJob::new(&app, FirstAttempt::Hangs);
    job.commit(&app, Duration::ZERO).await;
    job.assert_reaches_attempt(1).await;

    first_worker.abort();
    first_worker.await.unwrap_err();
    start_worker(&app);

    job.assert_reaches_attempt(2).await;
}

#[tokio::test]
async fn worker_resumes_after_a_failed_database_write() {
    let app = TestApp::start().await;
    app.execute_sql(
        "CREATE TRIGGER fail_write BEFORE UPDATE ON Jobs
         BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    )
    .await;
    let job = CountingJob::new(&app, FirstAttempt::Succeeds);
    job.commit(&app, Duration::ZERO).await;
    start_worker(&app);
    wait_until("the worker to restart", async || {
        sqlx::query_scalar("SELECT count(*) > 1 FROM Workers WHERE worker_type = 'counting'")
            .fetch_one(app.state.database.reader())
            .await
            .unwrap()
    })
    .await;

    app.execute_sql("DROP TRIGGER fail_write").await;

    job.assert_reaches_attempt(1).await;
}
