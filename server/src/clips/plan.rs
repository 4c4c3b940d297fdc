//! Decides which video an event's clip needs next, and when.

use std::time::Duration;

use serde::{Deserialize, Serialize};
use yardlight_protocol::{StreamKind, TimeSpan, Timestamp, UploadPriority};

use crate::database::store_as_json;

/// The video before an event's start and after its end.
pub const CLIP_PADDING: Duration = Duration::from_secs(5);
/// The time in which a frame reaches the gateway's disk.
const RECORDING_DELAY: Duration = Duration::from_secs(1);
/// The same on a disk that lags.
const MAX_RECORDING_DELAY: Duration = Duration::from_secs(10);
/// A clip needs this much video of its event to show the subject.
const MIN_SUBJECT_DURATION: Duration = Duration::from_millis(500);
/// Keeps the first upload short when an event alerts long after it starts, as loitering does.
const MAX_FIRST_CLIP_DURATION: Duration = Duration::from_secs(10);
/// Leaves time for the verdict, so that an alert's first clip does not wait for a substream clip.
const BACKGROUND_DELAY: Duration = Duration::from_secs(3);
/// An open track is reported every second, so a subject that is unseen for this long has left.
const MIN_ABSENCE_DURATION: Duration = Duration::from_secs(2);

/// Each site uploads one clip at a time in each queue, so a long clip or a backlog never delays
/// the first clip of a new alert.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, sqlx::Type)]
#[sqlx(rename_all = "snake_case")]
pub enum ClipQueue {
    FirstAlertClip,
    AlertClip,
    Background,
}

impl ClipQueue {
    pub fn to_upload_priority(self) -> UploadPriority {
        match self {
            // The owner who taps the push is waiting for it.
            Self::FirstAlertClip => UploadPriority::Playback,
            Self::AlertClip => UploadPriority::AlertClip,
            Self::Background => UploadPriority::Background,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct ClipEvent {
    pub started_at: Timestamp,
    pub last_seen_at: Timestamp,
    pub has_ended: bool,
    /// Delivered to the org's users, or forwarded to the monitoring center.
    pub is_alert: bool,
}

/// A request to the gateway, which answers with as much of `span` as it recorded.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct ClipRange {
    pub stream: StreamKind,
    pub span: TimeSpan,
    /// The answer lacked the end of `span`, which may not have reached the disk yet.
    #[serde(default)]
    pub is_provisional: bool,
}

store_as_json!(ClipRange);

impl ClipRange {
    /// `video_end` is `None` if the answer had no video.
    pub fn with_answer(self, requested_at: Timestamp, video_end: Option<Timestamp>) -> Self {
        let is_short = video_end.is_none_or(|end| end < self.span.to);
        Self {
            is_provisional: is_short && requested_at < self.span.to + MAX_RECORDING_DELAY,
            ..self
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct ClipPlan {
    pub range: ClipRange,
    pub queue: ClipQueue,
    pub due_at: Timestamp,
    /// An answer that ends earlier does not show the subject.
    pub min_end: Timestamp,
}

/// `previous` is the latest request that the gateway answered. Returns `None` when it covers the
/// event's detections so far. The clip of an open event doubles in length with each request, so
/// that all of its uploads together are at most about three times the last.
pub fn plan_clip(
    event: ClipEvent,
    previous: Option<ClipRange>,
    now: Timestamp,
) -> Option<ClipPlan> {
    let (stream, mut queue) = match event.is_alert {
        true => (StreamKind::Main, ClipQueue::AlertClip),
        false => (StreamKind::Sub, ClipQueue::Background),
    };
    let from = event.started_at - CLIP_PADDING;
    let end = event.last_seen_at + CLIP_PADDING;
    let min_end = event.started_at + MIN_SUBJECT_DURATION;
    let previous = previous.filter(|range| range.stream == stream);
    let whole_range = previous.filter(|range| range.span == TimeSpan { from, to: end });
    if whole_range.is_some_and(|range| !range.is_provisional) {
        return None;
    }
    let (to, due_at) = match previous {
        _ if whole_range.is_some() => (end, end + MAX_RECORDING_DELAY),
        _ if event.has_ended => (end, end + RECORDING_DELAY),
        Some(range) => (now.min(end), schedule_longer_clip(event, range.span, now)),
        None if event.is_alert => {
            queue = ClipQueue::FirstAlertClip;
            let due_at = min_end + RECORDING_DELAY;
            (now.min(from + MAX_FIRST_CLIP_DURATION), due_at)
        }
        None => (now.min(end), event.started_at + BACKGROUND_DELAY),
    };
    Some(ClipPlan {
        range: ClipRange {
            stream,
            span: TimeSpan { from, to },
            is_provisional: false,
        },
        queue,
        due_at,
        min_end,
    })
}

/// If the subject has left, waits a few seconds more for the whole clip, which saves an upload.
fn schedule_longer_clip(event: ClipEvent, previous_span: TimeSpan, now: Timestamp) -> Timestamp {
    let doubled_at = previous_span.to + previous_span.duration().max(CLIP_PADDING);
    if now < event.last_seen_at + MIN_ABSENCE_DURATION {
        return doubled_at;
    }
    let completed_at = event.last_seen_at + CLIP_PADDING + RECORDING_DELAY;
    completed_at.clamp(doubled_at, doubled_at + CLIP_PADDING)
}
