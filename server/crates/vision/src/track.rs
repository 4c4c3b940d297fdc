//! One object's state: where it is heading, when to detect it again and when it has gone.

use std::time::Duration;

use yardlight_protocol::{BoundingBox, ObjectKind, Point, Timestamp};

use crate::attributes::AttributeVotes;
use crate::confirmation::{Confirmation, measure_displacement};
use crate::frame::Frame;
use crate::model::Detection;
use crate::reporting::{TrackReporter, TrackUpdate};

/// A box moves when this fraction of its pixels do.
const MIN_MOVING_FRACTION: f32 = 0.1;
/// The weight of the latest step in the velocity.
const VELOCITY_SAMPLE_WEIGHT: f32 = 0.5;
const MAX_EXTRAPOLATION: Duration = Duration::from_secs(1);

/// A stopped vehicle, or a track that is unseen for this long, is detected at this interval.
const SPARSE_DETECTION_INTERVAL: Duration = Duration::from_secs(1);
const CONFIRMED_TRACK_TIMEOUT: Duration = Duration::from_secs(3);
const UNCONFIRMED_TRACK_TIMEOUT: Duration = Duration::from_secs(1);
/// A vehicle that stays within `MAX_STOPPED_DISPLACEMENT` box sizes for this long has parked. Its
/// track closes, so that its event ends and its departure is a new track.
const PARKING_DURATION: Duration = Duration::from_secs(30);
const MAX_STOPPED_DISPLACEMENT: f32 = 0.25;

/// A detection together with the frame in which it was made.
#[derive(Clone)]
pub struct Observation {
    pub detection: Detection,
    pub moving_fraction: f32,
    pub frame: Frame,
    pub at: Timestamp,
}

impl Observation {
    pub fn is_moving(&self) -> bool {
        self.moving_fraction >= MIN_MOVING_FRACTION
    }

    pub fn is_vehicle(&self) -> bool {
        self.detection.class.kind() == ObjectKind::Vehicle
    }
}

pub struct Track {
    /// People and animals share tracks, since the detector confuses them; vehicles have their own.
    pub is_vehicle: bool,
    pub confirmation: Confirmation,
    attributes: AttributeVotes,
    reporter: TrackReporter,
    last_box: BoundingBox,
    /// In pixels per second; `None` until the second detection.
    velocity: Option<Point>,
    last_seen_at: Timestamp,
    last_moving_at: Timestamp,
    last_searched_at: Timestamp,
    /// Where and since when the object has stayed in one place.
    stopped_box: BoundingBox,
    stopped_at: Timestamp,
}

impl Track {
    pub fn start(observation: &Observation, reference_frame: Frame) -> Self {
        let (bounding_box, at) = (observation.detection.bounding_box, observation.at);
        let mut track = Self {
            is_vehicle: observation.is_vehicle(),
            confirmation: Confirmation::new(reference_frame, bounding_box),
            attributes: AttributeVotes::default(),
            reporter: TrackReporter::new(observation),
            last_box: bounding_box,
            velocity: None,
            last_seen_at: at,
            last_moving_at: at,
            last_searched_at: at,
            stopped_box: bounding_box,
            stopped_at: at,
        };
        track.add_observation(observation);
        track
    }

    pub fn add_observation(&mut self, observation: &Observation) {
        let (bounding_box, at) = (observation.detection.bounding_box, observation.at);
        self.update_velocity(&bounding_box, at);
        self.last_box = bounding_box;
        self.last_seen_at = at;
        if observation.is_moving() {
            self.last_moving_at = at;
        }
        if measure_displacement(&self.stopped_box, &bounding_box) > MAX_STOPPED_DISPLACEMENT {
            (self.stopped_box, self.stopped_at) = (bounding_box, at);
        }
        self.confirmation.add_observation(observation);
        self.attributes.add_observation(observation);
        self.reporter.add_observation(observation);
    }

    fn update_velocity(&mut self, bounding_box: &BoundingBox, at: Timestamp) {
        let elapsed_seconds = at.duration_since(self.last_seen_at).as_secs_f32();
        if elapsed_seconds == 0.0 {
            return;
        }
        let (from, to) = (self.last_box.center(), bounding_box.center());
        let sample = Point {
            x: (to.x - from.x) / elapsed_seconds,
            y: (to.y - from.y) / elapsed_seconds,
        };
        let previous = self.velocity.unwrap_or(sample);
        self.velocity = Some(Point {
            x: previous.x + (sample.x - previous.x) * VELOCITY_SAMPLE_WEIGHT,
            y: previous.y + (sample.y - previous.y) * VELOCITY_SAMPLE_WEIGHT,
        });
    }

    pub fn has_velocity(&self) -> bool {
        self.velocity.is_some()
    }

    pub fn predict_box(&self, at: Timestamp) -> BoundingBox {
        let Some(velocity) = self.velocity else {
            return self.last_box;
        };
        let seconds = at
            .duration_since(self.last_seen_at)
            .min(MAX_EXTRAPOLATION)
            .as_secs_f32();
        self.last_box
            .translate(velocity.x * seconds, velocity.y * seconds)
    }

    /// Returns where to run the detector for this track, unless it can skip the frame at `at`.
    pub fn take_search_box(&mut self, at: Timestamp) -> Option<BoundingBox> {
        let last_active_at = if self.is_vehicle {
            self.last_moving_at
        } else {
            self.last_seen_at
        };
        let is_due = at.duration_since(last_active_at) <= SPARSE_DETECTION_INTERVAL
            || at.duration_since(self.last_searched_at) >= SPARSE_DETECTION_INTERVAL;
        is_due.then(|| {
            self.last_searched_at = at;
            self.predict_box(at)
        })
    }

    pub fn has_ended(&self, at: Timestamp) -> bool {
        if !self.confirmation.is_confirmed() {
            return at.duration_since(self.last_moving_at) > UNCONFIRMED_TRACK_TIMEOUT;
        }
        let has_parked = self.is_vehicle && at.duration_since(self.stopped_at) >= PARKING_DURATION;
        has_parked || at.duration_since(self.last_seen_at) > CONFIRMED_TRACK_TIMEOUT
    }

    pub fn take_due_update(&mut self, at: Timestamp) -> Option<TrackUpdate> {
        let is_due = self.confirmation.is_confirmed() && self.reporter.is_report_due(at);
        is_due.then(|| self.reporter.take_update(&self.attributes, at))
    }

    /// Returns the last update of a confirmed track. An unconfirmed track is never reported.
    pub fn close(self) -> Option<TrackUpdate> {
        let is_confirmed = self.confirmation.is_confirmed();
        is_confirmed.then(|| self.reporter.close(&self.attributes, self.last_seen_at))
    }
}
