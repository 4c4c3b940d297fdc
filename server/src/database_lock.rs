//! Locks between the processes that open one database.

use std::fs::{File, TryLockError};
use std::io;
use std::os::unix::fs::OpenOptionsExt;

use anyhow::{Context, bail};

use crate::config::DatabaseConfig;

/// Held until it is dropped or its process ends. Each lock is on a file of its own, because closing
/// any descriptor of the database file would release SQLite's locks on it.
pub struct DatabaseLock(File);

impl DatabaseLock {
    /// A second server would requeue the running jobs of the first, and miss its socket messages.
    pub fn acquire_for_serving(config: &DatabaseConfig) -> anyhow::Result<Self> {
        let file = open_lock_file(config, "serve")?;
        match file.try_lock() {
            Ok(()) => Ok(Self(file)),
            Err(TryLockError::WouldBlock) => bail!(
                "another server uses YARDLIGHT_DATABASE_PATH {}",
                config.database_path.display()
            ),
            Err(TryLockError::Error(error)) => Err(error.into()),
        }
    }

    /// Waits while another process migrates. SQLx's migrator takes no lock on SQLite.
    pub async fn acquire_for_migration(config: &DatabaseConfig) -> anyhow::Result<Self> {
        let file = open_lock_file(config, "migrate")?;
        let lock = tokio::task::spawn_blocking(move || file.lock().map(|()| Self(file)));
        Ok(lock.await??)
    }
}

impl Drop for DatabaseLock {
    /// Closing the file is not enough while a forked child still has its descriptor.
    fn drop(&mut self) {
        self.0.unlock().ok();
    }
}

/// Also creates the database file, so that every symbolic link to it resolves to the same lock.
fn open_lock_file(config: &DatabaseConfig, lock_name: &str) -> anyhow::Result<File> {
    let mut options = File::options();
    options.append(true).create(true).mode(0o600);
    let open_file = || -> io::Result<File> {
        if !config.database_path.exists() {
            options.open(&config.database_path)?;
        }
        let mut lock_path = config.database_path.canonicalize()?.into_os_string();
        lock_path.push(format!("-{lock_name}.lock"));
        options.open(lock_path)
    };
    open_file().with_context(|| config.describe_open_failure())
}
