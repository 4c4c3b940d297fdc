//! Assigns each frame's detections to tracks, and starts and closes tracks.

use yardlight_protocol::{BoundingBox, Timestamp};

use crate::frame::Frame;
use crate::reporting::TrackUpdate;
use crate::track::{Observation, Track};

const MIN_MATCH_IOU: f32 = 0.3;
/// Without that overlap, a moving box of similar size matches within this many box lengths.
const MAX_MATCH_DISTANCE: f32 = 0.6;
/// The limit for a track's second detection, when its velocity is still unknown.
const MAX_FIRST_MATCH_DISTANCE: f32 = 1.2;
const MAX_MATCH_SIZE_RATIO: f32 = 1.6;

const MIN_NEW_VEHICLE_MOVING_FRACTION: f32 = 0.3;
/// A box that overlaps a tracked one by this fraction is a part of it, and starts no track.
const MAX_NEW_TRACK_OVERLAP: f32 = 0.3;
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
            .any(|track| track.predict_box(at).intersect(area).area() > 0.0)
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
        observations: &[Observation],
        reference_frame: &Frame,
        at: Timestamp,
    ) -> Vec<TrackUpdate> {
        let is_matched = self.match_observations(observations);
        self.start_tracks(observations, is_matched, reference_frame);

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

    /// Matches greedily, best pair first, and returns whether each observation found a track.
    fn match_observations(&mut self, observations: &[Observation]) -> Vec<bool> {
        let mut pairs = Vec::new();
        for (track_index, track) in self.tracks.iter().enumerate() {
            for (observation_index, observation) in observations.iter().enumerate() {
                if let Some(affinity) = measure_affinity(track, observation) {
                    pairs.push((affinity, track_index, observation_index));
                }
            }
        }
        pairs.sort_by(|left, right| right.0.total_cmp(&left.0));

        let mut is_track_matched = vec![false; self.tracks.len()];
        let mut is_observation_matched = vec![false; observations.len()];
        for (_, track_index, observation_index) in pairs {
            if !is_track_matched[track_index] && !is_observation_matched[observation_index] {
                is_track_matched[track_index] = true;
                is_observation_matched[observation_index] = true;
                self.tracks[track_index].add_observation(&observations[observation_index]);
            }
        }
        is_observation_matched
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

/// Returns how well the observation continues the track, or `None` if it cannot.
fn measure_affinity(track: &Track, observation: &Observation) -> Option<f32> {
    if track.is_vehicle != observation.is_vehicle() {
        return None;
    }
    let predicted_box = track.predict_box(observation.at);
    let observed_box = &observation.detection.bounding_box;
    let overlap = predicted_box.intersection_over_union(observed_box);
    if overlap > MIN_MATCH_IOU {
        return Some(overlap);
    }
    let size_ratio = observed_box.longer_side() / predicted_box.longer_side();
    let distance =
        predicted_box.center().distance_to(&observed_box.center()) / predicted_box.longer_side();
    let max_distance = if track.has_velocity() {
        MAX_MATCH_DISTANCE
    } else {
        MAX_FIRST_MATCH_DISTANCE
    };
    let is_near =
        distance < max_distance && size_ratio.max(1.0 / size_ratio) < MAX_MATCH_SIZE_RATIO;
    (is_near && observation.is_moving()).then_some(MIN_MATCH_IOU * (1.0 - distance / max_distance))
}

fn can_start_track(observation: &Observation) -> bool {
    if observation.is_vehicle() {
        observation.moving_fraction >= MIN_NEW_VEHICLE_MOVING_FRACTION
    } else {
        observation.is_moving()
    }
}

fn is_same_object(left: &Observation, right: &Observation) -> bool {
    let (left_box, right_box) = (&left.detection.bounding_box, &right.detection.bounding_box);
    let overlap = left_box
        .fraction_inside(right_box)
        .max(right_box.fraction_inside(left_box));
    left.is_vehicle() == right.is_vehicle() && overlap >= MAX_NEW_TRACK_OVERLAP
}
