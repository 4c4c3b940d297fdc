//! Decides when a confirmed track is reported, and builds the report.

use std::time::Duration;

use yardlight_protocol::{Timestamp, TrackId, TrackPoint, TrackReport};

use crate::attributes::Attributes;
use crate::observation::Observation;
use crate::points::PointBuffer;
use crate::snapshot_selection::SnapshotSelector;
use crate::trajectory::Trajectory;

const REPORT_INTERVAL: Duration = Duration::from_secs(1);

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
    points: PointBuffer,
    snapshots: SnapshotSelector,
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
            points: PointBuffer::default(),
            snapshots: SnapshotSelector::new(at),
        }
    }

    pub fn add_observation(&mut self, observation: &Observation, trajectory: &Trajectory) {
        let (detection, at) = (&observation.detection, observation.at);
        let point = TrackPoint {
            at,
            bounding_box: observation
                .frame
                .size()
                .to_fractions(&trajectory.predict_box(at)),
            score: detection.score,
        };
        self.points
            .add_point(point, trajectory.measure_visibility(detection));
        self.snapshots.add_observation(observation);
        if !self.has_reported() {
            self.started_at = self.points.first_point_at().unwrap_or(at);
        }
    }

    pub fn has_reported(&self) -> bool {
        self.next_sequence > 0
    }

    pub fn is_report_due(&self, at: Timestamp) -> bool {
        self.points.first_point_at().is_some()
            && (at >= self.next_report_at || self.snapshots.are_crops_due(at))
    }

    pub fn take_update(&mut self, attributes: &Attributes, at: Timestamp) -> TrackUpdate {
        let (crops, crop_jpegs) = self.snapshots.take_crops(at).into_iter().unzip();
        let (frame, frame_jpeg) = self.snapshots.take_frame().unzip();
        let report = TrackReport {
            track_id: self.track_id,
            sequence: self.next_sequence,
            object_class: attributes
                .class_votes
                .decide_class()
                .expect("a track starts with a detection"),
            color: attributes.decide_color(),
            has_bag: attributes.bag.has_bag(),
            started_at: self.started_at,
            is_closed: false,
            aspect_ratio: self.aspect_ratio,
            points: self.points.take_points(),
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

    pub fn close(mut self, attributes: &Attributes, at: Timestamp) -> TrackUpdate {
        let mut update = self.take_update(attributes, at);
        update.report.is_closed = true;
        update
    }
}
