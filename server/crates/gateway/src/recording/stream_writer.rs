//! Divides the fragments of one stream into runs and files.

use std::time::Duration;

use anyhow::ensure;
use yardlight_protocol::{CameraId, DiskHealth, StreamKind, Timestamp};

use super::catalog::NewRecordingFile;
use super::file_writer::FileWriter;
use super::fragment::Fragment;
use super::init_segment::InitSegment;
use super::recorder::{Recorder, StreamState};
use super::run_blocking;
use crate::clock::ClockOffset;

const MAX_FILE_DURATION: Duration = Duration::from_secs(15 * 60);
/// Only closed files can be deleted, so a file may take only a small part of the quota.
const MIN_FILES_PER_QUOTA: u64 = 500;
const MIN_FILE_SIZE_LIMIT: u64 = 4_000_000;
const RETRY_INTERVAL: Duration = Duration::from_secs(5);
/// A file is dated with one clock offset, and a track with the latest. A larger correction starts
/// a new run, or clips would miss their events until the next file.
const MAX_CLOCK_CORRECTION: Duration = Duration::from_millis(250);

/// Fragments with one init segment and continuous decode times.
#[derive(Clone, Copy, Default)]
struct Run {
    id: Option<i64>,
    fragment_count: u32,
    decode_ticks: u64,
}

struct OpenFile {
    id: i64,
    local_start_time: Timestamp,
    clock_offset: ClockOffset,
    writer: FileWriter,
}

/// Times are `Clock::local_now` readings.
pub struct StreamWriter {
    recorder: Recorder,
    camera_id: CameraId,
    stream: StreamKind,
    init_segment: InitSegment,
    run: Run,
    file: Option<OpenFile>,
    state: StreamState,
    previous_arrival_time: Option<Timestamp>,
    duration_since_keyframe: Option<Duration>,
    retry_time: Timestamp,
}

impl StreamWriter {
    pub fn new(
        recorder: Recorder,
        camera_id: CameraId,
        stream: StreamKind,
        init_segment: InitSegment,
    ) -> Self {
        Self {
            recorder,
            camera_id,
            stream,
            init_segment,
            run: Run::default(),
            file: None,
            state: StreamState::default(),
            previous_arrival_time: None,
            duration_since_keyframe: None,
            retry_time: Timestamp::MIN,
        }
    }

    /// After a write error, fragments are dropped until a keyframe at least `RETRY_INTERVAL`
    /// later starts a new run.
    pub async fn write_fragment(&mut self, mut fragment: Fragment, arrival_time: Timestamp) {
        let previous_arrival_time = self.previous_arrival_time.replace(arrival_time);
        fragment.repair_durations(
            arrival_time.duration_since(previous_arrival_time.unwrap_or(arrival_time)),
        );
        self.measure_keyframe_interval(&fragment);
        if let Some(keyframe) = fragment.keyframe() {
            self.update_init_segment(keyframe).await;
            if self.has_clock_stepped() {
                self.end_run().await;
            }
        }
        if let Err(error) = self.store_fragment(fragment, arrival_time).await {
            if !self.state.has_write_error {
                tracing::error!(camera_id = %self.camera_id, "cannot write a recording: {error:#}");
            }
            self.state.has_write_error = true;
            self.retry_time = arrival_time + RETRY_INTERVAL;
            self.end_run().await;
        }
        self.recorder
            .lock_state()
            .streams
            .insert((self.camera_id, self.stream), self.state);
    }

    /// Closes the open file. The next keyframe starts a new run.
    pub async fn end_run(&mut self) {
        self.run = Run::default();
        if let Err(error) = self.close_file().await {
            tracing::error!(camera_id = %self.camera_id, "cannot close a recording: {error:#}");
        }
    }

    pub async fn close(mut self) {
        self.end_run().await;
        self.recorder
            .lock_state()
            .streams
            .remove(&(self.camera_id, self.stream));
    }

    fn measure_keyframe_interval(&mut self, fragment: &Fragment) {
        if fragment.keyframe().is_some() {
            self.state.keyframe_interval = self.duration_since_keyframe.replace(Duration::ZERO);
        }
        if let Some(duration) = &mut self.duration_since_keyframe {
            *duration += fragment.duration();
        }
    }

