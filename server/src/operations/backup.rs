use std::fs::File;
use std::path::Path;

use anyhow::{Context, ensure};
use sqlx::{ConnectOptions, Connection};
use tempfile::NamedTempFile;

use crate::config::DatabaseConfig;
use crate::database::build_connect_options;

/// Copies the database as of one instant, without blocking its writers and without migrating it.
/// `output_path` appears only when the copy is complete and on disk, and only its owner can read it.
pub async fn write_backup(config: &DatabaseConfig, output_path: &Path) -> anyhow::Result<()> {
    let output_path = std::path::absolute(output_path)?;
    ensure!(
        !output_path.exists(),
        "{} already exists",
        output_path.display()
    );
    let mut connection = build_connect_options(config)
        .read_only(true)
        .connect()
        .await
        .with_context(|| config.describe_open_failure())?;

    let directory = output_path.parent().unwrap_or(&output_path);
    let file = NamedTempFile::new_in(directory)
        .with_context(|| format!("cannot write to {}", directory.display()))?;
    sqlx::query("VACUUM INTO ?")
        .bind(file.path().to_str().context("FILE is not valid UTF-8")?)
        .execute(&mut connection)
        .await
        .context("cannot copy the database")?;
    connection.close().await?;
    file.as_file().sync_all()?;
    file.persist_noclobber(&output_path)?;
    Ok(File::open(directory)?.sync_all()?)
}
