//! Which times of a camera are on disk.

use std::collections::HashSet;
use std::path::{Path, PathBuf};
use std::time::Duration;

use yardlight_protocol::{CameraId, StreamKind, TimeSpan};

use super::catalog::RecordingFile;
use super::fragment_index::{ignore_missing, read_index};
use super::recorder::Recorder;
use super::run_blocking;

const MIN_GAP: Duration = Duration::from_secs(2);
/// Gaps too narrow to draw are closed, which bounds the reply to about this many spans.
const MAX_SPAN_COUNT: u32 = 2_000;

impl Recorder {
    pub async fn get_coverage(
        &self,
        camera_id: CameraId,
        span: TimeSpan,
    ) -> anyhow::Result<Vec<TimeSpan>> {
        self.correct_file_times().await?;
        let mut files = Vec::new();
        for stream in [StreamKind::Main, StreamKind::Sub] {
            files.extend(
                self.catalog
                    .list_files(camera_id, stream, span, u32::MAX)
                    .await?,
            );
        }
        let settings = self.settings.clone();
        let spans =
            run_blocking(move || read_file_spans(&settings.recording_directory, &files)).await?;
        Ok(merge_spans(
            spans,
            MIN_GAP.max(span.duration() / MAX_SPAN_COUNT),
        ))
    }
}

/// Leaves out files that are no longer on disk. It lists directories, which unlike a `stat` of
/// each file takes no seek per file.
fn read_file_spans(
    recording_directory: &Path,
    files: &[RecordingFile],
) -> anyhow::Result<Vec<TimeSpan>> {
    let directories: HashSet<PathBuf> = files
        .iter()
        .map(|file| file.get_directory(recording_directory))
        .collect();
    let mut existing_paths = HashSet::new();
    for directory in directories {
        for entry in ignore_missing(std::fs::read_dir(directory))?
            .into_iter()
            .flatten()
        {
            existing_paths.insert(entry?.path());
        }
    }
    let mut spans = Vec::new();
    for file in files {
        let path = file.get_path(recording_directory);
        let to = if file.is_open {
            file.started_at
                + read_index(&path)?
                    .last()
                    .map_or(Duration::ZERO, |entry| entry.arrival())
        } else {
            file.ended_at
        };
        if to > file.started_at && existing_paths.contains(&path) {
            spans.push(TimeSpan {
                from: file.started_at,
                to,
            });
        }
    }
    Ok(spans)
}

fn merge_spans(mut spans: Vec<TimeSpan>, min_gap: Duration) -> Vec<TimeSpan> {
    spans.sort_by_key(|span| span.from);
    let mut merged: Vec<TimeSpan> = Vec::new();
    for span in spans {
        match merged.last_mut() {
            Some(last) if span.from < last.to + min_gap => last.to = last.to.max(span.to),
            _ => merged.push(span),
        }
    }
    merged
}
