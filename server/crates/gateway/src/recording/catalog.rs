//! The catalog: a database row for each recording file.

use std::path::{Path, PathBuf};

use sqlx::{FromRow, SqlitePool};
use yardlight_protocol::{CameraId, StreamKind, TimeSpan, Timestamp};

use super::fragment_index::FileSummary;
use crate::clock::ClockOffset;

const FILE_IDS_PER_DIRECTORY: i64 = 10_000;

macro_rules! select_files {
    ($clauses:literal) => {
        sqlx::query_as::<_, RecordingFile>(concat!(
            "SELECT id, camera_id, stream, coalesce(run_id, id) AS run_id, started_at, ended_at,
                byte_count, is_open
            FROM recording_files ",
            $clauses
        ))
    };
}

#[derive(Clone, Copy, Debug, FromRow)]
pub struct RecordingFile {
    pub id: i64,
    pub camera_id: CameraId,
    pub stream: StreamKind,
    pub run_id: i64,
    pub started_at: Timestamp,
    /// `Timestamp::MAX` while the file is open.
    pub ended_at: Timestamp,
    pub byte_count: i64,
    pub is_open: bool,
}

impl RecordingFile {
    pub fn get_directory(&self, recording_directory: &Path) -> PathBuf {
        recording_directory.join(format!(
            "{}/{}",
            self.camera_id,
            self.id / FILE_IDS_PER_DIRECTORY
        ))
    }

    /// The path holds no time, so a clock correction renames nothing.
    pub fn get_path(&self, recording_directory: &Path) -> PathBuf {
        self.get_directory(recording_directory)
            .join(format!("{}-{}.mp4", self.id, self.stream))
    }
}

pub struct NewRecordingFile {
    pub camera_id: CameraId,
    pub stream: StreamKind,
    /// `None` starts a run.
    pub run_id: Option<i64>,
    pub local_start_time: Timestamp,
    pub clock_offset: Option<ClockOffset>,
}

pub struct Catalog(pub SqlitePool);

impl Catalog {
    pub async fn insert_file(&self, file: NewRecordingFile) -> sqlx::Result<RecordingFile> {
        let result = sqlx::query(
            "INSERT INTO recording_files
                (camera_id, stream, run_id, started_at, ended_at, has_uncorrected_times)
            VALUES (?, ?, ?, ?, ?, ?)",
        )
        .bind(file.camera_id)
        .bind(file.stream)
        .bind(file.run_id)
        .bind(
            file.clock_offset
                .unwrap_or_default()
                .apply_to(file.local_start_time),
        )
        .bind(Timestamp::MAX)
        .bind(file.clock_offset.is_none())
        .execute(&self.0)
        .await?;
        self.find_file(result.last_insert_rowid())
            .await?
            .ok_or(sqlx::Error::RowNotFound)
    }

    pub async fn close_file(&self, id: i64, summary: FileSummary) -> sqlx::Result<()> {
        sqlx::query(
            "UPDATE recording_files SET ended_at = started_at + ?, byte_count = ?, is_open = 0
            WHERE id = ?",
        )
        .bind(summary.duration.as_millis() as i64)
        .bind(summary.byte_count as i64)
        .bind(id)
        .execute(&self.0)
        .await?;
        Ok(())
    }

    /// Returns false if the row was already deleted.
    pub async fn delete_file(&self, id: i64) -> sqlx::Result<bool> {
        let query = sqlx::query("DELETE FROM recording_files WHERE id = ?").bind(id);
        Ok(query.execute(&self.0).await?.rows_affected() > 0)
    }

    pub async fn correct_times(&self, offset: ClockOffset) -> sqlx::Result<()> {
        sqlx::query(
            "UPDATE recording_files
            SET started_at = started_at + ?1,
                ended_at = iif(is_open, ended_at, ended_at + ?1),
                has_uncorrected_times = 0
            WHERE has_uncorrected_times",
        )
        .bind(offset.as_millis())
        .execute(&self.0)
        .await?;
        Ok(())
    }

    pub async fn find_file(&self, id: i64) -> sqlx::Result<Option<RecordingFile>> {
        select_files!("WHERE id = ?")
            .bind(id)
            .fetch_optional(&self.0)
            .await
    }

    pub async fn list_open_files(&self) -> sqlx::Result<Vec<RecordingFile>> {
        select_files!("WHERE is_open").fetch_all(&self.0).await
    }

    pub async fn find_next_closed_file(
        &self,
        previous_id: i64,
    ) -> sqlx::Result<Option<RecordingFile>> {
        select_files!("WHERE id > ? AND NOT is_open ORDER BY id LIMIT 1")
            .bind(previous_id)
            .fetch_optional(&self.0)
            .await
    }

    /// Skips files that a wrong clock dated after `now`.
    pub async fn find_next_past_file(
        &self,
        previous_id: i64,
        now: Timestamp,
    ) -> sqlx::Result<Option<RecordingFile>> {
        select_files!("WHERE id > ? AND ended_at <= ? ORDER BY id LIMIT 1")
            .bind(previous_id)
            .bind(now)
            .fetch_optional(&self.0)
            .await
    }

    /// Returns the first `limit` files that overlap `span`, oldest first.
    pub async fn list_files(
        &self,
        camera_id: CameraId,
        stream: StreamKind,
        span: TimeSpan,
        limit: u32,
    ) -> sqlx::Result<Vec<RecordingFile>> {
        select_files!(
            "WHERE camera_id = ? AND stream = ? AND ended_at > ? AND started_at < ?
            ORDER BY ended_at LIMIT ?"
        )
        .bind(camera_id)
        .bind(stream)
        .bind(span.from)
        .bind(span.to)
        .bind(limit)
        .fetch_all(&self.0)
        .await
    }

    /// Returns the last two files of the stream's newest run, oldest first.
    pub async fn list_newest_files(
        &self,
        camera_id: CameraId,
        stream: StreamKind,
    ) -> sqlx::Result<Vec<RecordingFile>> {
        let mut files = select_files!(
            "WHERE camera_id = ? AND stream = ? ORDER BY ended_at DESC, started_at DESC LIMIT 2"
        )
        .bind(camera_id)
        .bind(stream)
        .fetch_all(&self.0)
        .await?;
        let newest_run_id = files.first().map(|file| file.run_id);
        files.retain(|file| Some(file.run_id) == newest_run_id);
        files.reverse();
        Ok(files)
    }

    pub async fn sum_byte_counts(&self) -> sqlx::Result<i64> {
        sqlx::query_scalar("SELECT coalesce(sum(byte_count), 0) FROM recording_files")
            .fetch_one(&self.0)
            .await
    }
}
