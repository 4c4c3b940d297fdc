//! Decides when a confirmed track is reported, and which snapshots go with the report.

use std::collections::VecDeque;
use std::time::Duration;

use yardlight_protocol::{
    BoundingBox, SnapshotMetadata, Timestamp, TrackId, TrackPoint, TrackReport,
};

use crate::attributes::AttributeVotes;
use crate::detections::find_touched_edges;
use crate::enhancement::prepare_crop;
use crate::images::Window;
use crate::jpeg::encode_jpeg;
use crate::snapshots::encode_snapshot;
use crate::track::Observation;

/// A report has this many crops or none, so that the server can verify each report on its own.
pub const CROPS_PER_REPORT: usize = 2;
const REPORT_INTERVAL: Duration = Duration::from_secs(1);
/// A track that takes long to confirm keeps only this many of its latest points.
const MAX_POINTS_PER_REPORT: usize = 25;
/// A box with a lower score is imprecise, and is reported only to show that the object is there.
const MIN_POINT_SCORE: f32 = 0.4;

/// This many reports are sent as soon as they have fresh crops. After them, the interval between
/// reports with crops doubles from `REPORT_INTERVAL` to `MAX_CROP_INTERVAL`.
const IMMEDIATE_CROP_REPORT_COUNT: u32 = 5;
const MAX_CROP_INTERVAL: Duration = Duration::from_secs(16);
/// A crop's side, as a multiple of its subject's longer side.
const CROP_CONTEXT: f32 = 2.0;
const CROP_QUALITY: u8 = 90;
/// Verification needs no more pixels than this.
const MAX_CROP_SIDE: f32 = 224.0;

/// The frame is sent again when the view of the object is better by this factor.
const MIN_VIEW_IMPROVEMENT: f32 = 1.3;

/// A report with the JPEGs that its `crops` and `frame` describe.
#[derive(Clone, Debug)]
pub struct TrackUpdate {
    pub report: TrackReport,
    pub crop_jpegs: Vec<Vec<u8>>,
    pub frame_jpeg: Option<Vec<u8>>,
}

pub struct TrackReporter {
    track_id: TrackId,
    aspect_ratio: f32,
    started_at: Timestamp,
    next_sequence: u32,
    next_report_at: Timestamp,
    points: VecDeque<TrackPoint>,
    /// The latest observations that have not been sent as crops.
    crop_candidates: VecDeque<Observation>,
    crop_report_count: u32,
    next_crops_at: Timestamp,
    /// The best view since the last sent frame, if it improves on that frame.
    frame_candidate: Option<Observation>,
    min_view_quality: f32,
}

impl TrackReporter {
    pub fn new(first_observation: &Observation) -> Self {
        let (size, at) = (first_observation.frame.size(), first_observation.at);
        Self {
            track_id: TrackId::generate(),
            aspect_ratio: size.width as f32 / size.height as f32,
            started_at: at,
            next_sequence: 0,
            next_report_at: at,
            points: VecDeque::new(),
            crop_candidates: VecDeque::new(),
            crop_report_count: 0,
            next_crops_at: at,
            frame_candidate: None,
            min_view_quality: 0.0,
        }
    }

    /// `smoothed_box` is the object's estimated extent, including any part of it that is hidden.
    pub fn add_observation(&mut self, observation: &Observation, smoothed_box: &BoundingBox) {
        let score = observation.detection.score;
        let bounding_box = observation.frame.size().to_fractions(smoothed_box);
        if score >= MIN_POINT_SCORE || self.points.is_empty() {
            self.points.push_back(TrackPoint {
                at: observation.at,
                bounding_box,
                score,
            });
        }
        if self.points.len() > MAX_POINTS_PER_REPORT {
            self.points.pop_front();
        }
        if self.next_sequence == 0 {
            self.started_at = self.points[0].at;
        }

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

    pub fn is_report_due(&self, at: Timestamp) -> bool {
        !self.points.is_empty() && (at >= self.next_report_at || self.are_crops_due(at))
    }

    pub fn take_update(&mut self, attributes: &AttributeVotes, at: Timestamp) -> TrackUpdate {
        let (crops, crop_jpegs) = self.take_crops(at).iter().map(encode_crop).unzip();
        let (frame, frame_jpeg) = self.take_frame().as_ref().map(encode_frame).unzip();
        let report = TrackReport {
            track_id: self.track_id,
            sequence: self.next_sequence,
            object_class: attributes.class(),
            color: attributes.color(),
            has_bag: attributes.has_bag(),
            started_at: self.started_at,
            is_closed: false,
            aspect_ratio: self.aspect_ratio,
            points: self.points.drain(..).collect(),
            crops,
            frame,
        };
        self.next_sequence += 1;
        self.next_report_at = at + REPORT_INTERVAL;
        TrackUpdate {
            report,
            crop_jpegs,
            frame_jpeg,
        }
    }

    pub fn close(mut self, attributes: &AttributeVotes, at: Timestamp) -> TrackUpdate {
        let mut update = self.take_update(attributes, at);
        update.report.is_closed = true;
        update
    }

    fn are_crops_due(&self, at: Timestamp) -> bool {
        at >= self.next_crops_at && self.crop_candidates.len() == CROPS_PER_REPORT
    }

    fn take_crops(&mut self, at: Timestamp) -> Vec<Observation> {
        if !self.are_crops_due(at) {
            return Vec::new();
        }
        self.crop_report_count += 1;
        if let Some(exponent) = self
            .crop_report_count
            .checked_sub(IMMEDIATE_CROP_REPORT_COUNT)
        {
            let interval = REPORT_INTERVAL * 2u32.saturating_pow(exponent);
            self.next_crops_at = at + interval.min(MAX_CROP_INTERVAL);
        }
        self.crop_candidates.drain(..).collect()
    }

    fn take_frame(&mut self) -> Option<Observation> {
        let observation = self.frame_candidate.take()?;
        self.min_view_quality *= MIN_VIEW_IMPROVEMENT;
        Some(observation)
    }
}

/// Favors a large, confident detection, and halves one that is near the frame's border.
fn measure_view_quality(observation: &Observation) -> f32 {
    let subject = &observation.detection.bounding_box;
    let quality = observation.detection.score * subject.area().sqrt();
    // A thumbnail can center the subject only if it has room on both sides.
    let width = subject.width + subject.height;
    let surroundings = BoundingBox::from_center(subject.center(), width, subject.height);
    let frame_window = Window::covering(observation.frame.size());
    if find_touched_edges(&surroundings, frame_window).contains(&true) {
        quality / 2.0
    } else {
        quality
    }
}

fn encode_crop(observation: &Observation) -> (SnapshotMetadata, Vec<u8>) {
    let subject = &observation.detection.bounding_box;
    let side = subject.longer_side() * CROP_CONTEXT;
    let window = Window::fit_square(subject.center(), side, observation.frame.size());
    // The crop is enhanced here, since JPEG quantization would erase the faint edges of a dark one.
    let image = prepare_crop(&observation.frame, window, (MAX_CROP_SIDE / side).min(1.0));
    (
        describe_snapshot(observation, window),
        encode_jpeg(&image, CROP_QUALITY),
    )
}

fn encode_frame(observation: &Observation) -> (SnapshotMetadata, Vec<u8>) {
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
