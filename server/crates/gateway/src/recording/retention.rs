//! Deletes the oldest recordings by age, quota and free space.

use std::time::Duration;

use yardlight_protocol::RETENTION_PERIOD;

use super::catalog::RecordingFile;
use super::fragment_index::{get_index_path, ignore_missing};
use super::recorder::Recorder;
use super::run_blocking;

const RETENTION_INTERVAL: Duration = Duration::from_secs(5);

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
        let mut excess_bytes = self
            .get_target_available_bytes()
            .saturating_sub(available_bytes);
        while (excess_bytes > 0 || self.exceeds_quota())
            && let Some(file) = self.catalog.find_oldest_closed_file().await?
        {
            excess_bytes = excess_bytes.saturating_sub(self.delete_file(file).await?);
        }
        while let Some(file) = self.find_expired_file().await? {
            self.delete_file(file).await?;
        }
        Ok(())
    }

    /// Files expire in recording order, so one that a stale clock dated too early outlives its
    /// predecessors. Nothing expires until the server has confirmed the time.
    async fn find_expired_file(&self) -> sqlx::Result<Option<RecordingFile>> {
        if self.clock.offset().is_none() {
            return Ok(None);
        }
        self.correct_file_times().await?;
        let now = self.clock.now();
        let oldest_file = self.catalog.find_oldest_past_file(now).await?;
        Ok(oldest_file.filter(|file| file.ended_at < now - RETENTION_PERIOD))
    }

    fn exceeds_quota(&self) -> bool {
        self.settings
            .quota_bytes
            .is_some_and(|quota| self.get_used_bytes() > quota)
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

    /// Returns the bytes that this frees, which are none for a file on a disk that was replaced.
    async fn delete_file(&self, file: RecordingFile) -> anyhow::Result<u64> {
        let path = file.get_path(&self.settings.recording_directory);
        ignore_missing(tokio::fs::remove_file(get_index_path(&path)).await)?;
        let was_on_disk = ignore_missing(tokio::fs::remove_file(path).await)?.is_some();
        if self.catalog.delete_file(file.id).await? {
            self.add_used_bytes(-file.byte_count);
        }
        // Fails, as intended, while the directory holds other files.
        tokio::fs::remove_dir(file.get_directory(&self.settings.recording_directory))
            .await
            .ok();
        Ok(if was_on_disk {
            file.byte_count as u64
        } else {
            0
        })
    }
}
