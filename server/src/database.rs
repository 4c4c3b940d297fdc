use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, bail};
use sqlx::SqlitePool;
use sqlx::migrate::MigrateError;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous};
use tokio::sync::Mutex;

use crate::config::DatabaseConfig;
use crate::database_lock::DatabaseLock;
use crate::jobs::{self, JobSignals};
use crate::realtime::Realtime;
use crate::transaction::Transaction;
use crate::write_ahead_log::WriteAheadLog;

const READ_CONNECTION_COUNT: u32 = 8;
/// How long to wait for a lock that another process, such as an admin command, holds.
const BUSY_TIMEOUT: Duration = Duration::from_secs(30);
/// A checkpoint holds the write connection for two disk syncs, so it runs only every 32 MiB.
const CHECKPOINT_PAGE_COUNT: u32 = 8192;
/// Readers keep the default size, because each commit empties their caches.
const WRITE_CACHE_KIBIBYTES: u32 = 16 * 1024;

/// One write connection and a pool of read-only ones. Writers queue for the connection, so no
/// transaction fails because another one of this process holds SQLite's write lock.
#[derive(Clone)]
pub struct Database {
    reader: SqlitePool,
    /// A write outside a `Transaction` reaches the disk with the next transaction's commit.
    pub(crate) writer: SqlitePool,
    low_priority_queue: Arc<Mutex<()>>,
    pub(crate) write_ahead_log: Arc<WriteAheadLog>,
    pub(crate) job_signals: JobSignals,
    pub(crate) realtime: Realtime,
}

impl Database {
    /// Creates the file if it is missing, and applies the pending migrations.
    pub async fn open(config: &DatabaseConfig, realtime: Realtime) -> anyhow::Result<Self> {
        let _migration_lock = DatabaseLock::acquire_for_migration(config).await?;
        let options = build_connect_options(config);
        let write_options = options
            .clone()
            .journal_mode(SqliteJournalMode::Wal)
            .synchronous(SqliteSynchronous::Normal)
            .pragma("cache_size", format!("-{WRITE_CACHE_KIBIBYTES}"))
            .pragma("wal_autocheckpoint", CHECKPOINT_PAGE_COUNT.to_string());
        let writer = connect_pool(write_options, 1)
            .await
            .with_context(|| config.describe_open_failure())?;
        jobs::migrate_job_tables(&writer).await?;
        migrate_tables(&writer).await?;
        let reader = connect_pool(options.read_only(true), READ_CONNECTION_COUNT).await?;
        Ok(Self {
            reader,
            write_ahead_log: Arc::new(WriteAheadLog::locate(&writer).await?),
            writer,
            low_priority_queue: Arc::default(),
            job_signals: JobSignals::default(),
            realtime,
        })
    }

    pub fn reader(&self) -> &SqlitePool {
        &self.reader
    }

    /// Takes the only write connection. Do not wait on the network or call `begin` again before
    /// the transaction ends.
    pub async fn begin(&self) -> sqlx::Result<Transaction> {
        let inner = self.writer.begin_with("BEGIN IMMEDIATE").await?;
        Ok(Transaction::new(inner, self.clone()))
    }

    /// `begin` for clips and camera snapshots. Only one such caller at a time waits for the write
    /// connection, so tracks, pushes and users' requests do not queue behind all of them.
    pub async fn begin_with_low_priority(&self) -> sqlx::Result<Transaction> {
        let _queue_guard = tokio::time::timeout(BUSY_TIMEOUT, self.low_priority_queue.lock())
            .await
            .map_err(|_| sqlx::Error::PoolTimedOut)?;
        self.begin().await
    }

    pub async fn close(&self) {
        self.reader.close().await;
        self.writer.close().await;
    }
}

pub(crate) fn build_connect_options(config: &DatabaseConfig) -> SqliteConnectOptions {
    SqliteConnectOptions::new()
        .filename(&config.database_path)
        .busy_timeout(BUSY_TIMEOUT)
}

async fn migrate_tables(writer: &SqlitePool) -> anyhow::Result<()> {
    match sqlx::migrate!().run(writer).await {
        Err(MigrateError::VersionMissing(version)) => {
            bail!("the database has migration {version}, which needs a newer yardlight-server")
        }
        result => result.context("cannot migrate the database"),
    }
}

async fn connect_pool(options: SqliteConnectOptions, size: u32) -> sqlx::Result<SqlitePool> {
    SqlitePoolOptions::new()
        .max_connections(size)
        .test_before_acquire(false)
        .idle_timeout(None)
        .max_lifetime(None)
        .connect_with(options)
        .await
}

/// Maps a type to a SQLite TEXT column through its JSON form.
macro_rules! store_as_json {
    ($name:ty) => {
        impl sqlx::Type<sqlx::Sqlite> for $name {
            fn type_info() -> sqlx::sqlite::SqliteTypeInfo {
                <String as sqlx::Type<sqlx::Sqlite>>::type_info()
            }
        }

        impl sqlx::Encode<'_, sqlx::Sqlite> for $name {
            fn encode_by_ref(
                &self,
                arguments: &mut sqlx::sqlite::SqliteArgumentsBuffer,
            ) -> Result<sqlx::encode::IsNull, sqlx::error::BoxDynError> {
                sqlx::Encode::<sqlx::Sqlite>::encode(sqlx::types::Json(self), arguments)
            }
        }

        impl<'row> sqlx::Decode<'row, sqlx::Sqlite> for $name {
            fn decode(
                value: sqlx::sqlite::SqliteValueRef<'row>,
            ) -> Result<Self, sqlx::error::BoxDynError> {
                Ok(<sqlx::types::Json<Self> as sqlx::Decode<sqlx::Sqlite>>::decode(value)?.0)
            }
        }
    };
}
pub(crate) use store_as_json;
