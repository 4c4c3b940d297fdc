//! The fragment index: a file beside each recording file, with a fixed-size entry per fragment.
//!
//! The recording file repeats each entry in a `free` box before its fragment. The index is
//! therefore derived data, which need not be synced while it is written.

use std::fs::{self, File};
use std::io::{self, Write};
use std::os::unix::fs::FileExt;
use std::path::{Path, PathBuf};
use std::time::Duration;

use bytes::{Buf, BufMut};
use mp4_atom::FourCC;

use super::fragment::ticks_to_duration;
use super::stream_reader::{BOX_HEADER_SIZE, parse_box_header};

pub const ENTRY_SIZE: usize = 25;
pub const ENTRY_BOX_SIZE: usize = BOX_HEADER_SIZE + ENTRY_SIZE;
const ENTRY_BOX_KIND: &[u8; 4] = b"free";
const STARTS_WITH_KEYFRAME_FLAG: u8 = 0b01;
const PRECEDES_KEYFRAME_FLAG: u8 = 0b10;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct IndexEntry {
    /// The position of the fragment's `moof` box in the recording file.
    pub offset: u64,
    /// The size of the `moof` box and the `mdat` header.
    pub header_size: u32,
    pub data_size: u32,
    pub duration_ticks: u32,
    /// When the fragment's last byte arrived, in milliseconds after the file's start time.
    pub arrival_millis: u32,
    pub starts_with_keyframe: bool,
    pub precedes_keyframe: bool,
}

impl IndexEntry {
    pub fn data_offset(&self) -> u64 {
        self.offset.saturating_add(self.header_size.into())
    }

    pub fn end_offset(&self) -> u64 {
        self.data_offset().saturating_add(self.data_size.into())
    }

    pub fn duration(&self) -> Duration {
        ticks_to_duration(self.duration_ticks.into())
    }

    pub fn arrival(&self) -> Duration {
        Duration::from_millis(self.arrival_millis.into())
    }

    pub fn encode(&self) -> Vec<u8> {
        let mut bytes = Vec::with_capacity(ENTRY_SIZE);
        bytes.put_u64(self.offset);
        bytes.put_u32(self.header_size);
        bytes.put_u32(self.data_size);
        bytes.put_u32(self.duration_ticks);
        bytes.put_u32(self.arrival_millis);
        let encode_flag = |is_set, flag| if is_set { flag } else { 0 };
        bytes.put_u8(
            encode_flag(self.starts_with_keyframe, STARTS_WITH_KEYFRAME_FLAG)
                | encode_flag(self.precedes_keyframe, PRECEDES_KEYFRAME_FLAG),
        );
        bytes
    }

    pub fn encode_box(&self) -> Vec<u8> {
        [
            &(ENTRY_BOX_SIZE as u32).to_be_bytes()[..],
            ENTRY_BOX_KIND,
            &self.encode(),
        ]
        .concat()
    }

    fn decode(bytes: &[u8; ENTRY_SIZE]) -> Self {
        let [bytes @ .., flags] = bytes;
        let mut bytes = bytes.as_slice();
        Self {
            offset: bytes.get_u64(),
            header_size: bytes.get_u32(),
            data_size: bytes.get_u32(),
            duration_ticks: bytes.get_u32(),
            arrival_millis: bytes.get_u32(),
            starts_with_keyframe: flags & STARTS_WITH_KEYFRAME_FLAG != 0,
            precedes_keyframe: flags & PRECEDES_KEYFRAME_FLAG != 0,
        }
    }
}

/// What the catalog stores about a closed recording file.
#[derive(Clone, Copy, Debug, Default)]
pub struct FileSummary {
    pub duration: Duration,
    /// The size of the recording file and its index.
    pub byte_count: u64,
}

impl FileSummary {
    pub fn new(last_entry: &IndexEntry, entry_count: usize) -> Self {
        Self {
            duration: last_entry.arrival(),
            byte_count: last_entry.end_offset() + (entry_count * ENTRY_SIZE) as u64,
        }
    }
}

pub fn get_index_path(recording_path: &Path) -> PathBuf {
    recording_path.with_extension("index")
}

/// Turns a `NotFound` error into `None`.
pub fn ignore_missing<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(None),
        result => result.map(Some),
    }
}

/// Returns no entries for a file that is missing.
pub fn read_index(recording_path: &Path) -> io::Result<Vec<IndexEntry>> {
    let bytes = ignore_missing(fs::read(get_index_path(recording_path)))?.unwrap_or_default();
    Ok(bytes.as_chunks().0.iter().map(IndexEntry::decode).collect())
}

/// Truncates a recording file that was not closed to its last complete fragment, and rewrites
/// its index.
pub fn recover_file(recording_path: &Path) -> io::Result<FileSummary> {
    let Some(file) = ignore_missing(File::options().read(true).write(true).open(recording_path))?
    else {
        return Ok(FileSummary::default());
    };
    let entries = scan_entries(&file)?;
    file.set_len(entries.last().map_or(0, IndexEntry::end_offset))?;
    file.sync_all()?;
    let mut index = File::create(get_index_path(recording_path))?;
    index.write_all(
        &entries
            .iter()
            .flat_map(IndexEntry::encode)
            .collect::<Vec<u8>>(),
    )?;
    index.sync_all()?;
    Ok(entries
        .last()
        .map(|last| FileSummary::new(last, entries.len()))
        .unwrap_or_default())
}

fn scan_entries(file: &File) -> io::Result<Vec<IndexEntry>> {
    let file_size = file.metadata()?.len();
    let mut entries = Vec::new();
    let mut position = 0;
    while position + ENTRY_BOX_SIZE as u64 <= file_size {
        let mut header = [0; BOX_HEADER_SIZE];
        file.read_exact_at(&mut header, position)?;
        let (kind, size) = parse_box_header(header);
        if size < BOX_HEADER_SIZE {
            break;
        }
        if kind != FourCC::new(ENTRY_BOX_KIND) {
            position += size as u64;
            continue;
        }
        let mut body = [0; ENTRY_SIZE];
        file.read_exact_at(&mut body, position + BOX_HEADER_SIZE as u64)?;
        let entry = IndexEntry::decode(&body);
        if entry.offset != position + ENTRY_BOX_SIZE as u64 || entry.end_offset() > file_size {
            break;
        }
        position = entry.end_offset();
        entries.push(entry);
    }
    Ok(entries)
}
