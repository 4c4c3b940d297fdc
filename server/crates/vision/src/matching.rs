//! Decides which detection continues which track.

use crate::track::{Observation, Track};

/// The largest distance from a track's predicted center, in box lengths.
const MAX_MATCH_DISTANCE: f32 = 0.6;
/// The limit for a track's second detection, when its velocity is still unknown.
const MAX_FIRST_MATCH_DISTANCE: f32 = 1.2;
const MAX_MATCH_SIZE_RATIO: f32 = 2.0;
/// A box that does not move must overlap the predicted box by this much.
const MIN_STILL_MATCH_IOU: f32 = 0.3;

/// The cost of a match is its distance in box lengths, plus these weighted terms.
const APPEARANCE_COST_WEIGHT: f32 = 1.5;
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
    let max_distance = if trajectory.has_velocity() {
        MAX_MATCH_DISTANCE
    } else {
        MAX_FIRST_MATCH_DISTANCE
    };

    let is_near = distance <= max_distance && size_change <= MAX_MATCH_SIZE_RATIO.ln();
    if track.is_vehicle != observation.is_vehicle() || !is_near {
        return None;
    }
    if !observation.is_moving()
        && (predicted_box.intersection_over_union(observed_box) < MIN_STILL_MATCH_IOU
            || track.confirmation.is_background(observation))
    {
        return None;
    }
    let appearance_difference = track.appearance.measure_difference(&observation.appearance);
    Some(
        distance
            + APPEARANCE_COST_WEIGHT * appearance_difference
            + UNCONFIRMED_TRACK_COST * f32::from(!track.confirmation.is_confirmed())
            + SIZE_COST_WEIGHT * size_change
            + SCORE_COST_WEIGHT * (1.0 - observation.detection.score),
    )
}
