//! Assigns each frame's detections to tracks, and starts and closes tracks.

use yardlight_protocol::{BoundingBox, Timestamp};

use crate::boxes::measure_overlap;
use crate::crops::TrackSearch;
use crate::detector::Detector;
use crate::error::VisionError;
use crate::frame::Frame;
use crate::matching::match_observations;
use crate::model::MIN_SUBJECT_SIDE;
use crate::observation::Observation;
use crate::reporting::TrackUpdate;
use crate::track::Track;

/// A distant object moves as a whole. A small box that moves less is a cone or a sign, with someone
/// passing its edge.
const MIN_SMALL_MOVING_FRACTION: f32 = 0.3;
/// Two detections that overlap by this fraction do not start separate tracks.
const MAX_NEW_TRACK_OVERLAP: f32 = 0.3;
/// A box this far inside the predicted box of a confirmed track is a part of that object.
const MIN_PART_CONTAINMENT: f32 = 0.5;
/// Limits the detector time that one camera can take.
const MAX_TRACK_COUNT: usize = 32;

#[derive(Default)]
pub struct Tracker {
    tracks: Vec<Track>,
}

impl Tracker {
    pub fn has_tracks(&self) -> bool {
        !self.tracks.is_empty()
    }

    pub fn has_unconfirmed_tracks(&self) -> bool {
        self.tracks
            .iter()
            .any(|track| !track.confirmation.is_confirmed())
    }

    /// Whether a track is expected inside `area` at `at`.
    pub fn is_tracking(&self, area: &BoundingBox, at: Timestamp) -> bool {
        self.tracks
            .iter()
            .any(|track| track.trajectory.predict_box(at).intersect(area).area() > 0.0)
    }

    /// Returns a search for each track that is due for detection.
    pub fn take_searches(&mut self, at: Timestamp) -> Vec<TrackSearch> {
        self.tracks
            .iter_mut()
            .filter_map(|track| track.take_search(at))
            .collect()
    }

    /// Adds `observations` to the tracks that they continue, and returns those of new objects.
    pub fn continue_tracks(&mut self, observations: Vec<Observation>) -> Vec<Observation> {
        let track_indexes = match_observations(&self.tracks, &observations);
        let (mut matched_observations, mut unmatched_observations) = (Vec::new(), Vec::new());
        for (observation, track_index) in observations.into_iter().zip(track_indexes) {
            if let Some(track_index) = track_index {
                self.tracks[track_index].add_observation(observation.clone());
                matched_observations.push(observation);
            } else {
                unmatched_observations.push(observation);
            }
        }
        let mut new_observations = Vec::new();
        for observation in unmatched_observations {
            let is_duplicate = (matched_observations.iter().chain(&new_observations))
                .any(|other| is_same_object(&observation, other));
            if !is_duplicate && self.can_start_track(&observation) {
                new_observations.push(observation);
            }
        }
        new_observations.truncate(MAX_TRACK_COUNT - self.tracks.len());
        new_observations
    }

    /// Starts a track, unless `earlier_observation` shows that the object has one, which failed to
    /// predict a sudden change.
    pub fn add_object(
        &mut self,
        earlier_observation: Option<Observation>,
        observation: Observation,
        reference_frame: &Frame,
    ) {
        let missed_track = earlier_observation.as_ref().and_then(|earlier| {
            self.tracks.iter_mut().find(|track| {
                track.latest_observation.at == earlier.at
                    && is_same_object(&track.latest_observation, earlier)
            })
        });
        if let Some(track) = missed_track {
            track.add_observation(observation);
            return;
        }
        let first_observation = earlier_observation.as_ref().unwrap_or(&observation);
        let mut track = Track::new(first_observation, reference_frame.clone());
        for observation in earlier_observation.into_iter().chain([observation]) {
            track.add_observation(observation);
        }
        self.tracks.push(track);
    }

    pub fn check_bags(
        &mut self,
        detector: &mut Detector,
        at: Timestamp,
    ) -> Result<(), VisionError> {
        self.tracks
            .iter_mut()
            .try_for_each(|track| track.check_bag(detector, at))
    }

    /// Closes the tracks that have ended, and returns their updates and all others that are due.
    pub fn take_updates(&mut self, at: Timestamp) -> Vec<TrackUpdate> {
        let ended_tracks = self.tracks.extract_if(.., |track| track.has_ended(at));
        let mut updates: Vec<TrackUpdate> = ended_tracks.filter_map(Track::close).collect();
        updates.extend(
            self.tracks
                .iter_mut()
                .filter_map(|track| track.take_due_update(at)),
        );
        updates
    }

    pub fn close_tracks(&mut self) -> Vec<TrackUpdate> {
        self.tracks.drain(..).filter_map(Track::close).collect()
    }

    fn can_start_track(&self, observation: &Observation) -> bool {
        let is_part_of = |track: &Track| {
            let predicted_box = track.trajectory.predict_box(observation.at);
            track.confirmation.is_confirmed()
                && track.is_vehicle() == observation.is_vehicle()
                && observation
                    .detection
                    .bounding_box
                    .fraction_inside(&predicted_box)
                    >= MIN_PART_CONTAINMENT
        };
        let is_small = observation.detection.bounding_box.longer_side() < MIN_SUBJECT_SIDE;
        observation.is_moving()
            && (!is_small || observation.moving_fraction >= MIN_SMALL_MOVING_FRACTION)
            && !self.tracks.iter().any(is_part_of)
    }
}

fn is_same_object(left: &Observation, right: &Observation) -> bool {
    let overlap = measure_overlap(&left.detection.bounding_box, &right.detection.bounding_box);
    left.is_vehicle() == right.is_vehicle() && overlap >= MAX_NEW_TRACK_OVERLAP
}
