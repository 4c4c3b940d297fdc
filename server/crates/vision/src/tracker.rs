//! Assigns each frame's detections to tracks, and starts and closes tracks.

use yardlight_protocol::{BoundingBox, Timestamp};

use crate::detections::measure_overlap;
use crate::frame::Frame;
use crate::matching::match_observations;
use crate::reporting::TrackUpdate;
use crate::track::{Observation, Track};

/// The fraction of a box that must move for it to start a track.
const MIN_NEW_TRACK_MOVING_FRACTION: f32 = 0.1;
/// A box that overlaps a tracked one by this fraction is a part of it, and starts no track.
const MAX_NEW_TRACK_OVERLAP: f32 = 0.3;
/// A doubtful person this far inside the box of a driving vehicle is its lamp or wheel.
const MIN_VEHICLE_PART_OVERLAP: f32 = 0.5;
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

    /// Returns the predicted boxes of the tracks that are due for detection.
    pub fn take_search_boxes(&mut self, at: Timestamp) -> Vec<BoundingBox> {
        self.tracks
            .iter_mut()
            .filter_map(|track| track.take_search_box(at))
            .collect()
    }

    /// `reference_frame` shows the scene before the objects that are new in `observations` came.
    pub fn update(
        &mut self,
        mut observations: Vec<Observation>,
        reference_frame: &Frame,
        at: Timestamp,
    ) -> Vec<TrackUpdate> {
        observations.retain(|observation| !self.is_part_of_vehicle(observation));
        let track_indexes = match_observations(&self.tracks, &observations);
        for (observation, track_index) in observations.iter().zip(&track_indexes) {
            if let Some(track_index) = *track_index {
                self.tracks[track_index].add_observation(observation);
            }
        }
        let is_matched = track_indexes.iter().map(Option::is_some).collect();
        self.start_tracks(&observations, is_matched, reference_frame);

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

    fn is_part_of_vehicle(&self, observation: &Observation) -> bool {
        let Observation { detection, at, .. } = observation;
        !observation.is_vehicle()
            && detection.score <= MAX_VEHICLE_PART_SCORE
            && self
                .tracks
                .iter()
                .filter(|track| track.is_driving(*at))
                .any(|track| {
                    let vehicle_box = track.trajectory.predict_box(*at);
                    detection.bounding_box.fraction_inside(&vehicle_box) >= MIN_VEHICLE_PART_OVERLAP
                })
    }

    fn start_tracks(
        &mut self,
        observations: &[Observation],
        mut is_tracked: Vec<bool>,
        reference_frame: &Frame,
    ) {
        for (index, observation) in observations.iter().enumerate() {
            let is_duplicate = (observations.iter().zip(&is_tracked))
                .any(|(other, &is_tracked)| is_tracked && is_same_object(observation, other));
            if !is_duplicate && can_start_track(observation) && self.tracks.len() < MAX_TRACK_COUNT
            {
                self.tracks
                    .push(Track::start(observation, reference_frame.clone()));
                is_tracked[index] = true;
            }
        }
    }
}

fn can_start_track(observation: &Observation) -> bool {
    observation.is_moving() && observation.moving_fraction >= MIN_NEW_TRACK_MOVING_FRACTION
}

fn is_same_object(left: &Observation, right: &Observation) -> bool {
    let overlap = measure_overlap(&left.detection.bounding_box, &right.detection.bounding_box);
    left.is_vehicle() == right.is_vehicle() && overlap >= MAX_NEW_TRACK_OVERLAP
}
