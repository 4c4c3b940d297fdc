//! Assigns each frame's detections to tracks, and starts and closes tracks.

use yardlight_protocol::{BoundingBox, Timestamp};

use crate::boxes::measure_overlap;
use crate::crops::TrackSearch;
use crate::detector::Detector;
use crate::error::VisionError;
use crate::frame::Frame;
use crate::matching::match_observations;
use crate::observation::Observation;
use crate::reporting::TrackUpdate;
use crate::track::Track;

/// The fraction of a box that must move for it to start a track.
const MIN_NEW_TRACK_MOVING_FRACTION: f32 = 0.1;
/// Two detections that overlap by this fraction do not start separate tracks.
const MAX_NEW_TRACK_OVERLAP: f32 = 0.3;
/// A box this far inside the predicted box of a confirmed track is a part of that object.
const MIN_PART_CONTAINMENT: f32 = 0.5;
/// A person inside a driving vehicle, up to this score, is its lamp or wheel.
const MAX_VEHICLE_PART_SCORE: f32 = 0.6;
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
    pub fn continue_tracks(&mut self, mut observations: Vec<Observation>) -> Vec<Observation> {
        observations.retain(|observation| !self.is_part_of_vehicle(observation));
        let track_indexes = match_observations(&self.tracks, &observations);
        let (mut objects, mut unmatched_observations) = (Vec::new(), Vec::new());
        for (observation, track_index) in observations.into_iter().zip(track_indexes) {
            if let Some(track_index) = track_index {
                self.tracks[track_index].add_observation(observation.clone());
                objects.push(observation);
            } else {
                unmatched_observations.push(observation);
            }
        }
        let matched_count = objects.len();
        for observation in unmatched_observations {
            let is_duplicate = objects
                .iter()
                .any(|object| is_same_object(&observation, object));
            if !is_duplicate && self.can_start_track(&observation) {
                objects.push(observation);
            }
        }
        objects.truncate(matched_count + MAX_TRACK_COUNT - self.tracks.len());
        objects.split_off(matched_count)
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
            return track.add_observation(observation);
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

    fn list_containing_tracks(&self, observation: &Observation) -> impl Iterator<Item = &Track> {
        self.tracks.iter().filter(|track| {
            track.confirmation.is_confirmed()
                && track.measure_containment(observation) >= MIN_PART_CONTAINMENT
        })
    }

    fn is_part_of_vehicle(&self, observation: &Observation) -> bool {
        !observation.is_vehicle()
            && observation.detection.score <= MAX_VEHICLE_PART_SCORE
            && self
                .list_containing_tracks(observation)
                .any(|track| track.is_driving(observation.at))
    }

    fn can_start_track(&self, observation: &Observation) -> bool {
        observation.is_moving()
            && observation.moving_fraction >= MIN_NEW_TRACK_MOVING_FRACTION
            && self
                .list_containing_tracks(observation)
                .all(|track| track.is_vehicle() != observation.is_vehicle())
    }
}

fn is_same_object(left: &Observation, right: &Observation) -> bool {
    let overlap = measure_overlap(&left.detection.bounding_box, &right.detection.bounding_box);
    left.is_vehicle() == right.is_vehicle() && overlap >= MAX_NEW_TRACK_OVERLAP
}
