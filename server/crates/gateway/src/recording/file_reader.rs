//! Reads one recording file, open or closed. Every method blocks.

use std::fs::File;
use std::io;
use std::os::unix::fs::FileExt;
use std::path::Path;
use std::time::Duration;

use anyhow::Context;
use mp4_atom::{Decode, Moof};
use yardlight_protocol::{TimeSpan, Timestamp};

use super::catalog::RecordingFile;
use super::fragment::{Sample, read_samples};
use super::fragment_index::{ENTRY_BOX_SIZE, IndexEntry, ignore_missing, read_index};

/// The least real time that one second of a camera's timestamps is assumed to take.
const MIN_CAMERA_SECOND: f64 = 0.95;

#[derive(Clone, Copy, Debug)]
pub struct StoredFragment {
    pub entry: IndexEntry,
    pub span: TimeSpan,
}

pub struct FileReader {
    pub file: RecordingFile,
    /// Never empty, and the first starts with a keyframe.
    pub fragments: Vec<StoredFragment>,
    /// Keeps the bytes readable if retention deletes the file.
    handle: File,
}

impl FileReader {
    /// Returns `None` if the file is missing or has no fragment.
    pub fn open(recording_directory: &Path, file: RecordingFile) -> io::Result<Option<Self>> {
        let path = file.get_path(recording_directory);
        let fragments = date_fragments(file.started_at, &read_index(&path)?);
        if fragments.is_empty() {
            return Ok(None);
        }
        Ok(ignore_missing(File::open(path))?.map(|handle| Self {
            file,
            fragments,
            handle,
        }))
    }

    /// Returns the duration of the fragments that overlap `span`.
    pub fn measure_overlap(&self, span: TimeSpan) -> Duration {
        self.fragments
            .iter()
            .filter(|fragment| fragment.span.to > span.from && fragment.span.from < span.to)
            .map(|fragment| fragment.entry.duration())
            .sum()
    }

    pub fn read_init_segment(&self) -> anyhow::Result<Vec<u8>> {
        let first = self.fragments.first().context("the file has no fragment")?;
        self.read_range(0, first.entry.offset.saturating_sub(ENTRY_BOX_SIZE as u64))
    }

    /// Returns the fragment's `moof` and `mdat` boxes.
    pub fn read_boxes(&self, entry: &IndexEntry) -> anyhow::Result<Vec<u8>> {
        self.read_range(entry.offset, entry.end_offset())
    }

    pub fn read_samples(&self, entry: &IndexEntry) -> anyhow::Result<Vec<Sample>> {
        let header = self.read_range(entry.offset, entry.data_offset())?;
        read_samples(&Moof::decode(&mut header.as_slice())?)
    }

    pub fn read_sample_data(&self, entry: &IndexEntry) -> anyhow::Result<Vec<u8>> {
        self.read_range(entry.data_offset(), entry.end_offset())
    }

    fn read_range(&self, start: u64, end: u64) -> anyhow::Result<Vec<u8>> {
        let mut bytes = vec![0; (end - start).try_into()?];
        self.handle
            .read_exact_at(&mut bytes, start)
            .with_context(|| {
                format!(
                    "failed to read bytes {start}..{end} of recording file {}",
                    self.file.id
                )
            })?;
        Ok(bytes)
    }
}

/// Dates each fragment by its arrival, since camera clocks are not trusted. A fragment that was
/// delayed on the network arrives together with its successors, so it is moved back to end
/// where the next one starts.
fn date_fragments(file_started_at: Timestamp, entries: &[IndexEntry]) -> Vec<StoredFragment> {
    let mut next_start = Timestamp::MAX;
    let mut fragments = Vec::with_capacity(entries.len());
    for entry in entries.iter().rev() {
        let duration = entry.duration();
        let start_by_arrival = file_started_at + entry.arrival() - duration;
        let from = start_by_arrival.min(next_start - duration.mul_f64(MIN_CAMERA_SECOND));
        fragments.push(StoredFragment {
            entry: *entry,
            span: TimeSpan {
                from,
                to: from + duration,
            },
        });
        next_start = from;
    }
    fragments.reverse();
    fragments
}
