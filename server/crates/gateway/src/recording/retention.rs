//! Deletes the oldest recordings by age, quota and free space.

use std::io::{self, ErrorKind};
use std::path::Path;
use std::time::Duration;

use anyhow::{Context, anyhow};
use yardlight_protocol::RETENTION_PERIOD;

use super::catalog::RecordingFile;
use super::fragment_index::{get_index_path, ignore_missing};
use super::recorder::Recorder;
use super::run_blocking;

const RETENTION_INTERVAL: Duration = Duration::from_secs(5);

/// One scan of the catalog in recording order. It skips a file that cannot be deleted, which would
/// otherwise keep all later ones and fill the disk.
#[derive(Default)]
struct RetentionScan {
    previous_id: i64,
    freed_bytes: u64,
    skipped_bytes: u64,
    first_error: Option<anyhow::Error>,
}

impl Recorder {
    /// Never returns.
    pub async fn run_retention(self) {
        loop {
            if let Err(error) = self.enforce_retention().await {
                tracing::error!("cannot delete old recordings: {error:#}");
            }
            tokio::time::sleep(RETENTION_INTERVAL).await;
        }
    }

    pub async fn enforce_retention(&self) -> anyhow::Result<()> {
        self.correct_file_times().await?;
        // While the disk is absent, deleting a row would orphan its file.
        let Some(available_bytes) = self.measure_available_bytes().await else {
            return Ok(());
        };
        // Btrfs and ZFS free a deleted file's space seconds later, so measuring again after each
        // deletion would delete far too much.
        let excess_bytes = self
            .get_target_available_bytes()
            .saturating_sub(available_bytes);
        let mut scan = RetentionScan::default();
        while (scan.freed_bytes < excess_bytes || self.exceeds_quota(&scan))
            && let Some(file) = self.catalog.find_next_closed_file(scan.previous_id).await?
        {
            self.delete_file(file, &mut scan).await?;
        }
        while let Some(file) = self.find_expired_file(scan.previous_id).await? {
            self.delete_file(file, &mut scan).await?;
        }
        scan.first_error.map_or(Ok(()), Err)
    }

    /// Files expire in recording order, so one that a stale clock dated too early outlives its
    /// predecessors. Nothing expires until the server has confirmed the time.
    async fn find_expired_file(&self, previous_id: i64) -> sqlx::Result<Option<RecordingFile>> {
        if self.clock.offset().is_none() {
            return Ok(None);
        }
        self.correct_file_times().await?;
        let now = self.clock.now();
        let oldest_file = self.catalog.find_next_past_file(previous_id, now).await?;
        Ok(oldest_file.filter(|file| file.ended_at < now - RETENTION_PERIOD))
    }

    /// Skipped files do not count, so that newer video is not deleted in their stead.
    fn exceeds_quota(&self, scan: &RetentionScan) -> bool {
        let used_bytes = self.get_used_bytes().saturating_sub(scan.skipped_bytes);
        self.settings
            .quota_bytes
            .is_some_and(|quota| used_bytes > quota)
    }

    /// Twice the reserve, so that deletion starts well before recording would stop.
    pub(super) fn get_target_available_bytes(&self) -> u64 {
        self.settings.reserved_bytes.saturating_mul(2)
    }

    pub(super) async fn measure_available_bytes(&self) -> Option<u64> {
        let settings = self.settings.clone();
        let statistics =
            run_blocking(move || Ok(rustix::fs::statvfs(&settings.recording_directory)?)).await;
        let available_bytes = statistics
            .ok()
            .map(|disk| disk.f_bavail.saturating_mul(disk.f_frsize));
        self.lock_state().available_bytes = available_bytes;
        available_bytes
    }

    /// Fails only if no later file can be deleted either.
    async fn delete_file(
        &self,
        file: RecordingFile,
        scan: &mut RetentionScan,
    ) -> anyhow::Result<()> {
        scan.previous_id = file.id;
        let path = file.get_path(&self.settings.recording_directory);
        match remove_with_index(&path).await {
            Ok(true) => scan.freed_bytes += file.byte_count as u64,
            // The file was on a disk that has been replaced.
            Ok(false) => {}
            Err(error) if error.kind() == ErrorKind::ReadOnlyFilesystem => {
                return Err(error).context(path.display().to_string());
            }
            Err(error) => {
                scan.skipped_bytes += file.byte_count as u64;
                scan.first_error
                    .get_or_insert_with(|| anyhow!(error).context(path.display().to_string()));
                return Ok(());
            }
        }
        if self.catalog.delete_file(file.id).await? {
            self.add_used_bytes(-file.byte_count);
        }
        // Fails, as intended, while the directory holds other files.
        tokio::fs::remove_dir(file.get_directory(&self.settings.recording_directory))
            .await
            .ok();
        Ok(())
    }
}

/// Returns whether the recording at `path` existed.
async fn remove_with_index(path: &Path) -> io::Result<bool> {
    ignore_missing(tokio::fs::remove_file(get_index_path(path)).await)?;
    Ok(ignore_missing(tokio::fs::remove_file(path).await)?.is_some())
}
