//! Decides which detection continues which track.

use crate::observation::Observation;
use crate::track::Track;

/// The largest distance from a track's predicted center, in standard deviations and in box lengths.
const MAX_MAHALANOBIS_DISTANCE: f32 = 3.0;
const MAX_MATCH_DISTANCE: f32 = 1.2;
const MAX_MATCH_SIZE_RATIO: f32 = 2.0;
/// A box this far inside another may be of any size: it is the part of the object that was visible.
const MIN_PART_OVERLAP: f32 = 0.6;

/// The weights of the terms in the cost of a match.
const DISTANCE_COST_WEIGHT: f32 = 0.15;
const SIZE_COST_WEIGHT: f32 = 0.3;
const SCORE_COST_WEIGHT: f32 = 1.0;
/// Lets a confirmed track take its object back from a duplicate, as after passing a post.
const UNCONFIRMED_TRACK_COST: f32 = 0.3;

/// Matches greedily, cheapest pair first. Returns the track index for each observation.
pub fn match_observations(tracks: &[Track], observations: &[Observation]) -> Vec<Option<usize>> {
    let mut pairs = Vec::new();
    for (track_index, track) in tracks.iter().enumerate() {
        for (observation_index, observation) in observations.iter().enumerate() {
            if let Some(cost) = measure_cost(track, observation) {
                pairs.push((cost, track_index, observation_index));
            }
        }
    }
    pairs.sort_by(|left, right| left.0.total_cmp(&right.0));

    let mut track_indexes = vec![None; observations.len()];
    for (_, track_index, observation_index) in pairs {
        if track_indexes[observation_index].is_none() && !track_indexes.contains(&Some(track_index))
        {
            track_indexes[observation_index] = Some(track_index);
        }
    }
    track_indexes
}

/// Returns `None` if the observation cannot belong to the track.
fn measure_cost(track: &Track, observation: &Observation) -> Option<f32> {
    let trajectory = &track.trajectory;
    let predicted_box = trajectory.predict_box(observation.at);
    let observed_box = &observation.detection.bounding_box;
    let distance = predicted_box.center().distance_to(&observed_box.center())
        / predicted_box.longer_side().max(observed_box.longer_side());
    let size_change = (observed_box.longer_side() / predicted_box.longer_side())
        .ln()
        .abs();
    let mahalanobis_distance =
        trajectory.measure_mahalanobis_distance(&observation.detection, observation.at);

    let is_near =
        distance <= MAX_MATCH_DISTANCE && mahalanobis_distance <= MAX_MAHALANOBIS_DISTANCE;
    let is_entering_vehicle = observation.is_vehicle()
        && observation.is_on_border()
        && predicted_box.fraction_inside(observed_box) >= MIN_PART_OVERLAP;
    let has_plausible_size = size_change <= MAX_MATCH_SIZE_RATIO.ln()
        || observed_box.fraction_inside(&predicted_box) >= MIN_PART_OVERLAP
        || is_entering_vehicle;
    if track.is_vehicle() != observation.is_vehicle() || !is_near || !has_plausible_size {
        return None;
    }
    if track.confirmation.is_background(observation) {
        return None;
    }
    Some(
        DISTANCE_COST_WEIGHT * mahalanobis_distance
            + UNCONFIRMED_TRACK_COST * f32::from(!track.confirmation.is_confirmed())
            + SIZE_COST_WEIGHT * size_change
            + SCORE_COST_WEIGHT * (1.0 - observation.detection.score),
    )
}
