//! Syncs commits to disk after their transaction has released the write connection. With
//! `synchronous = FULL`, SQLite would hold that connection for one disk sync per commit.

use std::fs::File;
use std::path::PathBuf;
use std::time::Instant;

use anyhow::Context;
use sqlx::SqlitePool;
use tokio::sync::Mutex;

pub struct WriteAheadLog {
    path: PathBuf,
    /// Every commit before this instant is on disk.
    synced_until: Mutex<Instant>,
}

impl WriteAheadLog {
    pub async fn locate(writer: &SqlitePool) -> sqlx::Result<Self> {
        let database_path: String =
            sqlx::query_scalar("SELECT file FROM pragma_database_list WHERE name = 'main'")
                .fetch_one(writer)
                .await?;
        Ok(Self {
            path: format!("{database_path}-wal").into(),
            synced_until: Mutex::new(Instant::now()),
        })
    }

    /// Returns when every earlier commit is on disk. Concurrent callers share one sync.
    pub async fn sync_commits(&self) -> anyhow::Result<()> {
        let requested_at = Instant::now();
        let mut synced_until = self.synced_until.lock().await;
        if *synced_until > requested_at {
            return Ok(());
        }
        let (started_at, path) = (Instant::now(), self.path.clone());
        // SQLite takes no lock on this file, so closing another descriptor of it releases none.
        tokio::task::spawn_blocking(move || File::open(path)?.sync_data())
            .await?
            .with_context(|| format!("cannot sync {}", self.path.display()))?;
        *synced_until = started_at;
        Ok(())
    }
}
