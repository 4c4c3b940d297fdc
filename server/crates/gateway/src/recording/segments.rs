//! Groups fragments into HLS segments.

use std::time::Duration;

use yardlight_protocol::{CameraId, Segment, SegmentId, StreamKind, TimeSpan, Timestamp};

use super::file_reader::{FileReader, StoredFragment};
use super::recorder::{Recorder, order_streams};

/// Shorter keyframe intervals are joined, to about 1 s.
const MIN_SEGMENT_DURATION: Duration = Duration::from_millis(900);
const LIVE_SEGMENT_COUNT: usize = 8;
const MAX_LIST_DURATION: Duration = Duration::from_secs(15 * 60);
const MAX_LIST_FILE_COUNT: u32 = 4;
/// Players compute the time of day as the list's start plus their position, so a list ends
/// before that sum would be wrong by more than this.
const MAX_CLOCK_ERROR_MILLIS: u64 = 750;

/// Returns a file's complete segments. `precedes_keyframe` completes the newest one of an open
/// file without the 0.5 s wait for the next fragment, which would add to the live delay.
pub fn split_segments(reader: &FileReader) -> Vec<(Segment, &[StoredFragment])> {
    let mut segments = Vec::new();
    let mut start_index = 0;
    let mut duration = Duration::ZERO;
    for (index, fragment) in reader.fragments.iter().enumerate() {
        duration += fragment.entry.duration();
        let next = reader.fragments.get(index + 1);
        let precedes_keyframe = fragment.entry.precedes_keyframe
            || next.is_some_and(|next| next.entry.starts_with_keyframe);
        let ends_file = next.is_none() && !reader.file.is_open;
        if ends_file || (precedes_keyframe && duration >= MIN_SEGMENT_DURATION) {
            let segment = Segment {
                id: SegmentId {
                    file_id: reader.file.id,
                    index: segments.len() as u32,
                },
                run_id: reader.file.run_id,
                started_at: reader.fragments[start_index].span.from,
                duration_micros: duration.as_micros().try_into().unwrap_or(u32::MAX),
            };
            segments.push((segment, &reader.fragments[start_index..=index]));
            start_index = index + 1;
            duration = Duration::ZERO;
        }
    }
    segments
}

fn list_segments(readers: &[FileReader]) -> Vec<Segment> {
    readers
        .iter()
        .flat_map(split_segments)
        .map(|(segment, _)| segment)
        .collect()
}

/// Returns the leading segments that play without a gap.
fn take_continuous(mut segments: Vec<Segment>) -> Vec<Segment> {
    let Some(&first) = segments.first() else {
        return segments;
    };
    let mut position = Duration::ZERO;
    let mut continuous_count = 0;
    for segment in &segments {
        let clock_error = (first.started_at + position)
            .as_millis()
            .abs_diff(segment.started_at.as_millis());
        if segment.run_id != first.run_id
            || clock_error > MAX_CLOCK_ERROR_MILLIS
            || position >= MAX_LIST_DURATION
        {
            break;
        }
        position += segment.duration();
        continuous_count += 1;
    }
    segments.truncate(continuous_count);
    segments
}

impl Recorder {
    pub async fn list_live_segments(
        &self,
        camera_id: CameraId,
        stream: StreamKind,
    ) -> anyhow::Result<Vec<Segment>> {
        self.correct_file_times().await?;
        for stream in order_streams(stream) {
            // The state exists for as long as the stream is connected, also between two files.
            if self.lock_state().streams.contains_key(&(camera_id, stream)) {
                let files = self.catalog.list_newest_files(camera_id, stream).await?;
                let mut segments = list_segments(&self.open_readers(files).await?);
                return Ok(segments.split_off(segments.len().saturating_sub(LIVE_SEGMENT_COUNT)));
            }
        }
        Ok(Vec::new())
    }

    pub async fn list_recorded_segments(
        &self,
        camera_id: CameraId,
        stream: StreamKind,
        from: Timestamp,
    ) -> anyhow::Result<Vec<Segment>> {
        let span = TimeSpan {
            from,
            to: Timestamp::MAX,
        };
        let readers = self
            .open_span(camera_id, stream, span, MAX_LIST_FILE_COUNT)
            .await?;
        let mut segments = list_segments(&readers);
        segments.retain(|segment| segment.started_at + segment.duration() > from);
        Ok(take_continuous(segments))
    }
}
