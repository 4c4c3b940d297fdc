//! One object's state: where it is heading, when to detect it again and when it has gone.

use std::time::Duration;

use yardlight_protocol::{BoundingBox, Timestamp};

use crate::attributes::Attributes;
use crate::boxes::measure_displacement;
use crate::confirmation::Confirmation;
use crate::crops::TrackSearch;
use crate::detector::Detector;
use crate::error::VisionError;
use crate::frame::Frame;
use crate::observation::Observation;
use crate::reporting::{TrackReporter, TrackUpdate};
use crate::trajectory::Trajectory;

/// A stopped vehicle, or a track that is unseen for this long, is detected at this interval.
const SPARSE_DETECTION_INTERVAL: Duration = Duration::from_secs(1);
const CONFIRMED_TRACK_TIMEOUT: Duration = Duration::from_secs(3);
const UNCONFIRMED_TRACK_TIMEOUT: Duration = Duration::from_secs(1);
/// Keeps the track of a vehicle that has driven out of the frame from taking the next one.
const EXITING_VEHICLE_TIMEOUT: Duration = Duration::from_secs(1);
/// A vehicle that stays within `MAX_STOPPED_DISPLACEMENT` box sizes for this long has parked. Its
/// track closes, so that its event ends and its departure is a new track.
const PARKING_DURATION: Duration = Duration::from_secs(30);
const MAX_STOPPED_DISPLACEMENT: f32 = 0.25;

pub struct Track {
    pub confirmation: Confirmation,
    pub trajectory: Trajectory,
    pub latest_observation: Observation,
    attributes: Attributes,
    reporter: TrackReporter,
    last_moving_at: Timestamp,
    last_searched_at: Timestamp,
    /// Where and since when the object has been at rest.
    stopped_box: BoundingBox,
    stopped_at: Timestamp,
}

impl Track {
    /// `observation` is the first that will be added.
    pub fn new(observation: &Observation, reference_frame: Frame) -> Self {
        let (bounding_box, at) = (observation.detection.bounding_box, observation.at);
        Self {
            confirmation: Confirmation::new(reference_frame, observation),
            trajectory: Trajectory::new(&observation.detection, at),
            latest_observation: observation.clone(),
            attributes: Attributes::default(),
            reporter: TrackReporter::new(observation),
            last_moving_at: at,
            last_searched_at: at,
            stopped_box: bounding_box,
            stopped_at: at,
        }
    }

    /// People and animals share tracks, since the detector confuses them; vehicles have their own.
    pub fn is_vehicle(&self) -> bool {
        self.latest_observation.is_vehicle()
    }

    pub fn add_observation(&mut self, observation: Observation) {
        let (bounding_box, at) = (observation.detection.bounding_box, observation.at);
        self.trajectory.add_detection(&observation.detection, at);
        if observation.is_moving() {
            self.last_moving_at = at;
        }
        if measure_displacement(&self.stopped_box, &bounding_box) > MAX_STOPPED_DISPLACEMENT {
            (self.stopped_box, self.stopped_at) = (bounding_box, at);
        }
        self.confirmation.add_observation(&observation);
        self.attributes.add_observation(&observation);
        self.reporter
            .add_observation(&observation, &self.trajectory);
        self.latest_observation = observation;
    }

    /// The checks start after the first report, which they would delay.
    pub fn check_bag(&mut self, detector: &mut Detector, at: Timestamp) -> Result<(), VisionError> {
        if self.reporter.has_reported() && self.latest_observation.at == at {
            self.attributes
                .bag
                .run_due_check(detector, &self.latest_observation)?;
        }
        Ok(())
    }

    /// Returns where to run the detector for this track, unless it can skip the frame at `at`.
    pub fn take_search(&mut self, at: Timestamp) -> Option<TrackSearch> {
        let last_active_at = if self.is_vehicle() {
            self.last_moving_at
        } else {
            self.latest_observation.at
        };
        let is_due = at.duration_since(last_active_at) <= SPARSE_DETECTION_INTERVAL
            || at.duration_since(self.last_searched_at) >= SPARSE_DETECTION_INTERVAL;
        is_due.then(|| {
            let was_found = self.last_searched_at <= self.latest_observation.at;
            if !was_found {
                self.confirmation.add_miss();
            }
            self.last_searched_at = at;
            TrackSearch {
                predicted_box: self.trajectory.predict_box(at),
                is_reliable: was_found
                    && self.confirmation.is_confirmed()
                    && !self.latest_observation.is_doubtful(),
            }
        })
    }

    pub fn has_ended(&self, at: Timestamp) -> bool {
        if !self.confirmation.is_confirmed() {
            return at.duration_since(self.last_moving_at) > UNCONFIRMED_TRACK_TIMEOUT;
        }
        let has_parked =
            self.is_vehicle() && at.duration_since(self.stopped_at) >= PARKING_DURATION;
        let latest = &self.latest_observation;
        let is_exiting = self.is_vehicle() && latest.is_moving() && latest.is_on_border();
        let timeout = if is_exiting {
            EXITING_VEHICLE_TIMEOUT
        } else {
            CONFIRMED_TRACK_TIMEOUT
        };
        has_parked || at.duration_since(latest.at) > timeout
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
                .close(&self.attributes, self.latest_observation.at)
        })
    }
}
