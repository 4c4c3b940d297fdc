//! Chooses and encodes the crops and the whole frame that go with a track's reports.

use std::collections::VecDeque;
use std::time::Duration;

use yardlight_protocol::{BoundingBox, SnapshotMetadata, Timestamp};

use crate::boxes::is_on_border;
use crate::enhancement::prepare_crop;
use crate::images::Window;
use crate::jpeg::encode_jpeg;
use crate::model::MIN_SUBJECT_SIDE;
use crate::observation::Observation;
use crate::snapshots::encode_snapshot;

/// A report has this many crops or none, so that the server can verify each report on its own.
pub const CROPS_PER_REPORT: usize = 2;
/// This many reports are sent as soon as they have fresh crops. After them, the interval between
/// reports with crops doubles from `MIN_CROP_INTERVAL` to `MAX_CROP_INTERVAL`.
const IMMEDIATE_CROP_REPORT_COUNT: u32 = 8;
const MIN_CROP_INTERVAL: Duration = Duration::from_secs(1);
const MAX_CROP_INTERVAL: Duration = Duration::from_secs(16);
/// A crop's side, as a multiple of its subject's longer side.
const CROP_CONTEXT: f32 = 2.0;
const CROP_QUALITY: u8 = 90;
/// Verification needs no more pixels than this.
const MAX_CROP_SIDE: f32 = 224.0;

/// The frame is sent again when the view of the object is better by this factor.
const MIN_VIEW_IMPROVEMENT: f32 = 1.3;

type EncodedSnapshot = (SnapshotMetadata, Vec<u8>);

pub struct SnapshotSelector {
    /// The latest observations that have not been sent as crops.
    crop_candidates: VecDeque<Observation>,
    crop_report_count: u32,
    next_crops_at: Timestamp,
    /// The best view since the last sent frame, if it improves on that frame.
    frame_candidate: Option<Observation>,
    min_view_quality: f32,
}

impl SnapshotSelector {
    pub fn new(at: Timestamp) -> Self {
        Self {
            crop_candidates: VecDeque::new(),
            crop_report_count: 0,
            next_crops_at: at,
            frame_candidate: None,
            min_view_quality: 0.0,
        }
    }

    pub fn add_observation(&mut self, observation: &Observation) {
        self.crop_candidates.push_back(observation.clone());
        if self.crop_candidates.len() > CROPS_PER_REPORT {
            self.crop_candidates.pop_front();
        }

        let view_quality = measure_view_quality(observation);
        if view_quality >= self.min_view_quality {
            self.min_view_quality = view_quality;
            self.frame_candidate = Some(observation.clone());
        }
    }

    pub fn are_crops_due(&self, at: Timestamp) -> bool {
        at >= self.next_crops_at && self.crop_candidates.len() == CROPS_PER_REPORT
    }

    pub fn take_crops(&mut self, at: Timestamp) -> Vec<EncodedSnapshot> {
        if !self.are_crops_due(at) {
            return Vec::new();
        }
        self.crop_report_count += 1;
        if let Some(exponent) = self
            .crop_report_count
            .checked_sub(IMMEDIATE_CROP_REPORT_COUNT)
        {
            let interval = MIN_CROP_INTERVAL * 2u32.saturating_pow(exponent);
            self.next_crops_at = at + interval.min(MAX_CROP_INTERVAL);
        }
        std::mem::take(&mut self.crop_candidates)
            .iter()
            .map(encode_crop)
            .collect()
    }

    pub fn take_frame(&mut self) -> Option<EncodedSnapshot> {
        let observation = self.frame_candidate.take()?;
        self.min_view_quality *= MIN_VIEW_IMPROVEMENT;
        Some(encode_frame(&observation))
    }
}

/// Favors a large, confident detection, and halves one that is near the frame's border.
fn measure_view_quality(observation: &Observation) -> f32 {
    let subject = &observation.detection.bounding_box;
    let quality = observation.detection.score * subject.area().sqrt();
    // A thumbnail can center the subject only if it has room on both sides.
    let width = subject.width + subject.height;
    let surroundings = BoundingBox::from_center(subject.center(), width, subject.height);
    if is_on_border(&surroundings, observation.frame.size()) {
        quality / 2.0
    } else {
        quality
    }
}

fn encode_crop(observation: &Observation) -> EncodedSnapshot {
    let subject = &observation.detection.bounding_box;
    let side = subject.longer_side().max(MIN_SUBJECT_SIDE) * CROP_CONTEXT;
    let window = Window::fit_square(subject.center(), side, observation.frame.size());
    // The crop is enhanced here, since JPEG quantization would erase the faint edges of a dark one.
    let image = prepare_crop(&observation.frame, window, (MAX_CROP_SIDE / side).min(1.0));
    (
        describe_snapshot(observation, window),
        encode_jpeg(&image, CROP_QUALITY),
    )
}

fn encode_frame(observation: &Observation) -> EncodedSnapshot {
    let window = Window::covering(observation.frame.size());
    (
        describe_snapshot(observation, window),
        encode_snapshot(&observation.frame),
    )
}

fn describe_snapshot(observation: &Observation, window: Window) -> SnapshotMetadata {
    SnapshotMetadata {
        at: observation.at,
        bounding_box: window.to_fractions(&observation.detection.bounding_box),
    }
}
