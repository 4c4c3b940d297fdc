use std::ops::{Deref, DerefMut};
use std::time::Duration;

use sqlx::{Sqlite, SqliteConnection};
use yardlight_protocol::{OrgId, SiteId};

use crate::database::Database;
use crate::jobs::{self, Job};
use crate::realtime::ServerMessage;

/// A write transaction with the jobs and socket messages that its changes cause. They take effect
/// on `commit`; dropping the transaction discards all of them.
pub struct Transaction {
    inner: sqlx::Transaction<'static, Sqlite>,
    database: Database,
    commit_hooks: Vec<Box<dyn FnOnce() + Send + Sync>>,
}

impl Transaction {
    pub(crate) fn new(inner: sqlx::Transaction<'static, Sqlite>, database: Database) -> Self {
        Self {
            inner,
            database,
            commit_hooks: Vec::new(),
        }
    }

    pub async fn enqueue_job(&mut self, job: &impl Job) -> anyhow::Result<()> {
        self.schedule_job(job, Duration::ZERO).await
    }

    /// The job runs no earlier than `delay` from now, and up to 2 s later on an idle server.
    pub async fn schedule_job<J: Job>(&mut self, job: &J, delay: Duration) -> anyhow::Result<()> {
        jobs::insert_job(&mut self.inner, job, delay).await?;
        if delay.is_zero() {
            let job_signals = self.database.job_signals.clone();
            self.run_after_commit(move || job_signals.wake_worker(J::QUEUE));
        }
        Ok(())
    }

    /// Sends `message` to the sockets that joined `site:{site_id}`.
    pub fn publish_to_site(&mut self, org_id: OrgId, site_id: SiteId, message: ServerMessage) {
        let realtime = self.database.realtime.clone();
        self.run_after_commit(move || realtime.publish_to_site(org_id, site_id, &message));
    }

    /// Sends `message` to every socket of the org.
    pub fn publish_to_org(&mut self, org_id: OrgId, message: ServerMessage) {
        let realtime = self.database.realtime.clone();
        self.run_after_commit(move || realtime.publish_to_org(org_id, &message));
    }

    /// Closes the org's sockets whose session has ended or whose plan is inactive.
    pub fn revalidate_sockets(&mut self, org_id: OrgId) {
        let realtime = self.database.realtime.clone();
        self.run_after_commit(move || realtime.revalidate_sockets(org_id));
    }

    pub fn run_after_commit(&mut self, hook: impl FnOnce() + Send + Sync + 'static) {
        self.commit_hooks.push(Box::new(hook));
    }

    /// Returns when the changes are on disk.
    pub async fn commit(self) -> anyhow::Result<()> {
        // A separate task, so that a client's disconnect cannot cancel the hooks of a commit.
        let commit = tokio::spawn(async move {
            self.inner.commit().await?;
            let sync_result = self.database.write_ahead_log.sync_commits().await;
            // Readers see the changes even after a failed sync.
            self.commit_hooks.into_iter().for_each(|hook| hook());
            sync_result
        });
        commit.await?
    }
}

impl Deref for Transaction {
    type Target = SqliteConnection;

    fn deref(&self) -> &SqliteConnection {
        &self.inner
    }
}

impl DerefMut for Transaction {
    fn deref_mut(&mut self) -> &mut SqliteConnection {
        &mut self.inner
    }
}
