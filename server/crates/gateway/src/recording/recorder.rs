use std::collections::HashMap;
use std::path::PathBuf;
use std::sync::atomic::{AtomicI64, Ordering};
use std::sync::{Arc, Mutex, MutexGuard};
use std::time::Duration;

use sqlx::SqlitePool;
use tokio::sync::Semaphore;
use yardlight_protocol::{CameraId, DiskHealth, DiskStatus, StreamKind, TimeSpan, Timestamp};

use super::catalog::{Catalog, RecordingFile};
use super::file_reader::FileReader;
use super::fragment_index::{FileSummary, recover_file};
use super::run_blocking;
use crate::clock::Clock;
use crate::config::Config;

const DEFAULT_RESERVED_BYTES: u64 = 1_000_000_000;
const MAX_CONCURRENT_PREVIEW_COUNT: usize = 2;
const STREAM_FALLBACK_MARGIN: Duration = Duration::from_secs(5);

#[derive(Clone, Debug)]
pub struct RecorderSettings {
    pub recording_directory: PathBuf,
    pub quota_bytes: Option<u64>,
    /// The free space below which recording stops, so that the database can still be written.
    pub reserved_bytes: u64,
    pub ffmpeg_path: PathBuf,
}

impl From<&Config> for RecorderSettings {
    fn from(config: &Config) -> Self {
        Self {
            recording_directory: config.recording_directory.clone(),
            quota_bytes: config.recording_quota_bytes(),
            reserved_bytes: DEFAULT_RESERVED_BYTES,
            ffmpeg_path: config.ffmpeg_path.clone(),
        }
    }
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct RecordingStatus {
    /// The longest of the latest intervals of the camera's streams.
    pub keyframe_interval: Option<Duration>,
    pub oldest_recording_at: Option<Timestamp>,
}

/// What the writer of a connected stream last observed.
#[derive(Clone, Copy, Default)]
pub(super) struct StreamState {
    pub keyframe_interval: Option<Duration>,
    pub has_write_error: bool,
}

#[derive(Default)]
pub(super) struct RecorderState {
    pub streams: HashMap<(CameraId, StreamKind), StreamState>,
    /// `None` if the recording directory could not be read.
    pub available_bytes: Option<u64>,
}

/// Records streams to disk and reads them back. Clones share their state.
#[derive(Clone)]
pub struct Recorder {
    pub(super) settings: Arc<RecorderSettings>,
    pub(super) catalog: Arc<Catalog>,
    pub(super) clock: Clock,
    pub(super) preview_permits: Arc<Semaphore>,
    /// Locked while a file is inserted or corrected, so that no file misses the correction.
    pub(super) has_uncorrected_files: Arc<tokio::sync::Mutex<bool>>,
    used_bytes: Arc<AtomicI64>,
    state: Arc<Mutex<RecorderState>>,
}

impl Recorder {
    /// Recovers the files that the previous process left open. An unusable recording directory
    /// is reported by `get_disk_status`, so that alerts still work.
    pub async fn open(
        settings: RecorderSettings,
        pool: SqlitePool,
        clock: Clock,
    ) -> anyhow::Result<Self> {
        if let Err(error) = tokio::fs::create_dir_all(&settings.recording_directory).await {
            tracing::error!(%error, "cannot create the recording directory");
        }
        let catalog = Catalog(pool);
        for file in catalog.list_open_files().await? {
            let path = file.get_path(&settings.recording_directory);
            let summary = run_blocking(move || Ok(recover_file(&path)?))
                .await
                .unwrap_or_else(|error| {
                    tracing::error!(%error, file_id = file.id, "cannot recover a recording file");
                    FileSummary::default()
                });
            catalog.close_file(file.id, summary).await?;
        }
        let recorder = Self {
            used_bytes: Arc::new(catalog.sum_byte_counts().await?.into()),
            settings: Arc::new(settings),
            catalog: Arc::new(catalog),
            clock,
            preview_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_PREVIEW_COUNT)),
            // The previous process may have left some.
            has_uncorrected_files: Arc::new(true.into()),
            state: Arc::default(),
        };
        recorder.measure_available_bytes().await;
        Ok(recorder)
    }

    pub async fn get_status(&self, camera_id: CameraId) -> sqlx::Result<RecordingStatus> {
        let all_time = TimeSpan {
            from: Timestamp::MIN,
            to: Timestamp::MAX,
        };
        let mut status = RecordingStatus::default();
        for stream in [StreamKind::Main, StreamKind::Sub] {
            let oldest_files = self
                .catalog
                .list_files(camera_id, stream, all_time, 1)
                .await?;
            let start_times = oldest_files.iter().map(|file| file.started_at);
            status.oldest_recording_at = start_times.chain(status.oldest_recording_at).min();
            let state = self.lock_state().streams.get(&(camera_id, stream)).copied();
            status.keyframe_interval = status
                .keyframe_interval
                .max(state.and_then(|state| state.keyframe_interval));
        }
        Ok(status)
    }

    pub fn get_disk_status(&self) -> DiskStatus {
        let state = self.lock_state();
        let used_bytes = self.get_used_bytes();
        let health = match state.available_bytes {
            Some(bytes) if bytes < self.settings.reserved_bytes => DiskHealth::Full,
            Some(_) if !state.streams.values().any(|stream| stream.has_write_error) => {
                DiskHealth::Healthy
            }
            _ => DiskHealth::Failing,
        };
        let disk_capacity = (used_bytes + state.available_bytes.unwrap_or(0))
            .saturating_sub(self.get_target_available_bytes());
        DiskStatus {
            health,
            used_bytes,
            capacity_bytes: disk_capacity.min(self.settings.quota_bytes.unwrap_or(u64::MAX)),
        }
    }

    /// Moves the files recorded before the server first answered to their true times.
    pub(super) async fn correct_file_times(&self) -> sqlx::Result<()> {
        let mut has_uncorrected_files = self.has_uncorrected_files.lock().await;
        if *has_uncorrected_files && let Some(offset) = self.clock.offset() {
            self.catalog.correct_times(offset).await?;
            *has_uncorrected_files = false;
        }
        Ok(())
    }

    /// Opens the first `limit` files that overlap `span`, of the stream `preferred` unless the
    /// other stream starts at least `STREAM_FALLBACK_MARGIN` earlier in it.
    pub(super) async fn open_span(
        &self,
        camera_id: CameraId,
        preferred: StreamKind,
        span: TimeSpan,
        limit: u32,
    ) -> anyhow::Result<Vec<FileReader>> {
        self.correct_file_times().await?;
        let [preferred, other] = order_streams(preferred);
        let preferred_files = self
            .catalog
            .list_files(camera_id, preferred, span, limit)
            .await?;
        let other_files = self
            .catalog
            .list_files(camera_id, other, span, limit)
            .await?;
        let get_start = |files: &[RecordingFile]| {
            files
                .first()
                .map_or(Timestamp::MAX, |file| file.started_at.max(span.from))
        };
        let uses_other =
            get_start(&other_files) + STREAM_FALLBACK_MARGIN < get_start(&preferred_files);
        self.open_readers(if uses_other {
            other_files
        } else {
            preferred_files
        })
        .await
    }

    /// Leaves out files that are missing or empty.
    pub(super) async fn open_readers(
        &self,
        files: Vec<RecordingFile>,
    ) -> anyhow::Result<Vec<FileReader>> {
        let settings = self.settings.clone();
        run_blocking(move || {
            let readers = files.into_iter().filter_map(|file| {
                FileReader::open(&settings.recording_directory, file).transpose()
            });
            Ok(readers.collect::<Result<_, _>>()?)
        })
        .await
    }

    pub(super) fn get_used_bytes(&self) -> u64 {
        self.used_bytes
            .load(Ordering::Relaxed)
            .try_into()
            .unwrap_or(0)
    }

    pub(super) fn add_used_bytes(&self, difference: i64) {
        self.used_bytes.fetch_add(difference, Ordering::Relaxed);
    }

    pub(super) fn lock_state(&self) -> MutexGuard<'_, RecorderState> {
        self.state.lock().expect("recorder state lock is poisoned")
    }
}

/// The requested stream, then the one that replaces it where it was not recorded.
pub(super) fn order_streams(preferred: StreamKind) -> [StreamKind; 2] {
    match preferred {
        StreamKind::Main => [StreamKind::Main, StreamKind::Sub],
        StreamKind::Sub => [StreamKind::Sub, StreamKind::Main],
    }
}