    async fn update_init_segment(&mut self, keyframe: &[u8]) {
        if !self.init_segment.is_outdated_by(keyframe) {
            return;
        }
        match self
            .init_segment
            .rebuild_from(keyframe, &self.recorder.settings.ffmpeg_path)
            .await
        {
            Ok(init_segment) if init_segment != self.init_segment => {
                self.init_segment = init_segment;
                self.end_run().await;
            }
            Ok(_) => {}
            // The keyframe carries its parameter sets, so the video is still worth keeping.
            Err(error) => {
                tracing::warn!(camera_id = %self.camera_id, "cannot rebuild an init segment: {error:#}")
            }
        }
    }

    async fn store_fragment(
        &mut self,
        fragment: Fragment,
        arrival_time: Timestamp,
    ) -> anyhow::Result<()> {
        if fragment.keyframe().is_some() && arrival_time >= self.retry_time {
            ensure!(
                self.recorder.get_disk_status().health != DiskHealth::Full,
                "the disk is full"
            );
            if self.file.as_ref().is_none_or(|file| self.is_at_limit(file)) {
                self.close_file().await?;
                self.file = Some(self.create_file(arrival_time - fragment.duration()).await?);
            }
        }
        let header = fragment.encode_header(self.run.fragment_count + 1, self.run.decode_ticks)?;
        let Some(mut file) = self.file.take() else {
            return Ok(());
        };
        self.run.fragment_count += 1;
        self.run.decode_ticks += u64::from(fragment.duration_ticks());
        let previous_byte_count = file.writer.summary().byte_count;
        let (file, result) = run_blocking(move || {
            let arrival = arrival_time.duration_since(file.local_start_time);
            let result = file.writer.append_fragment(&header, &fragment, arrival);
            Ok((file, result))
        })
        .await?;
        self.recorder
            .add_used_bytes((file.writer.summary().byte_count - previous_byte_count) as i64);
        self.file = Some(file);
        result?;
        self.state.has_write_error = false;
        Ok(())
    }

    fn has_clock_stepped(&self) -> bool {
        let offset = self.recorder.clock.offset().unwrap_or_default();
        self.file
            .as_ref()
            .is_some_and(|file| file.clock_offset.abs_diff(offset) > MAX_CLOCK_CORRECTION)
    }

    fn is_at_limit(&self, file: &OpenFile) -> bool {
        let quota_bytes = self.recorder.settings.quota_bytes.unwrap_or(u64::MAX);
        let size_limit = (quota_bytes / MIN_FILES_PER_QUOTA).max(MIN_FILE_SIZE_LIMIT);
        let summary = file.writer.summary();
        summary.duration >= MAX_FILE_DURATION || summary.byte_count >= size_limit
    }

    async fn create_file(&mut self, local_start_time: Timestamp) -> anyhow::Result<OpenFile> {
        let init_segment = self.init_segment.encode()?;
        let mut has_uncorrected_files = self.recorder.has_uncorrected_files.lock().await;
        let clock_offset = self.recorder.clock.offset();
        *has_uncorrected_files |= clock_offset.is_none();
        let new_file = NewRecordingFile {
            camera_id: self.camera_id,
            stream: self.stream,
            run_id: self.run.id,
            local_start_time,
            clock_offset,
        };
        let file = self.recorder.catalog.insert_file(new_file).await?;
        drop(has_uncorrected_files);

        let directory = self.recorder.settings.recording_directory.clone();
        match run_blocking(move || {
            FileWriter::create(&directory, &file.get_path(&directory), &init_segment)
        })
        .await
        {
            Ok(writer) => {
                self.run.id = Some(file.run_id);
                Ok(OpenFile {
                    id: file.id,
                    local_start_time,
                    clock_offset: clock_offset.unwrap_or_default(),
                    writer,
                })
            }
            Err(error) => {
                self.recorder.catalog.delete_file(file.id).await?;
                Err(error)
            }
        }
    }

    async fn close_file(&mut self) -> anyhow::Result<()> {
        let Some(OpenFile { id, writer, .. }) = self.file.take() else {
            return Ok(());
        };
        let summary = writer.summary();
        let sync_result = run_blocking(move || Ok(writer.sync_files()?)).await;
        self.recorder.catalog.close_file(id, summary).await?;
        sync_result
    }
}
