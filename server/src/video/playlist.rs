//! HLS media playlists (RFC 8216) for fragmented MP4 segments.

use std::collections::VecDeque;
use std::time::Duration;

use yardlight_protocol::{Segment, SegmentId, Timestamp};

/// Apple's authoring rules ask for at least 6 segments in a live playlist.
const MIN_LIVE_SEGMENT_COUNT: usize = 6;

struct PlaylistEntry {
    segment: Segment,
    /// The first segment since the latest discontinuity, whose init segment this one shares.
    init_id: SegmentId,
    /// Continuous between discontinuities, since a jump can freeze ExoPlayer.
    program_date_time: Timestamp,
    follows_discontinuity: bool,
}

/// One player's sliding window. A player requires that a sequence number keeps its URI and that
/// the target duration never changes, so the window lives as long as the playback.
pub struct LivePlaylist {
    target_seconds: u32,
    media_sequence: u64,
    discontinuity_sequence: u64,
    entries: VecDeque<PlaylistEntry>,
    has_ended: bool,
    first_segment_id: Option<SegmentId>,
}

impl LivePlaylist {
    /// `segments` are consecutive segments of one run.
    pub fn new(segments: &[Segment]) -> Self {
        let mut playlist = Self {
            target_seconds: segments.iter().map(round_seconds).fold(1, u32::max),
            media_sequence: 0,
            discontinuity_sequence: 0,
            entries: VecDeque::new(),
            has_ended: false,
            first_segment_id: segments.first().map(|segment| segment.id),
        };
        playlist.append_segments(segments);
        playlist
    }

    /// Slides the window to `segments`, the newest of the gateway's current run. A segment
    /// longer than the target duration ends the playlist, and the player starts a new one.
    pub fn update(&mut self, segments: &[Segment]) {
        self.append_segments(segments);
        let min_duration = Duration::from_secs(self.target_seconds.into()) * 3;
        while self.entries.len() > MIN_LIVE_SEGMENT_COUNT
            && self
                .entries
                .iter()
                .skip(1)
                .map(|entry| entry.segment.duration())
                .sum::<Duration>()
                >= min_duration
            && let Some(removed) = self.entries.pop_front()
        {
            self.media_sequence += 1;
            self.discontinuity_sequence += u64::from(removed.follows_discontinuity);
        }
    }

    /// False for video from before the playback started.
    pub fn includes_segment(&self, id: SegmentId) -> bool {
        self.first_segment_id.is_some_and(|first_id| id >= first_id)
    }

    pub fn render(&self) -> String {
        self.render_with_tag(&format!(
            "#EXT-X-DISCONTINUITY-SEQUENCE:{}",
            self.discontinuity_sequence
        ))
    }

    fn append_segments(&mut self, segments: &[Segment]) {
        let mut predecessor_id = segments.first().and_then(|Segment { id, .. }| {
            id.index
                .checked_sub(1)
                .map(|index| SegmentId { index, ..*id })
        });
        for &segment in segments {
            let last = self.entries.back();
            if last.is_none_or(|last| segment.id > last.segment.id) {
                self.has_ended |= round_seconds(&segment) > self.target_seconds;
                if self.has_ended {
                    return;
                }
                self.entries
                    .push_back(create_entry(segment, predecessor_id, last));
            }
            predecessor_id = Some(segment.id);
        }
    }

    fn render_with_tag(&self, header_tag: &str) -> String {
        let mut lines = vec![
            "#EXTM3U".to_owned(),
            "#EXT-X-VERSION:6".to_owned(),
            format!("#EXT-X-TARGETDURATION:{}", self.target_seconds),
            format!("#EXT-X-MEDIA-SEQUENCE:{}", self.media_sequence),
            header_tag.to_owned(),
            "#EXT-X-INDEPENDENT-SEGMENTS".to_owned(),
        ];
        for (index, entry) in self.entries.iter().enumerate() {
            if entry.follows_discontinuity {
                lines.push("#EXT-X-DISCONTINUITY".to_owned());
            }
            if index == 0 || entry.follows_discontinuity {
                lines.push(format!(
                    "#EXT-X-MAP:URI=\"{}\"",
                    format_uri(entry.init_id, "init.mp4")
                ));
            }
            lines.push(format!(
                "#EXT-X-PROGRAM-DATE-TIME:{}",
                entry.program_date_time
            ));
            lines.push(format!(
                "#EXTINF:{:.6},",
                entry.segment.duration().as_secs_f64()
            ));
            lines.push(format_uri(entry.segment.id, "media.m4s"));
        }
        if self.has_ended {
            lines.push("#EXT-X-ENDLIST".to_owned());
        }
        lines.join("\n") + "\n"
    }
}

/// `segments` are consecutive segments of one run.
pub fn render_recorded_playlist(segments: &[Segment]) -> String {
    LivePlaylist {
        has_ended: true,
        ..LivePlaylist::new(segments)
    }
    .render_with_tag("#EXT-X-PLAYLIST-TYPE:VOD")
}

/// `predecessor_id` is the segment before `segment` in its run, if it is known.
fn create_entry(
    segment: Segment,
    predecessor_id: Option<SegmentId>,
    last: Option<&PlaylistEntry>,
) -> PlaylistEntry {
    let last_end = last.map_or(Timestamp::MIN, |last| {
        last.program_date_time + last.segment.duration()
    });
    match last {
        Some(last) if Some(last.segment.id) == predecessor_id => PlaylistEntry {
            segment,
            init_id: last.init_id,
            program_date_time: last_end,
            follows_discontinuity: false,
        },
        _ => PlaylistEntry {
            segment,
            init_id: segment.id,
            program_date_time: segment.started_at.max(last_end),
            follows_discontinuity: last.is_some(),
        },
    }
}

fn round_seconds(segment: &Segment) -> u32 {
    segment.duration().as_secs_f64().round() as u32
}

/// Relative, so that it inherits the token in the playlist's path.
fn format_uri(id: SegmentId, file_name: &str) -> String {
    format!("segments/{}/{}/{file_name}", id.file_id, id.index)
}
