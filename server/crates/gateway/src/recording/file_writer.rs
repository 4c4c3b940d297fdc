//! Appends fragments to one recording file. Every method blocks.

use std::fs::{self, File};
use std::io::Write;
use std::os::unix::fs::MetadataExt;
use std::path::Path;
use std::time::Duration;

use anyhow::{Context, ensure};

use super::fragment::Fragment;
use super::fragment_index::{ENTRY_BOX_SIZE, FileSummary, IndexEntry, get_index_path};

/// Syncs about every second fragment. With the fragment that ffmpeg still holds, a power cut
/// loses less than 2 s.
const MAX_UNSYNCED_DURATION: Duration = Duration::from_millis(800);

pub struct FileWriter {
    recording: File,
    index: File,
    recording_size: u64,
    entry_count: usize,
    unsynced_duration: Duration,
    summary: FileSummary,
}

impl FileWriter {
    /// Fails if `recording_directory` is missing: creating it again could fill the system disk
    /// in place of a disk that is no longer mounted.
    pub fn create(
        recording_directory: &Path,
        path: &Path,
        init_segment: &[u8],
    ) -> anyhow::Result<Self> {
        ensure!(
            recording_directory.is_dir(),
            "recording directory {} is missing",
            recording_directory.display()
        );
        let directory = path.parent().context("recording path has no parent")?;
        fs::create_dir_all(directory)?;
        let mut recording = File::create(path)?;
        let index = File::create(get_index_path(path))?;
        recording.write_all(init_segment)?;
        for ancestor in directory
            .ancestors()
            .take_while(|ancestor| ancestor.starts_with(recording_directory))
        {
            File::open(ancestor)?.sync_all()?;
        }
        Ok(Self {
            recording,
            index,
            recording_size: init_segment.len() as u64,
            entry_count: 0,
            unsynced_duration: Duration::ZERO,
            summary: FileSummary::default(),
        })
    }

    /// `header` is the result of `Fragment::encode_header`, and `arrival` counts from the file's
    /// start time.
    pub fn append_fragment(
        &mut self,
        header: &[u8],
        fragment: &Fragment,
        arrival: Duration,
    ) -> anyhow::Result<()> {
        let entry = IndexEntry {
            offset: self.recording_size + ENTRY_BOX_SIZE as u64,
            header_size: header.len().try_into()?,
            data_size: fragment.data.len().try_into()?,
            duration_ticks: fragment.duration_ticks(),
            arrival_millis: arrival.as_millis().try_into()?,
            starts_with_keyframe: fragment.keyframe().is_some(),
            precedes_keyframe: fragment.precedes_keyframe,
        };
        self.recording
            .write_all(&[&entry.encode_box(), header].concat())?;
        self.recording.write_all(&fragment.data)?;
        self.index.write_all(&entry.encode())?;
        self.recording_size = entry.end_offset();
        self.entry_count += 1;
        self.summary = FileSummary::new(&entry, self.entry_count);

        self.unsynced_duration += entry.duration();
        if self.unsynced_duration >= MAX_UNSYNCED_DURATION {
            self.recording.sync_data()?;
            self.unsynced_duration = Duration::ZERO;
            // Writes to a deleted file succeed, so deletion needs its own check.
            ensure!(
                self.recording.metadata()?.nlink() > 0,
                "the open recording file was deleted"
            );
        }
        Ok(())
    }

    pub fn summary(&self) -> FileSummary {
        self.summary
    }

    pub fn sync_files(&self) -> std::io::Result<()> {
        self.recording.sync_data()?;
        self.index.sync_data()
    }
}
