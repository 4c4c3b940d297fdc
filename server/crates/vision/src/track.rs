//! One object's state: where it is heading, when to detect it again and when it has gone.

use std::time::Duration;

use yardlight_protocol::{BoundingBox, ObjectKind, Timestamp};

use crate::appearance::Appearance;
use crate::attributes::AttributeVotes;
use crate::confirmation::{Confirmation, measure_displacement};
use crate::frame::Frame;
use crate::model::Detection;
use crate::reporting::{TrackReporter, TrackUpdate};
use crate::trajectory::Trajectory;

/// A box moves when this fraction of its pixels do.
const MIN_PERSON_MOVING_FRACTION: f32 = 0.05;
const MIN_VEHICLE_MOVING_FRACTION: f32 = 0.2;

/// A stopped vehicle, or a track that is unseen for this long, is detected at this interval.
const SPARSE_DETECTION_INTERVAL: Duration = Duration::from_secs(1);
const CONFIRMED_TRACK_TIMEOUT: Duration = Duration::from_secs(3);
const UNCONFIRMED_TRACK_TIMEOUT: Duration = Duration::from_secs(1);
/// A vehicle that stays within `MAX_STOPPED_DISPLACEMENT` box sizes for this long has parked. Its
/// track closes, so that its event ends and its departure is a new track.
const PARKING_DURATION: Duration = Duration::from_secs(30);
const MAX_STOPPED_DISPLACEMENT: f32 = 0.25;
const MAX_DRIVING_PAUSE: Duration = Duration::from_secs(1);

/// A detection together with the frame in which it was made.
#[derive(Clone)]
pub struct Observation {
    pub detection: Detection,
    pub moving_fraction: f32,
    pub appearance: Appearance,
    pub frame: Frame,
    pub at: Timestamp,
}

impl Observation {
    pub fn is_moving(&self) -> bool {
        let min_fraction = if self.is_vehicle() {
            MIN_VEHICLE_MOVING_FRACTION
        } else {
            MIN_PERSON_MOVING_FRACTION
        };
        self.moving_fraction >= min_fraction
    }

    pub fn is_vehicle(&self) -> bool {
        self.detection.class.kind() == ObjectKind::Vehicle
    }
}

pub struct Track {
    /// People and animals share tracks, since the detector confuses them; vehicles have their own.
    pub is_vehicle: bool,
    pub confirmation: Confirmation,
    pub trajectory: Trajectory,
    pub appearance: Appearance,
    attributes: AttributeVotes,
    reporter: TrackReporter,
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
            trajectory: Trajectory::new(bounding_box, at),
            appearance: observation.appearance,
            attributes: AttributeVotes::default(),
            reporter: TrackReporter::new(observation),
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
        self.trajectory.add_box(&bounding_box, at);
        self.appearance.blend(&observation.appearance);
        if observation.is_moving() {
            self.last_moving_at = at;
        }
        if measure_displacement(&self.stopped_box, &bounding_box) > MAX_STOPPED_DISPLACEMENT {
            (self.stopped_box, self.stopped_at) = (bounding_box, at);
        }
        self.confirmation.add_observation(observation);
        self.attributes.add_observation(observation);
        self.reporter
            .add_observation(observation, &self.trajectory.predict_box(at));
    }

    /// Returns where to run the detector for this track, unless it can skip the frame at `at`.
    pub fn take_search_box(&mut self, at: Timestamp) -> Option<BoundingBox> {
        let last_active_at = if self.is_vehicle {
            self.last_moving_at
        } else {
            self.trajectory.last_seen_at
        };
        let is_due = at.duration_since(last_active_at) <= SPARSE_DETECTION_INTERVAL
            || at.duration_since(self.last_searched_at) >= SPARSE_DETECTION_INTERVAL;
        is_due.then(|| {
            self.last_searched_at = at;
            self.trajectory.predict_box(at)
        })
    }

    pub fn is_driving(&self, at: Timestamp) -> bool {
        self.is_vehicle
            && self.confirmation.is_confirmed()
            && at.duration_since(self.stopped_at) <= MAX_DRIVING_PAUSE
    }

    pub fn has_ended(&self, at: Timestamp) -> bool {
        if !self.confirmation.is_confirmed() {
            return at.duration_since(self.last_moving_at) > UNCONFIRMED_TRACK_TIMEOUT;
        }
        let has_parked = self.is_vehicle && at.duration_since(self.stopped_at) >= PARKING_DURATION;
        has_parked || at.duration_since(self.trajectory.last_seen_at) > CONFIRMED_TRACK_TIMEOUT
    }

    pub fn take_due_update(&mut self, at: Timestamp) -> Option<TrackUpdate> {
        let is_due = self.confirmation.is_confirmed() && self.reporter.is_report_due(at);
        is_due.then(|| self.reporter.take_update(&self.attributes, at))
    }

    /// Returns the last update of a confirmed track. An unconfirmed track is never reported.
    pub fn close(self) -> Option<TrackUpdate> {
        let is_confirmed = self.confirmation.is_confirmed();
        is_confirmed.then(|| {
            self.reporter
                .close(&self.attributes, self.trajectory.last_seen_at)
        })
    }
}
