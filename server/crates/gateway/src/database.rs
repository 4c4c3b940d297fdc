use std::fs::{DirBuilder, OpenOptions};
use std::os::unix::fs::{DirBuilderExt, OpenOptionsExt};
use std::path::Path;

use anyhow::Context;
use sqlx::SqlitePool;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous};

const FILE_NAME: &str = "gateway.db";
const MAX_CONNECTIONS: u32 = 4;

/// Opens or creates the database in `data_directory` and applies the migrations.
pub async fn open_database(data_directory: &Path) -> anyhow::Result<SqlitePool> {
    let path = data_directory.join(FILE_NAME);
    if !path.exists() {
        create_private_file(data_directory, &path)
            .with_context(|| format!("cannot create {}", path.display()))?;
    }
    let options = SqliteConnectOptions::new()
        .filename(&path)
        .journal_mode(SqliteJournalMode::Wal)
        .synchronous(SqliteSynchronous::Full);
    let pool = SqlitePoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .connect_with(options)
        .await
        .with_context(|| format!("cannot open {}", path.display()))?;
    sqlx::migrate!().run(&pool).await?;
    Ok(pool)
}

pub fn create_private_directory(directory: &Path) -> std::io::Result<()> {
    DirBuilder::new()
        .recursive(true)
        .mode(0o700)
        .create(directory)
}

/// The database holds the token and camera passwords. SQLite gives its journal the same mode.
fn create_private_file(directory: &Path, path: &Path) -> std::io::Result<()> {
    create_private_directory(directory)?;
    OpenOptions::new()
        .write(true)
        .create_new(true)
        .mode(0o600)
        .open(path)?;
    Ok(())
}
